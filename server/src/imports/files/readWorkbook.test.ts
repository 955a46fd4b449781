import {MAX_IMPORT_ROWS} from '@curbmark/domain/imports';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {DOWNTOWN} from '../../../../dev/seed/town';
import {parseFile, writeWorkbook} from '../../../../test/support/imports';

const PERMIT_HEADER = ['Plate', 'Zone', 'From', 'To'];

function createDateCell(date) {
  return {value: new Date(date), format: 'dd/mm/yyyy'};
}

function replaceInPart(workbook, partName, pattern, replacement) {
  const parts = unzipSync(workbook);
  const text = strFromU8(parts[partName]);
  expect(text).toMatch(pattern);
  return zipSync({...parts, [partName]: strToU8(text.replace(pattern, replacement))});
}

async function parsePassCode(cell) {
  return parseFile('passes', await writeWorkbook({Passes: [['Code'], [cell]]}));
}

function writePermitWorkbook() {
  const row = ['ABC123', 'Downtown', createDateCell('2027-02-03'), createDateCell('2027-04-05')];
  return writeWorkbook({Permits: [PERMIT_HEADER, row]});
}

it.each([
  ['007', {value: 7, format: '000'}],
  ['80.70', {value: 80.7, format: '0.00'}],
  ['4006381333931', 4006381333931],
  ['12345', {value: 12345, format: '#,##0'}],
  ['0042', '0042'],
])('reads the code %s', async (code, cell) => {
  expect((await parsePassCode(cell)).rows).toMatchObject([{code}]);
});

it.each([
  ['rounded to 15 digits', 1234567890123450000],
  ['turned into a date', createDateCell('2027-01-02')],
  ['turned into an exponent', {value: 700000, format: '0.00E+00'}],
])('refuses a code that Excel %s', async (_name, cell) => {
  expect((await parsePassCode(cell)).errors).toMatchObject([{rowNumber: 2, code: 'convertedCode'}]);
});

it('reads date cells whatever their display order', async () => {
  const {rows} = parseFile('permits', await writePermitWorkbook());

  expect(rows).toMatchObject([{validFrom: '2027-02-03', validTo: '2027-04-05'}]);
});

it('applies the 1904 date system', async () => {
  const workbook = replaceInPart(
    await writePermitWorkbook(),
    'xl/workbook.xml',
    /<workbookPr ?\/>/,
    '<workbookPr date1904="true"/>',
  );

  expect(parseFile('permits', workbook).rows).toMatchObject([{validFrom: '2031-02-04'}]);
});

it('rounds away the floating-point error of a sum', async () => {
  const rows = [
    ['Plate', 'Tickets', 'Balance'],
    ['ABC123', 2, 0.1 + 0.2],
  ];

  const parsedFile = parseFile('scofflaw-entries', await writeWorkbook({List: rows}));

  expect(parsedFile.rows).toMatchObject([{amountDue: '0.30'}]);
});

it('reads a computed amount as the cents that its cell shows', async () => {
  const rows = [
    ['Plate', 'Tickets', 'Balance'],
    ['ABC123', 6, {value: 485.5 * 1.015, format: '$#,##0.00'}],
  ];

  const parsedFile = parseFile('scofflaw-entries', await writeWorkbook({List: rows}));

  expect(parsedFile.rows).toMatchObject([{amountDue: '492.78'}]);
});

describe('with a date cell beside a date in text', () => {
  async function parsePermit(validFrom) {
    const row = ['ABC123', 'Downtown', createDateCell(validFrom), '31/12/2027'];
    return parseFile('permits', await writeWorkbook({Permits: [PERMIT_HEADER, row]}));
  }

  it('refuses a date whose day and month Excel may have swapped', async () => {
    expect((await parsePermit('2027-01-04')).errors).toMatchObject([
      {column: 'From', code: 'convertedDate'},
    ]);
  });

  it('accepts a date whose day cannot be a month', async () => {
    expect((await parsePermit('2027-01-15')).rows).toMatchObject([{validFrom: '2027-01-15'}]);
  });
});

