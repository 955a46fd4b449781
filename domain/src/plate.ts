import {z} from 'zod';
import {stateSchema} from './states';

/** Uppercases and strips whitespace and hyphens, including the dashes that keyboards substitute. */
export function normalizePlate(plate: string): string {
  return plate.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

export const plateSchema = z
  .string()
  .overwrite(normalizePlate)
  .regex(/^[A-Z0-9]{2,8}$/, 'plate');

export const vehicleSchema = z.object({plate: plateSchema, state: stateSchema});
export type Vehicle = z.infer<typeof vehicleSchema>;
