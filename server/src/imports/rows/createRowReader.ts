import {
  isFieldRequired,
  type ImportErrorCode,
  type ImportField,
  type ImportRow,
} from '@curbmark/domain/imports';
import type {z} from 'zod';
import type {Column} from '../columns/findTable';
import {normalizeHeader} from '../columns/headerPatterns';
import {getCellText, type Cell, type FileRow} from '../files/cells';
import type {ImportJob} from '../ImportJob';
import {Problem} from '../problems';
import {RESOURCE_RULES} from '../resources';
import {createDateReader} from '../values/dates';
import {createAmountReader, createNumberReader} from '../values/numbers';
import {readState} from '../values/states';
import {CANCELLATION_HEADER, readStatus} from '../values/statuses';
import {readBoolean, readCode, readPlate, readText} from '../values/text';
import {createZoneReader} from '../values/zones';

/** Undefined when the cell supplies no value. */
type CellReader = (cell: Cell) => ImportRow[keyof ImportRow] | Problem;

export interface RowResult {
  row: ImportRow;
  problemsByField: Map<ImportField, Problem>;
}

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const EMPTY_TEXT = /^(|[-–—]+|n\/a|null)$/i;

const NUMBER_FIELDS: ImportField[] = ['fineAmount', 'amountDue', 'unpaidCount'];

const SCHEMA_ERROR_CODES: Partial<Record<ImportField, ImportErrorCode>> = {
  plate: 'invalidPlate',
  fineAmount: 'invalidAmount',
  amountDue: 'invalidAmount',
  unpaidCount: 'invalidCount',
  validFrom: 'invalidDate',
  validTo: 'invalidDate',
};

/** The reader returns a pass's `revokedAt`. A permit has no such state, and expires by its dates. */
function createStatusReader({header}: Column, {resource, now}: ImportJob): CellReader {
  const isCancellationColumn = CANCELLATION_HEADER.test(normalizeHeader(header));
  return cell => {
    const status = readStatus(cell, isCancellationColumn);
    if (status instanceof Problem) {
      return status;
    }
    if (resource === 'passes') {
      return status === 'valid' ? undefined : now;
    }
    return status === 'cancelled' ? new Problem('cancelledPermit') : undefined;
  };
}

function createCellReader(
  field: ImportField,
  column: Column,
  job: ImportJob,
  listCells: (fields: ImportField[]) => Cell[],
): CellReader {
  switch (field) {
    case 'code':
      return readCode;
    case 'plate':
      return readPlate;
    case 'state':
      return readState;
    case 'description':
    case 'type':
      return readText;
    case 'active':
    case 'bootEligible':
      return readBoolean;
    case 'unpaidCount':
      return createNumberReader(listCells(NUMBER_FIELDS));
    case 'fineAmount':
    case 'amountDue':
      return createAmountReader(listCells(NUMBER_FIELDS));
    case 'validFrom':
    case 'validTo':
      return createDateReader(listCells(['validFrom', 'validTo']), job);
    case 'zoneIds':
      return createZoneReader(job.zones);
    case 'status':
      return createStatusReader(column, job);
  }
}

function readEmptyCell(field: ImportField): false | undefined | Problem {
  if (field === 'bootEligible') {
    return false;
  }
  // Where other rows name their state, the default state would be a guess.
  const isRequired = isFieldRequired(field) || field === 'state' || field === 'active';
  return isRequired ? new Problem('emptyCell') : undefined;
}

function readCell(field: ImportField, cell: Cell, readValue: CellReader): ReturnType<CellReader> {
  const text = getCellText(cell);
  if (EMPTY_TEXT.test(text)) {
    return readEmptyCell(field);
  }
  return FORMULA_ERROR.test(text) ? new Problem('formulaError') : readValue(cell);
}

function convertIssue(field: ImportField, issue: z.core.$ZodIssue): Problem {
  const code = issue.message === 'endBeforeStart' ? issue.message : SCHEMA_ERROR_CODES[field];
  if (!code && issue.code === 'too_big') {
    return new Problem('tooLong', {maximum: Number(issue.maximum)});
  }
  return new Problem(code ?? 'invalidText');
}

/** The reader converts cells to the API's formats, then applies the schema of `PUT /reference`. */
export function createRowReader(
  job: ImportJob,
  fileRows: FileRow[],
  columnsByField: Map<ImportField, Column>,
): (fileRow: FileRow) => RowResult {
  const {schema, defaults} = RESOURCE_RULES[job.resource];
  const sharedValues: ImportRow = {
    ...('eventId' in schema.shape && {eventId: job.eventId}),
    ...('state' in schema.shape && job.defaultState && {state: job.defaultState}),
  };

  function listCells(fields: ImportField[]): Cell[] {
    const columns = fields.flatMap(field => columnsByField.get(field) ?? []);
    return columns.flatMap(({index}) => fileRows.map(({cells}) => cells[index] ?? ''));
  }

  const readers = [...columnsByField].map(([field, column]) => ({
    field,
    index: column.index,
    readValue: createCellReader(field, column, job, listCells),
  }));

  return ({cells}) => {
    const row: Record<string, unknown> = {...sharedValues};
    const problemsByField = new Map<ImportField, Problem>();
    for (const {field, index, readValue} of readers) {
      const value = readCell(field, cells[index] ?? '', readValue);
      if (value instanceof Problem) {
        problemsByField.set(field, value);
      } else if (value !== undefined) {
        row[field === 'status' ? 'revokedAt' : field] = value;
      }
    }
    for (const issue of schema.safeParse({...defaults, ...row}).error?.issues ?? []) {
      const field = issue.path[0] as ImportField;
      problemsByField.set(field, problemsByField.get(field) ?? convertIssue(field, issue));
    }
    return {row, problemsByField};
  };
}
