import {IMPORT_TIME, parseFile} from '../../../../test/support/imports';

function parsePass(header, value) {
  return parseFile('passes', `Barcode,${header}\nA1,${value}`);
}

function parsePermit(header, value) {
  return parseFile(
    'permits',
    `Plate,Zone,From,To,${header}\nABC123,Downtown,2026-01-01,2026-12-31,${value}`,
  );
}

it.each([
  ['Status', 'Attending'],
  ['Status', 'Not checked in'],
  ['Status', ''],
  ['Valid', 'Yes'],
  ['Voided', 'No'],
])('does not revoke a pass whose %s is "%s"', (header, value) => {
  expect(parsePass(header, value).rows).toEqual([{code: 'A1', eventId: expect.any(String)}]);
});

it.each([
  ['Status', 'Fully Refunded'],
  ['Status', 'expired'],
  ['Valid', 'No'],
  ['Voided', 'Yes'],
  ['Cancelled on', '1/2/27'],
])('revokes a pass whose %s is "%s"', (header, value) => {
  expect(parsePass(header, value).rows).toMatchObject([{revokedAt: IMPORT_TIME}]);
});

it.each(['Pending', 'Transferred', 'Partially refunded'])('refuses the status "%s"', value => {
  expect(parsePass('Status', value).errors).toMatchObject([
    {column: 'Status', code: 'unknownStatus'},
  ]);
});

it.each([
  ['Status', 'Revoked'],
  ['Active', 'FALSE'],
])('refuses a permit whose %s is "%s"', (header, value) => {
  expect(parsePermit(header, value).errors).toMatchObject([
    {column: header, code: 'cancelledPermit'},
  ]);
});

it('imports an expired permit with its dates', () => {
  expect(parsePermit('Status', 'Expired').rows).toMatchObject([{validTo: '2026-12-31'}]);
});
