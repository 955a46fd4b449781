import {z} from 'zod';
import {deviceRegistrationSchema} from './auth';
import {deviceIdSchema, idSchema, instantSchema} from './fields';

const base64UrlSchema = z.base64url().min(1).max(20_000);

const credentialIdFields = {
  id: base64UrlSchema.max(1400),
  rawId: base64UrlSchema,
  type: z.literal('public-key'),
};

/** `credential` is WebAuthn's RegistrationResponseJSON. */
export const passkeyRegistrationSchema = z.object({
  credential: z.object({
    ...credentialIdFields,
    response: z.object({clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema}),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** `credential` is WebAuthn's AuthenticationResponseJSON. */
export const passkeyAssertionSchema = z.object({
  credential: z.object({
    ...credentialIdFields,
    response: z.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
  device: deviceRegistrationSchema,
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  /** The device on which the passkey was registered. */
  deviceId: deviceIdSchema,
  deviceModel: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
