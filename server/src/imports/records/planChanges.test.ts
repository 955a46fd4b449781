import fc from 'fast-check';
import {planChanges} from './planChanges';

const PERMIT = {
  plate: 'ABC123',
  state: 'CA',
  zoneIds: ['a'],
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  type: 'Resident',
};
const STORED_PERMIT = {...PERMIT, id: 'stored'};

it.each([
  ['none', 'nothing', {}],
  ['update', 'the end date', {validTo: '2028-06-30'}],
  ['update', 'the zones', {zoneIds: ['a', 'b']}],
  ['update', 'only the type', {type: 'Employee'}],
  ['create', 'the type and the zones', {type: 'Employee', zoneIds: ['b']}],
  ['create', 'the dates to the next year', {validFrom: '2028-01-01', validTo: '2028-12-31'}],
  [
    'create',
    'the dates to an overlapping renewal',
    {validFrom: '2027-12-31', validTo: '2028-12-31'},
  ],
  ['create', 'the state', {state: 'NV'}],
])('plans "%s" for a permit row that changes %s', (action, _name, overrides) => {
  expect(planChanges('permits', [{...PERMIT, ...overrides}], [STORED_PERMIT])).toMatchObject([
    {action},
  ]);
});

it('gives a stored permit to the row that equals it, whatever the order of the rows', () => {
  const changes = planChanges('permits', [{...PERMIT, zoneIds: ['b']}, PERMIT], [STORED_PERMIT]);

  expect(changes.map(({action}) => action)).toEqual(['create', 'none']);
});

it('changes nothing when any permit file is imported a second time', () => {
  const permits = fc.uniqueArray(
    fc
      .record({
        zoneIds: fc.subarray(['a', 'b'], {minLength: 1}),
        validFrom: fc.constantFrom('2027-01-01', '2027-06-01'),
        validTo: fc.constantFrom('2027-06-01', '2027-12-31'),
        type: fc.constantFrom('Resident', 'Employee'),
      })
      .map(overrides => ({...PERMIT, ...overrides})),
    {selector: permit => JSON.stringify(permit)},
  );
  fc.assert(
    fc.property(permits, permits, (earlierRows, rows) => {
      const storedRecords = earlierRows.map((row, index) => ({...row, id: String(index)}));
      const writtenRecords = planChanges('permits', rows, storedRecords).map(({record}) => record);
      const recordsById = new Map(
        [...storedRecords, ...writtenRecords].map(record => [record.id, record]),
      );

      const changes = planChanges('permits', rows, [...recordsById.values()]);

      expect(changes.filter(({action}) => action !== 'none')).toEqual([]);
    }),
    {seed: 1},
  );
});

it('matches a violation code in any letter case and keeps the values that the row omits', () => {
  const storedCode = {id: 'stored', code: 'P01', fineAmount: '35.00', active: false};

  const [{record}] = planChanges(
    'violation-codes',
    [{code: 'p01', fineAmount: '40.00'}],
    [storedCode],
  );

  expect(record).toEqual({...storedCode, fineAmount: '40.00'});
});

it('keeps the time at which a pass was first revoked', () => {
  const pass = {code: 'A1', eventId: 'event', revokedAt: '2027-01-08T21:30:00.000Z'};
  const storedPass = {...pass, id: 'stored', revokedAt: '2027-01-01T00:00:00.000Z'};

  expect(planChanges('passes', [pass], [storedPass])).toMatchObject([{action: 'none'}]);
});
