import {z} from 'zod';
import {createTextSchema, deviceIdSchema, idSchema, instantSchema} from './fields';
import {emailSchema, officerSchema} from './officer';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;

export const deviceRegistrationSchema = z.object({
  installationId: idSchema,
  model: createTextSchema(200),
  hasBuiltInPrinter: z.boolean(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const codeRequestSchema = z.object({email: emailSchema});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'signInCode'),
  device: deviceRegistrationSchema,
});

export const signInResultSchema = z.object({
  token: z.string(),
  expiresAt: instantSchema,
  officer: officerSchema,
  deviceId: deviceIdSchema,
});
export type SignInResult = z.infer<typeof signInResultSchema>;
export type AuthSession = Omit<SignInResult, 'token'>;
