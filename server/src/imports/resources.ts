import {passInputSchema} from '@curbmark/domain/event';
import type {ImportResource, ImportRow} from '@curbmark/domain/imports';
import {getCanonicalCode} from '@curbmark/domain/passCode';
import {
  permitInputSchema,
  scofflawEntryInputSchema,
  violationCodeInputSchema,
} from '@curbmark/domain/reference';
import type {z} from 'zod';

interface ResourceRules {
  schema: z.ZodObject;
  /** For a new record. An existing record keeps the values that its row omits. */
  defaults: ImportRow;
  /** Identifies a record. Permits alone can share a key, because a vehicle can have several. */
  getKey(row: ImportRow): string;
}

function getVehicleKey({plate, state}: ImportRow): string {
  return `${plate} ${state}`;
}

export const RESOURCE_RULES: Record<ImportResource, ResourceRules> = {
  'violation-codes': {
    schema: violationCodeInputSchema,
    defaults: {active: true},
    getKey: ({code = ''}) => code.toLowerCase(),
  },
  permits: {
    schema: permitInputSchema,
    defaults: {type: 'General'},
    getKey: getVehicleKey,
  },
  'scofflaw-entries': {
    schema: scofflawEntryInputSchema,
    defaults: {bootEligible: false},
    getKey: getVehicleKey,
  },
  passes: {
    schema: passInputSchema,
    defaults: {revokedAt: null},
    getKey: ({code = '', eventId}) => `${eventId} ${getCanonicalCode(code)}`,
  },
};
