import {MAX_IMPORT_ROWS} from '@curbmark/domain/imports';
import {parseFile} from '../../../../test/support/imports';
import {readCsv} from './readCsv';

const CLEAN_FILE = 'Code,Description,Fine\n007,"Loading, yellow curb",65.50\nP01,Café zone,35\n';
const EXPECTED_ROWS = [
  {code: '007', description: 'Loading, yellow curb', fineAmount: '65.50'},
  {code: 'P01', description: 'Café zone', fineAmount: '35.00'},
];

it.each([
  ['no irregularity', CLEAN_FILE],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['mixed line endings', CLEAN_FILE.replace('Fine\n', 'Fine\r\n').replace('50\n', '50\r')],
  ['semicolons', 'Code;Description;Fine\n007;Loading, yellow curb;65,50\nP01;Café zone;35,00'],
  ['tabs', 'Code\tDescription\tFine\n007\tLoading, yellow curb\t65.50\nP01\tCafé zone\t35'],
  ['a delimiter line', `sep=,\n${CLEAN_FILE}`],
  ['a title above the header', `Fine schedule; 2027\nCode:,Municipal\n\n${CLEAN_FILE}`],
  ['empty and ruled rows', CLEAN_FILE.replace('\nP01', '\n\n,,\n  \n---,---,---\nP01')],
  ['a repeated header', CLEAN_FILE.replace('\nP01', '\nCode,Description,Fine\nP01')],
  ['a total and a closing note', `${CLEAN_FILE}Total,,100.50\n\nPrinted on January 8\n`],
  ['trailing delimiters', CLEAN_FILE.replaceAll('\n', ',\n')],
  ['padded cells', CLEAN_FILE.replace('P01,Café zone', '\u200b P01\u00a0, Café\u00a0zone ')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a code escaped for Excel', CLEAN_FILE.replace('007', '="007"')],
])('reads a file with %s', (_name, text) => {
  expect(parseFile('violation-codes', text)).toMatchObject({
    errors: [],
    rowCount: 2,
    rows: EXPECTED_ROWS,
  });
});

it('keeps a vertical bar in the codes of a single column', () => {
  expect(parseFile('passes', 'Code\nEVT|1|abc').rows).toMatchObject([{code: 'EVT|1|abc'}]);
});

it('numbers rows as a spreadsheet does', () => {
  const text = 'sep=,\nTitle\n\nCode,Description,Fine\nP01,"Two\nlines",35\n\nP02,Bus stop,lots\n';

  expect(parseFile('violation-codes', text).errors).toMatchObject([{rowNumber: 6, column: 'Fine'}]);
});

it('refuses a row that an unquoted comma has shifted', () => {
  const {errors} = parseFile('violation-codes', 'Code,Description,Fine\nP01,Bus stop,1,035.00');

  expect(errors).toMatchObject([{rowNumber: 2, code: 'extraCells'}]);
});

it('refuses a shifted row whose last cell is empty', () => {
  const text = 'Code,Description,Fine,Notes\nP01,Meter,35.00,\nP02,Bus stop,1,035.00,';

  expect(parseFile('violation-codes', text).errors).toMatchObject([
    {rowNumber: 3, code: 'extraCells'},
  ]);
});

it('names the row of an unclosed quotation mark', () => {
  const {errors} = parseFile('violation-codes', `${CLEAN_FILE}P02,"Bus stop,250\nP03,Hydrant,110`);

  expect(errors).toMatchObject([{rowNumber: 4, code: 'brokenQuotes'}]);
});

it.each([
  ['latin1', CLEAN_FILE],
  ['utf16le', `\ufeff${CLEAN_FILE}`],
])('refuses %s text', (encoding, text) => {
  const file = {fileName: 'list.csv', content: Buffer.from(text, encoding)};

  expect(parseFile('violation-codes', '', {file}).errors).toMatchObject([{code: 'notUtf8'}]);
});

it.each(['', 'Code,Description,Fine\n'])('refuses the file %j, which has no rows', text => {
  expect(parseFile('violation-codes', text).errors).toMatchObject([{code: 'noRows'}]);
});

it('refuses a file name of another format', () => {
  const file = {fileName: 'list.xls', content: Buffer.from(CLEAN_FILE)};

  expect(parseFile('violation-codes', '', {file}).errors).toMatchObject([
    {code: 'unsupportedFormat'},
  ]);
});

it('counts neither the header nor empty rows toward the row limit', () => {
  const content = Buffer.from(`Code\n${'A1\n\n'.repeat(MAX_IMPORT_ROWS)}`);

  expect(readCsv(content, 'passes').length).toBe(MAX_IMPORT_ROWS + 1);
});
