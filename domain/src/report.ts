import {z} from 'zod';
import {coordinateFields, createTextSchema, idSchema, instantSchema, makeOptional} from './fields';
import {vehicleSchema} from './plate';

export const reportSchema = vehicleSchema.extend({
  id: idSchema,
  action: z.enum(['boot', 'tow']),
  towCompany: makeOptional(createTextSchema(100)),
  notes: makeOptional(createTextSchema(1000)),
  photoId: makeOptional(idSchema),
  ...coordinateFields,
  locationText: makeOptional(createTextSchema(200)),
  reportedAt: instantSchema,
  officerId: idSchema,
  releasedAt: makeOptional(instantSchema),
});
export type TowBootReport = z.infer<typeof reportSchema>;
