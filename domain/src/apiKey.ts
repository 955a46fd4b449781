import {z} from 'zod';
import {createRequiredTextSchema, idSchema, instantSchema, makeOptional} from './fields';

export const API_KEY_SCOPES = ['feed', 'backOffice'] as const;
export type ApiKeyScope = (typeof API_KEY_SCOPES)[number];

export const apiKeyInputSchema = z.object({
  name: createRequiredTextSchema(100),
  scope: z.enum(API_KEY_SCOPES),
  /** A feed with no request for this long is stale. Null turns the check off. */
  staleAfterMin: makeOptional(z.int().min(1).max(10_080)),
});
export type ApiKeyInput = z.infer<typeof apiKeyInputSchema>;

export const createdApiKeySchema = z.object({id: idSchema, key: z.string()});
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

/** The scope is fixed, because a key's `id` identifies its feed. */
export const apiKeyPatchSchema = z
  .object({
    name: apiKeyInputSchema.shape.name,
    staleAfterMin: apiKeyInputSchema.shape.staleAfterMin.unwrap(),
  })
  .partial();
export type ApiKeyPatch = z.infer<typeof apiKeyPatchSchema>;

export const apiKeySchema = apiKeyInputSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  lastRequestAt: instantSchema.nullable(),
  revokedAt: instantSchema.nullable(),
  isStale: z.boolean(),
  /** The codes in this feed's sessions that no zone lists, most used first. */
  unmappedZoneCodes: z.array(z.object({zoneCode: z.string(), sessionCount: z.int()})),
});
export type ApiKey = z.infer<typeof apiKeySchema>;