it('applies a merged cell to each of its rows', async () => {
  const workbook = await writeWorkbook({
    Permits: [
      PERMIT_HEADER,
      ['ABC123', {value: 'Downtown', rowSpan: 2}, '2027-01-01', '2027-12-31'],
      ['XYZ789', null, '2027-01-01', '2027-12-31'],
    ],
  });

  expect(parseFile('permits', workbook).rows[1].zoneIds).toEqual([DOWNTOWN.id]);
});

it('refuses a formula error', async () => {
  const workbook = replaceInPart(
    await writeWorkbook({Passes: [['Code'], [1]]}),
    'xl/worksheets/sheet1.xml',
    /<c r="A2".*?<\/c>/,
    '<c r="A2" t="e"><v>#N/A</v></c>',
  );

  expect(parseFile('passes', workbook).errors).toMatchObject([{code: 'formulaError'}]);
});

it('numbers rows from the top of the sheet', async () => {
  const workbook = await writeWorkbook({
    List: [[], [], [null, 'Code', 'Name'], [], [null, null, 'Ana']],
  });

  expect(parseFile('passes', workbook).errors).toMatchObject([{rowNumber: 5, column: 'Code'}]);
});

describe('with several sheets', () => {
  const SHEETS = {
    Notes: [['Read me first']],
    Friday: [['Code'], ['F1']],
    Saturday: [
      ['Code', 'Status'],
      ['S1', 'Paid'],
    ],
  };

  it('selects the only sheet that has the columns', async () => {
    const workbook = await writeWorkbook({Notes: SHEETS.Notes, Friday: SHEETS.Friday});

    expect(parseFile('passes', workbook).layout.sheet).toBe('Friday');
  });

  it('asks for a choice when two sheets have the columns', async () => {
    expect(parseFile('passes', await writeWorkbook(SHEETS))).toMatchObject({
      errors: [{code: 'ambiguousSheet'}],
      layout: {sheetNames: ['Notes', 'Friday', 'Saturday']},
    });
  });

  it('reads the chosen sheet', async () => {
    const {rows} = parseFile('passes', await writeWorkbook(SHEETS), {sheet: 'Saturday'});

    expect(rows).toMatchObject([{code: 'S1'}]);
  });

  it('ignores a hidden sheet', async () => {
    const workbook = replaceInPart(
      await writeWorkbook(SHEETS),
      'xl/workbook.xml',
      /name="Friday"/,
      '$& state="hidden"',
    );

    expect(parseFile('passes', workbook).layout.sheet).toBe('Saturday');
  });
});

it('refuses a truncated workbook', async () => {
  const workbook = (await writePermitWorkbook()).subarray(0, 900);

  expect(parseFile('permits', workbook).errors).toMatchObject([{code: 'damagedWorkbook'}]);
});

it('refuses a workbook that declares a gigabyte of content', async () => {
  const workbook = await writePermitWorkbook();
  const sizeOffset = workbook.lastIndexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(2 ** 30, sizeOffset);

  expect(parseFile('permits', workbook).errors).toMatchObject([{code: 'tooMuchData'}]);
});

describe('with 200,000 rows below the first pass', () => {
  async function parseWithRows(rowXml) {
    const workbook = replaceInPart(
      await writeWorkbook({Passes: [['Code'], ['A1']]}),
      'xl/worksheets/sheet1.xml',
      /<\/sheetData>/,
      `${rowXml.repeat(MAX_IMPORT_ROWS)}$&`,
    );
    return parseFile('passes', workbook);
  }

  it('refuses filled rows', async () => {
    const {errors} = await parseWithRows('<row><c><v>1</v></c></row>');

    expect(errors).toMatchObject([{code: 'tooManyRows'}]);
  });

  it('ignores rows that have only a format', async () => {
    expect((await parseWithRows('<row><c s="0"/></row>')).rows).toMatchObject([{code: 'A1'}]);
  });
});
