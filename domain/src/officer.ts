import {z} from 'zod';
import {createRequiredTextSchema, idSchema} from './fields';

export const ROLES = ['attendant', 'officer', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that patrol, and therefore may see plate data. */
export const PATROL_ROLES: readonly Role[] = ['officer', 'supervisor'];

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('email'));

export const officerInputSchema = z.object({
  email: emailSchema,
  name: createRequiredTextSchema(100),
  role: z.enum(ROLES),
  badgeNo: createRequiredTextSchema(20),
  active: z.boolean(),
});

export const officerSchema = officerInputSchema.extend({id: idSchema});
export type Officer = z.infer<typeof officerSchema>;
