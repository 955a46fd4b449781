import {parseFile} from '../../../../test/support/imports';

it.each(['Subtotal', 'Total due', 'CA Total'])('skips the row "%s" between vehicles', label => {
  const text = `Plate,Tickets,Balance\nABC123,6,485\n${label},6,USD 485\nXYZ789,3,105`;

  expect(parseFile('scofflaw-entries', text)).toMatchObject({
    rows: [{plate: 'ABC123'}, {plate: 'XYZ789'}],
    layout: {skippedRowCount: 1},
  });
});

it('skips a total whose count is in the code column', () => {
  expect(parseFile('passes', 'Name,Barcode\nAna,100\nTotal,1').rows).toMatchObject([{code: '100'}]);
});

it('keeps a last row whose first cell starts with "Total"', () => {
  const {rows} = parseFile('passes', 'Company,Barcode\nAcme,100\nTotal Wine,101');

  expect(rows).toMatchObject([{code: '100'}, {code: '101'}]);
});

it('reports the missing code of a description that contains "total"', () => {
  const text = 'Code,Description,Fine\nP01,Meter,35\n,Over total time allowed,35';

  expect(parseFile('violation-codes', text).errors).toMatchObject([{rowNumber: 3, column: 'Code'}]);
});

it('keeps pass codes with spaces after an empty row', () => {
  const {rows} = parseFile('passes', 'Code\nA100\n\nVIP 2027 001');

  expect(rows).toMatchObject([{code: 'A100'}, {code: 'VIP 2027 001'}]);
});

it('skips a closing note below passes', () => {
  expect(parseFile('passes', 'Code\nA100\n\n1 attendee')).toMatchObject({
    errors: [],
    rows: [{code: 'A100'}],
  });
});

it('refuses a note between passes', () => {
  expect(parseFile('passes', 'Code\nA100\nPage 1 of 2\nA101').errors).toMatchObject([
    {rowNumber: 3, column: 'Code', code: 'noteRow'},
  ]);
});
