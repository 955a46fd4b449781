import {z} from 'zod';
import {createTextSchema, idSchema, instantSchema, makeOptional} from './fields';
import {plateSchema} from './plate';
import {stateSchema} from './states';

const MIN_PLATE_CONFIDENCE = 0.7;

/** What the camera read, beside the plate that the officer confirmed. */
export const plateReadSchema = z.object({
  id: idSchema,
  rawText: createTextSchema(100),
  confidence: z.number().min(0).max(1),
  confirmedPlate: plateSchema,
  state: makeOptional(stateSchema),
  readAt: instantSchema,
  /** The server substitutes the uploader for null. */
  officerId: makeOptional(idSchema),
});
export type PlateRead = z.infer<typeof plateReadSchema>;

export type PlateCandidate = Pick<PlateRead, 'rawText' | 'confidence'>;

/** Any other read must be confirmed or edited by hand. */
export function isConfidentRead({confidence}: PlateCandidate): boolean {
  return confidence >= MIN_PLATE_CONFIDENCE;
}
