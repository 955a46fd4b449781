import {z} from 'zod';
import {createTextSchema} from './fields';
import {stateSchema} from './states';
import {isTimeZone} from './time';

const retentionDaysSchema = z.int().min(1).max(3650);

export const settingsSchema = z.object({
  operatorName: createTextSchema(100),
  timeZone: createTextSchema(64).nullable(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'currency'),
  defaultState: stateSchema.nullable(),
  paymentDueDays: z.int().min(0).max(365),
  /** May hold the placeholders {number}, {plate} and {state}. Empty or null for no URL. */
  paymentUrlTemplate: createTextSchema(300)
    .regex(/^(https?:\/\/\S+)?$/, 'url')
    .nullable(),
  noticeText: createTextSchema(1000),
  plateReadRetentionDays: retentionDaysSchema,
  sessionRetentionDays: retentionDaysSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Settings with which a shift can start. */
export const completeSettingsSchema = settingsSchema.extend({
  timeZone: createTextSchema(64).refine(isTimeZone, 'timeZone'),
  defaultState: stateSchema,
});
export type CompleteSettings = z.infer<typeof completeSettingsSchema>;

export const settingsPatchSchema = completeSettingsSchema.partial();

export function areSettingsComplete(settings: Settings | null): settings is CompleteSettings {
  return settings !== null && settings.timeZone !== null && settings.defaultState !== null;
}
