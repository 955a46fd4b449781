import {z} from 'zod';
import {chalkEvidenceSchema} from './chalk';
import {
  coordinateFields,
  countSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  deviceIdSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from './fields';
import {amountSchema} from './money';
import {spaceNumberSchema} from './parkingSession';
import {vehicleSchema} from './plate';
import {plateCheckEvidenceSchema} from './plateStatus';
import {violationCodeInputSchema} from './reference';
import type {CompleteSettings} from './settings';

export const MAX_TICKET_PHOTOS = 4;

export const REVIEW_FLAGS = ['voidRequested', 'paidAtIssueTime', 'duplicateNumber'] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

export const voidSchema = z.object({reason: createRequiredTextSchema(500)});

/** `id` makes a repeated request harmless. */
export const voidRequestSchema = voidSchema.extend({id: idSchema.optional()});

/** The fields that an officer enters, and the evidence that the app attaches. */
export const ticketDraftSchema = vehicleSchema.extend({
  id: idSchema,
  violationCodeId: idSchema,
  locationText: createRequiredTextSchema(200),
  make: makeOptional(createTextSchema(50)),
  colour: makeOptional(createTextSchema(50)),
  notes: makeOptional(createTextSchema(1000)),
  vin: makeOptional(createTextSchema(17).toUpperCase()),
  /** Free text, because a sticker may show a full date or only a month. */
  registrationExpiry: makeOptional(createTextSchema(30)),
  bodyType: makeOptional(createTextSchema(50)),
  plateType: makeOptional(createTextSchema(50)),
  spaceNumber: makeOptional(spaceNumberSchema),
  photoIds: z.array(idSchema).max(MAX_TICKET_PHOTOS).default([]),
  ...coordinateFields,
  chalkMarkId: makeOptional(idSchema),
  chalkEvidence: makeOptional(chalkEvidenceSchema),
  plateCheck: makeOptional(plateCheckEvidenceSchema),
});
export type TicketDraft = z.input<typeof ticketDraftSchema>;

export const ticketSchema = ticketDraftSchema.extend({
  number: createRequiredTextSchema(40),
  violationCode: violationCodeInputSchema.shape.code,
  violationDescription: violationCodeInputSchema.shape.description,
  fineAmount: amountSchema,
  dueDate: makeOptional(dateSchema),
  zoneId: idSchema,
  officerId: idSchema,
  shiftId: idSchema,
  issuedAt: instantSchema,
  status: z.enum(['issued', 'voided']),
  voidReason: makeOptional(createTextSchema(500)),
  printCount: countSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

/** A ticket as the server stores it. */
export const storedTicketSchema = ticketSchema.extend({
  reviewFlags: z.array(z.enum(REVIEW_FLAGS)),
  /** When a supervisor last reviewed the flags and let the ticket stand. */
  upheldAt: instantSchema.nullable(),
  balance: z.string(),
  deviceId: deviceIdSchema,
  uploadedById: idSchema,
  receivedAt: instantSchema,
});
export type StoredTicket = z.infer<typeof storedTicketSchema>;

/** The part of every officer's ticket that phones download. */
export const ticketSummarySchema = storedTicketSchema.pick({
  id: true,
  number: true,
  plate: true,
  state: true,
  violationCode: true,
  violationDescription: true,
  fineAmount: true,
  zoneId: true,
  locationText: true,
  chalkMarkId: true,
  officerId: true,
  issuedAt: true,
  status: true,
  voidReason: true,
  reviewFlags: true,
  upheldAt: true,
});
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

/** Values that appear on the paper and may change later; a reprint uses this copy. */
export interface IssueContext {
  settings: CompleteSettings;
  zoneName: string;
  badgeNo: string;
  deviceId: string;
}

export function formatTicketNumber(deviceId: string, sequenceNumber: number): string {
  return `${deviceId}-${sequenceNumber}`;
}
