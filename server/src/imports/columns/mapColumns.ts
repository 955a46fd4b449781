import {
  IMPORT_FIELDS,
  isFieldRequired,
  type ImportError,
  type ImportField,
  type ImportResource,
} from '@curbmark/domain/imports';
import type {ImportJob} from '../ImportJob';
import {createImportError, Problem} from '../problems';
import {isNumberText} from '../values/numbers';
import {isStateText} from '../values/states';
import type {Column, Table} from './findTable';
import {findHeaderField, getHeaderPatterns, normalizeHeader} from './headerPatterns';

/** Null when no column supplies the field. */
type ColumnChoice = Column | Problem | null;

export interface MappedColumns {
  columnsByField: Map<ImportField, Column>;
  errors: ImportError[];
}

/** When no header names one of these fields, a column whose values all pass is offered instead. */
const VALUE_TESTS: Partial<Record<ImportField, (text: string) => boolean>> = {
  fineAmount: isNumberText,
  state: isStateText,
};

const ADDRESS_HEADER = /city$|zip|postal|ciudad/;

function findNamedColumn(columns: Column[], header: string): Column | Problem {
  return (
    columns.find(column => column.header === header) ??
    columns.find(column => column.header.toLowerCase() === header.trim().toLowerCase()) ??
    new Problem('unknownColumn', {value: header})
  );
}

function createAmbiguity(field: ImportField, columns: Column[]): Problem {
  const headers = columns.map(({header}) => `"${header}"`).join(', ');
  return new Problem('ambiguousColumn', {field, headers});
}

/** A state next to a city or a ZIP code is the owner's, which need not be the plate's. */
function isAddressState({header, index}: Column, columns: Column[]): boolean {
  return (
    /^(st|prov|estado$)/.test(normalizeHeader(header)) &&
    columns.some(
      other =>
        Math.abs(other.index - index) === 1 && ADDRESS_HEADER.test(normalizeHeader(other.header)),
    )
  );
}

function suggestColumn(
  resource: ImportResource,
  field: ImportField,
  columns: Column[],
): ColumnChoice {
  for (const pattern of getHeaderPatterns(resource, field)) {
    const matches = columns.filter(({header}) => pattern.test(normalizeHeader(header)));
    if (matches[0]) {
      const isAmbiguous =
        matches.length > 1 || (field === 'state' && isAddressState(matches[0], columns));
      return isAmbiguous ? createAmbiguity(field, matches) : matches[0];
    }
  }
  const testValue = VALUE_TESTS[field];
  const candidates = columns.filter(
    ({sampleValues}) => testValue && sampleValues.length > 0 && sampleValues.every(testValue),
  );
  return candidates.length > 0 ? createAmbiguity(field, candidates) : null;
}

/** Applies `columnMapping`, then suggests one of the remaining columns for each other field. */
export function mapColumns(
  {columns, headerRow}: Table,
  {resource, defaultState, columnMapping = {}}: ImportJob,
): MappedColumns {
  const columnsByField = new Map<ImportField, Column>();
  const errors: ImportError[] = [];
  const unusedColumns = new Set(columns);
  const unmappedFields = new Set<ImportField>(IMPORT_FIELDS[resource]);

  function addError(problem: Problem, fieldName: string | null): void {
    errors.push(createImportError(problem, headerRow?.rowNumber, fieldName));
  }

  function applyChoice(field: ImportField, choice: ColumnChoice): void {
    unmappedFields.delete(field);
    if (choice instanceof Problem) {
      addError(choice, field);
    } else if (choice && unusedColumns.delete(choice)) {
      columnsByField.set(field, choice);
    } else if (choice) {
      addError(new Problem('reusedColumn', {value: choice.header}), field);
    } else if (isFieldRequired(field) || (field === 'state' && !defaultState)) {
      addError(new Problem('missingColumn', {field}), field);
    }
  }

  for (const [fieldName, header] of Object.entries(columnMapping)) {
    // Every field's name is also one of its header spellings.
    const field = findHeaderField(resource, fieldName);
    if (field) {
      applyChoice(field, header ? findNamedColumn(columns, header) : null);
    } else {
      const fields = IMPORT_FIELDS[resource].join(', ');
      addError(new Problem('unknownField', {value: fieldName, fields}), null);
    }
  }
  for (const field of unmappedFields) {
    applyChoice(field, suggestColumn(resource, field, [...unusedColumns]));
  }
  return {columnsByField, errors};
}

export function getKeyColumn(columnsByField: Map<ImportField, Column>): Column | undefined {
  return columnsByField.get('plate') ?? columnsByField.get('code');
}
