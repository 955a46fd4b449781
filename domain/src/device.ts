import {z} from 'zod';
import {deviceIdSchema, instantSchema} from './fields';

export const deviceSchema = z.object({
  id: deviceIdSchema,
  model: z.string(),
  hasBuiltInPrinter: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  /** Who last signed in on the device. */
  officerName: z.string().nullable(),
  isSignedIn: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
