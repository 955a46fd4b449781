import {z} from 'zod';
import {createRequiredTextSchema, idSchema, makeOptional} from './fields';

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
