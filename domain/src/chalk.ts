import {z} from 'zod';
import {coordinateFields, createTextSchema, idSchema, instantSchema, makeOptional} from './fields';
import {plateSchema} from './plate';
import {stateSchema} from './states';

const stemPositionSchema = z.int().min(1).max(12);

export const chalkMarkSchema = z.object({
  id: idSchema,
  plate: plateSchema,
  state: makeOptional(stateSchema),
  zoneId: idSchema,
  frontPos: stemPositionSchema,
  rearPos: stemPositionSchema,
  ...coordinateFields,
  locationText: makeOptional(createTextSchema(200)),
  markedAt: instantSchema,
  officerId: idSchema,
  clearedAt: makeOptional(instantSchema),
});
export type ChalkMark = z.infer<typeof chalkMarkSchema>;

const chalkObservationSchema = z.object({
  frontPos: stemPositionSchema,
  rearPos: stemPositionSchema,
  observedAt: instantSchema,
});
export type ChalkObservation = z.infer<typeof chalkObservationSchema>;

export const chalkEvidenceSchema = z.object({
  mark: chalkObservationSchema,
  recheck: chalkObservationSchema,
});
export type ChalkEvidence = z.infer<typeof chalkEvidenceSchema>;
