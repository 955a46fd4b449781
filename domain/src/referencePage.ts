import {z} from 'zod';
import {chalkMarkSchema} from './chalk';
import {eventSchema, gateCountSchema, passSchema} from './event';
import {idSchema, instantSchema} from './fields';
import {PATROL_ROLES, type Role} from './officer';
import {parkingSessionSchema, staleFeedSchema} from './parkingSession';
import {EXPIRED_SESSION_WINDOW_MS, RUNNING_SESSION_LIMIT_MS} from './plateStatus';
import {
  permitSchema,
  REFERENCE_RESOURCE_NAMES,
  scofflawEntrySchema,
  violationCodeSchema,
  zoneSchema,
} from './reference';
import {reportSchema} from './report';
import {settingsSchema} from './settings';
import {ticketSummarySchema} from './ticket';
import {addDuration, DAY_MS, HOUR_MS} from './time';

const referenceListsSchema = z.object({
  violationCodes: z.array(violationCodeSchema),
  zones: z.array(zoneSchema),
  permits: z.array(permitSchema),
  scofflawEntries: z.array(scofflawEntrySchema),
  events: z.array(eventSchema),
  passes: z.array(passSchema),
  gateCounts: z.array(gateCountSchema),
  sessions: z.array(parkingSessionSchema),
  chalkMarks: z.array(chalkMarkSchema),
  tickets: z.array(ticketSummarySchema),
  reports: z.array(reportSchema),
});
export type ReferenceLists = z.infer<typeof referenceListsSchema>;
export type ReferenceListName = keyof ReferenceLists;
export const REFERENCE_LIST_NAMES = referenceListsSchema.keyof().options;

export const referencePageSchema = referenceListsSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** True when `since` was unusable. This page is then the first of a full download. */
  resetRequired: z.boolean(),
  serverTime: instantSchema,
  settings: settingsSchema,
  /** As of `serverTime`. Every page repeats the whole list. */
  staleFeeds: z.array(staleFeedSchema),
  deletedRecords: z.array(z.object({resource: z.enum(REFERENCE_RESOURCE_NAMES), id: idSchema})),
});
export type ReferencePage = z.infer<typeof referencePageSchema>;

export const REFERENCE_CHANGED_EVENT = 'referenceChanged';

export function getVisibleLists(role: Role): ReferenceListName[] {
  return PATROL_ROLES.includes(role) ? REFERENCE_LIST_NAMES : ['events', 'passes', 'gateCounts'];
}

/** Rows older than these instants are left out of a full download and pruned on the phone. */
export interface DownloadCutoffs {
  sessionEndAt: string;
  runningSessionStartAt: string;
  /** Compared with `markedAt` plus the zone's time limit. */
  chalkDueAt: string;
  /** Applies to tickets, and to reports other than unreleased boots. */
  recordCreatedAt: string;
}

export function getDownloadCutoffs(now: Date | string): DownloadCutoffs {
  return {
    sessionEndAt: addDuration(now, -EXPIRED_SESSION_WINDOW_MS),
    runningSessionStartAt: addDuration(now, -EXPIRED_SESSION_WINDOW_MS - RUNNING_SESSION_LIMIT_MS),
    chalkDueAt: addDuration(now, -12 * HOUR_MS),
    recordCreatedAt: addDuration(now, -30 * DAY_MS),
  };
}
