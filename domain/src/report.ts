import {z} from 'zod';
import {
  coordinateFields,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from './fields';
import {vehicleSchema} from './plate';
import type {ScofflawEntry} from './reference';

export const MAX_REPORT_PHOTOS = 1;

export const REPORT_ACTIONS = ['boot', 'tow'] as const;

const reportContentSchema = vehicleSchema.extend({
  id: idSchema,
  action: z.enum(REPORT_ACTIONS),
  towCompany: makeOptional(createTextSchema(100)),
  notes: makeOptional(createTextSchema(1000)),
  ...coordinateFields,
});

/** The form. It requires what a driver needs in order to find the vehicle; an upload does not. */
export const reportDraftSchema = reportContentSchema
  .extend({
    locationText: createRequiredTextSchema(200),
    photoIds: z.array(idSchema).max(MAX_REPORT_PHOTOS).default([]),
  })
  .refine(draft => draft.action !== 'tow' || Boolean(draft.towCompany), {
    path: ['towCompany'],
    error: 'towCompany',
  });
export type ReportDraft = z.input<typeof reportDraftSchema>;

export const reportSchema = reportContentSchema.extend({
  locationText: makeOptional(createTextSchema(200)),
  photoId: makeOptional(idSchema),
  reportedAt: instantSchema,
  officerId: idSchema,
  releasedAt: makeOptional(instantSchema),
  /** When an upload has `releasedAt` without this field, the server stores the uploader. */
  releasedById: makeOptional(idSchema),
});
export type TowBootReport = z.infer<typeof reportSchema>;

export const REPORT_STATUSES = ['booted', 'released', 'towed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export function getReportStatus({action, releasedAt}: TowBootReport): ReportStatus {
  if (releasedAt) {
    return 'released';
  }
  return action === 'boot' ? 'booted' : 'towed';
}

export type BootEligibility = 'eligible' | 'notEligible' | 'noBalance' | 'alreadyBooted';

/** `scofflawEntry` and `reports` must already match the vehicle. */
export function evaluateBootEligibility(
  scofflawEntry: ScofflawEntry | null,
  reports: TowBootReport[],
): BootEligibility {
  if (reports.some(report => getReportStatus(report) === 'booted')) {
    return 'alreadyBooted';
  }
  if (!scofflawEntry || scofflawEntry.amountDue === '0.00') {
    return 'noBalance';
  }
  return scofflawEntry.bootEligible ? 'eligible' : 'notEligible';
}
