import {z} from 'zod';
import {createTextSchema, idSchema} from './fields';
import type {REFERENCE_RESOURCES, ReferenceResource} from './reference';
import type {ReferenceLists} from './referencePage';

export type ReferenceRecord<Resource extends ReferenceResource = ReferenceResource> =
  ReferenceLists[(typeof REFERENCE_RESOURCES)[Resource]][number];

/** The query string of `GET /reference/{resource}`. */
export const referenceSearchSchema = z.object({
  search: createTextSchema(512).default(''),
  cursor: z.string().max(5000).optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});

export const passSearchSchema = referenceSearchSchema.extend({eventId: idSchema.optional()});
export type ReferenceSearch = z.infer<typeof passSearchSchema>;
