import {parseFile} from '../../../../test/support/imports';

function parseScofflaws(...lines) {
  return parseFile('scofflaw-entries', ['Plate,State,Tickets,Balance,Boot', ...lines].join('\n'));
}

function parsePermits(...lines) {
  return parseFile('permits', ['Plate,Zone,From,To,Status', ...lines].join('\n'));
}

it('converts a row as people type it', () => {
  expect(parseScofflaws('abc-123,new york,6,"$1,035.00",YES').rows).toEqual([
    {plate: 'ABC123', state: 'NY', unpaidCount: 6, amountDue: '1035.00', bootEligible: true},
  ]);
});

it('reads an empty boot cell as no', () => {
  expect(parseScofflaws('ABC123,CA,6,485,').rows).toMatchObject([{bootEligible: false}]);
});

it.each([
  ['A,CA,6,485,no', 'Plate', 'invalidPlate'],
  ['1.23E+07,CA,6,485,no', 'Plate', 'convertedCode'],
  ['NULL,CA,6,485,no', 'Plate', 'emptyCell'],
  ['ABC123,Narnia,6,485,no', 'State', 'invalidState'],
  ['ABC123,,6,485,no', 'State', 'emptyCell'],
  ['ABC123,CA,1.5,485,no', 'Tickets', 'invalidCount'],
  ['ABC123,CA,six,485,no', 'Tickets', 'invalidCount'],
  ['ABC123,CA,6,1000000,no', 'Balance', 'invalidAmount'],
  ['ABC123,CA,6,#REF!,no', 'Balance', 'formulaError'],
  ['ABC123,CA,6,N/A,no', 'Balance', 'emptyCell'],
  ['ABC123,CA,6,485,maybe', 'Boot', 'invalidBoolean'],
])('names the row and the column of the error in "%s"', (line, column, code) => {
  expect(parseScofflaws('XYZ789,CA,1,35,no', line).errors).toMatchObject([
    {rowNumber: 3, column, code},
  ]);
});

it.each([
  ['tooLong', 'x'.repeat(1001)],
  ['invalidText', 'Expired\0meter'],
])('reports %s for a description', (code, description) => {
  const {errors} = parseFile('violation-codes', `Code,Description,Fine\nP01,${description},35`);

  expect(errors).toMatchObject([{column: 'Description', code}]);
});

it('lists the first 100 errors and counts all', () => {
  const {errors, errorCount} = parseScofflaws(...Array(150).fill('A,CA,6,485,no'));

  expect([errors.length, errorCount]).toEqual([100, 150]);
});

it('reads a repeated row once', () => {
  expect(parseScofflaws('ABC123,CA,6,485,no', 'abc 123,ca,6,485.00,N').rows).toHaveLength(1);
});

it('refuses two different rows for one vehicle', () => {
  expect(parseScofflaws('ABC123,CA,6,485,no', 'ABC123,CA,7,520,no').errors).toMatchObject([
    {rowNumber: 3, column: 'Plate', code: 'conflictingRows', params: {otherRowNumber: 2}},
  ]);
});

it('keeps a last row for the plate TOTAL', () => {
  expect(parseScofflaws('ABC123,CA,6,485,no', 'TOTAL,CA,1,35,').rows).toHaveLength(2);
});

it('accepts several permits for one vehicle', () => {
  const {rows} = parsePermits(
    'ABC123,Downtown,2027-01-01,2027-12-31',
    'ABC123,Riverside,2027-01-01,2027-12-31',
  );

  expect(rows).toHaveLength(2);
});

it('refuses a permit that ends before it starts', () => {
  expect(parsePermits('ABC123,Downtown,2027-12-31,2027-01-01').errors).toMatchObject([
    {column: 'To', code: 'endBeforeStart'},
  ]);
});
