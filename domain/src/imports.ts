import {z} from 'zod';
import {idSchema} from './fields';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;

/** The fields that a file can supply, in display order. */
export const IMPORT_FIELDS = {
  'violation-codes': ['code', 'description', 'fineAmount', 'active'],
  permits: ['plate', 'state', 'zoneIds', 'validFrom', 'validTo', 'type', 'status'],
  'scofflaw-entries': ['plate', 'state', 'unpaidCount', 'amountDue', 'bootEligible'],
  passes: ['code', 'status'],
} as const;
export type ImportResource = keyof typeof IMPORT_FIELDS;
export type ImportField<Resource extends ImportResource = ImportResource> =
  (typeof IMPORT_FIELDS)[Resource][number];
export const IMPORT_RESOURCES = Object.keys(IMPORT_FIELDS) as ImportResource[];

const OPTIONAL_FIELDS: ImportField[] = ['active', 'state', 'type', 'status', 'bootEligible'];

export function isFieldRequired(field: ImportField): boolean {
  return !OPTIONAL_FIELDS.includes(field);
}

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What happens to a vehicle's permit for a zone that no row of the file names. */
export const UNLISTED_ZONE_ACTIONS = ['keep', 'replace'] as const;

/** Field → header. Null means that no column supplies the field. */
export const columnMappingSchema = z.record(z.string(), z.string().nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const importOptionsSchema = z.object({
  eventId: idSchema.optional(),
  sheet: z.string().optional(),
  /** 0 for a file without a header row. */
  headerRowNumber: z.coerce.number().int().min(0).optional(),
  /** A field that it omits gets the suggested column. */
  columnMapping: columnMappingSchema.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  unlistedZoneAction: z.enum(UNLISTED_ZONE_ACTIONS).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const IMPORT_ERROR_CODES = [
  'ambiguousColumn',
  'ambiguousDate',
  'ambiguousNumber',
  'ambiguousSheet',
  'ambiguousZone',
  'brokenQuotes',
  'cancelledPermit',
  'conflictingRows',
  'convertedCode',
  'convertedDate',
  'damagedWorkbook',
  'emptyCell',
  'endBeforeStart',
  'extraCells',
  'formulaError',
  'invalidAmount',
  'invalidBoolean',
  'invalidCount',
  'invalidDate',
  'invalidPlate',
  'invalidState',
  'invalidText',
  'missingColumn',
  'mixedDateOrders',
  'noRows',
  'notUtf8',
  'noteRow',
  'reusedColumn',
  'tooLong',
  'tooManyPermits',
  'tooManyRows',
  'tooMuchData',
  'unknownColumn',
  'unknownField',
  'unknownSheet',
  'unknownStatus',
  'unknownZone',
  'unlistedZone',
  'unsupportedFormat',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

const importErrorSchema = z.object({
  /** The number that a spreadsheet shows. Null for an error of the whole file. */
  rowNumber: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
  code: z.enum(IMPORT_ERROR_CODES),
  /** The values in `message`, from which the app builds its translation. */
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type ImportError = z.infer<typeof importErrorSchema>;

/** The values that one row supplies, in the API's formats. */
const importRowSchema = z
  .object({
    code: z.string(),
    description: z.string(),
    fineAmount: z.string(),
    active: z.boolean(),
    plate: z.string(),
    state: z.string(),
    zoneIds: z.array(z.string()),
    validFrom: z.string(),
    validTo: z.string(),
    type: z.string(),
    unpaidCount: z.int(),
    amountDue: z.string(),
    bootEligible: z.boolean(),
    eventId: z.string(),
    revokedAt: z.string().nullable(),
  })
  .partial();
export type ImportRow = z.infer<typeof importRowSchema>;

/** How the server read the file. */
const fileLayoutSchema = z.object({
  sheetNames: z.array(z.string()),
  sheet: z.string().nullable(),
  /** The first rows that are not empty: the candidates for the header. */
  leadingRows: z.array(z.object({rowNumber: z.int(), text: z.string()})),
  headerRowNumber: z.int(),
  columns: z.array(z.object({header: z.string(), sampleValues: z.array(z.string())})),
  columnMapping: columnMappingSchema,
  /** Totals, notes and repeated headers below the header. */
  skippedRowCount: z.int(),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

export const importReportSchema = z.object({
  rowCount: z.int(),
  /** The first errors of `errorCount`. */
  errors: z.array(importErrorSchema),
  errorCount: z.int(),
  createdCount: z.int(),
  updatedCount: z.int(),
  layout: fileLayoutSchema,
  previewRows: z.array(importRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
