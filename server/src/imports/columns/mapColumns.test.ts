import {IMPORT_FIELDS, IMPORT_RESOURCES} from '@curbmark/domain/imports';
import enAdmin from '../../../../src/i18n/en/admin.json';
import esAdmin from '../../../../src/i18n/es/admin.json';
import {parseFile} from '../../../../test/support/imports';
import {findHeaderField} from './headerPatterns';

const TWO_FINES = 'Code,Definition,Midtown,Elsewhere\n10,No stopping,115,95';

describe.each(IMPORT_RESOURCES)('%s', resource => {
  it.each(IMPORT_FIELDS[resource])('recognizes %s by its name and by its labels', field => {
    const headers = [field, enAdmin.fields[field], esAdmin.fields[field]];

    expect(headers.map(header => findHeaderField(resource, header))).toEqual([field, field, field]);
  });
});

it.each([
  ['violation-codes', 'VIOLATION_CODE,Violation,Fine Amount ($),Enabled'],
  ['violation-codes', 'Section,Definition,Penalty,Status'],
  [
    'permits',
    'License Plate #,State/Province,Zone(s),Start Date,Expiration Date,Permit Type,Status',
  ],
  ['permits', 'tag,st,lot,effective,good thru,category,permit_status'],
  ['scofflaw-entries', 'Lic. Plate,Plate State,# of Tickets,Total Owed,Boot?'],
  ['scofflaw-entries', 'Plate No.,State,Open Citations,Balance,Boot/Tow Eligible'],
  ['passes', 'Barcode #,Attendee Status'],
])('maps the %s header "%s"', (resource, header) => {
  const {layout} = parseFile(resource, `${header}\nA1`);

  expect(Object.values(layout.columnMapping).join()).toBe(header);
});

it('takes a pass code from Secret, not from Order code or Voucher code', () => {
  const {rows} = parseFile('passes', 'Order code,Secret,Voucher code\nABC12,k3j4h5,SUMMER');

  expect(rows).toMatchObject([{code: 'k3j4h5'}]);
});

it('prefers the state of the plate to the state of an address', () => {
  const text = 'Plate,State,Plate State,Tickets,Balance\nABC123,CA,NV,1,35';

  expect(parseFile('scofflaw-entries', text).rows).toMatchObject([{state: 'NV'}]);
});

it.each([
  ['Code,Description,Fine,Late fine\nP01,Meter,35,70', '"Fine", "Late fine"'],
  ['Code,Description,Fine,Fine\nP01,Meter,35,70', '"Fine (3)", "Fine (4)"'],
  ['Code,Description,Bail,Late Fee\nP01,Meter,35,10', '"Bail", "Late Fee"'],
  [TWO_FINES, '"Midtown", "Elsewhere"'],
])('names both fine columns of %j', (text, headers) => {
  expect(parseFile('violation-codes', text).errors).toMatchObject([
    {rowNumber: 1, column: 'fineAmount', code: 'ambiguousColumn', params: {headers}},
  ]);
});

it('asks before it takes the state of an address for that of the plate', () => {
  const text = 'Plate,City,State,Zip,Tickets,Balance\nABC123,Reno,NV,89501,1,35';

  expect(parseFile('scofflaw-entries', text).errors).toMatchObject([
    {column: 'state', code: 'ambiguousColumn'},
  ]);
});

it('names both plate columns of a permit for two vehicles', () => {
  const text = 'Plate,Plate 2,Zone,From,To\nABC123,XYZ789,Downtown,2027-01-01,2027-12-31';

  expect(parseFile('permits', text).errors).toMatchObject([
    {code: 'ambiguousColumn', params: {headers: '"Plate", "Plate 2"'}},
  ]);
});

it('suggests columns for the fields that columnMapping omits', () => {
  const {rows} = parseFile('violation-codes', TWO_FINES, {
    columnMapping: {fineAmount: 'elsewhere'},
  });

  expect(rows).toEqual([{code: '10', description: 'No stopping', fineAmount: '95.00'}]);
});

it.each([
  ['unknownColumn', {fineAmount: 'Uptown'}],
  ['unknownField', {fineAmount: 'Midtown', colour: 'Elsewhere'}],
  ['reusedColumn', {code: 'Midtown', fineAmount: 'Midtown'}],
  ['missingColumn', {fineAmount: null}],
])('reports %s for the mapping %j', (code, columnMapping) => {
  expect(parseFile('violation-codes', TWO_FINES, {columnMapping}).errors).toMatchObject([{code}]);
});

describe('without a recognized state column', () => {
  const TEXT = 'Plate,Tickets,Balance\nABC123,1,35';

  it('applies the default state', () => {
    expect(parseFile('scofflaw-entries', TEXT).rows).toMatchObject([{state: 'CA'}]);
  });

  it('requires the column when there is no default state', () => {
    const {errors} = parseFile('scofflaw-entries', TEXT, {defaultState: null});

    expect(errors).toMatchObject([{column: 'state', code: 'missingColumn'}]);
  });

  it('asks about another column that holds states', () => {
    const {errors} = parseFile('scofflaw-entries', 'Plate,Origin,Tickets,Balance\nABC123,NV,1,35');

    expect(errors).toMatchObject([{column: 'state', params: {headers: '"Origin"'}}]);
  });
});

it('keeps the first row of a list that has no header', () => {
  const {rows} = parseFile('passes', 'A100\nA101', {columnMapping: {code: '(1)'}});

  expect(rows).toMatchObject([{code: 'A100'}, {code: 'A101'}]);
});

it('reads the header from headerRowNumber', () => {
  const options = {headerRowNumber: 2, columnMapping: {code: 'Serial'}};

  expect(parseFile('passes', 'Code\nSerial\nA100', options).rows).toMatchObject([{code: 'A100'}]);
});

it('does not take a row of data for the header because one value is a header word', () => {
  const {layout} = parseFile('passes', 'Reference,Delivery\nA100,QR code\nA101,Will call');

  expect(layout.headerRowNumber).toBe(1);
});
