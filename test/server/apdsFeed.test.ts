import {DOWNTOWN} from '../../dev/seed/town';
import {startFeedBackend} from '../support/sessions';

const SESSIONS_URL = '/feeds/apds/sessions';
const SESSION_URL = `${SESSIONS_URL}/stay-81`;
const PERIOD = {actualStart: '2027-01-08T20:00:00Z', actualEnd: '2027-01-08T22:00:00Z'};
const PLATE_CREDENTIAL = {
  type: 'licensePlate',
  identifier: {id: 'abc 123', className: 'LicensePlate'},
};
const BARCODE_CREDENTIAL = {
  type: 'barcode',
  identifier: {id: '4006381333931', className: 'Barcode'},
};

function buildApdsSession({segment, ...overrides} = {}) {
  return {
    ...PERIOD,
    id: 'stay-81',
    version: 1,
    initiator: {id: 'vendor', version: 1},
    hierarchyElement: {id: '4101', version: 1},
    identifiedCredentials: [BARCODE_CREDENTIAL, PLATE_CREDENTIAL],
    segments: [
      {
        ...PERIOD,
        id: 'segment-1',
        version: 1,
        assignedRight: {id: 'right-1', version: 1},
        validationType: ['licensePlate'],
        ...segment,
      },
    ],
    ...overrides,
  };
}

async function storeApdsSession(overrides) {
  const {backend, feed} = await startFeedBackend();
  await feed.post(SESSIONS_URL, buildApdsSession(overrides));
  return backend.database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
}

it('answers a new session with an APDS status', async () => {
  const {feed} = await startFeedBackend();

  expect(await feed.post(SESSIONS_URL, buildApdsSession())).toMatchObject({
    status: 201,
    data: {status: 'ok', code: 201},
  });
});

it('reads the plate, the zone and the period', async () => {
  expect(await storeApdsSession()).toMatchObject({
    plate: 'ABC123',
    zoneId: DOWNTOWN.id,
    source: 'payByCell',
    startAt: '2027-01-08T20:00:00.000Z',
    endAt: '2027-01-08T22:00:00.000Z',
  });
});

it.each([
  [
    'the field name `credentials`',
    {identifiedCredentials: undefined, credentials: [PLATE_CREDENTIAL]},
    {plate: 'ABC123'},
  ],
  ['no vehicle', {}, {state: 'CA', isStateAssumed: true}],
  [
    'an ISO 3166-2 state',
    {identifiedVehicle: {country: 'US', stateProvince: 'US-NV'}},
    {state: 'NV'},
  ],
  ['a state name', {identifiedVehicle: {country: 'US', stateProvince: 'Nevada'}}, {state: 'NV'}],
  ['a Mexican state', {identifiedVehicle: {country: 'MX', stateProvince: 'BC'}}, {state: 'MX'}],
  [
    'an unknown state',
    {identifiedVehicle: {country: 'GB', stateProvince: 'Kent'}},
    {isStateAssumed: true},
  ],
  ['no end', {actualEnd: undefined}, {endAt: null}],
  ['no place', {hierarchyElement: undefined}, {zoneId: null}],
  ['permit validation', {segment: {validationType: ['permit']}}, {source: 'permit'}],
  [
    'a space and no plate',
    {identifiedCredentials: [BARCODE_CREDENTIAL], segment: {spaceId: {id: '012', version: 1}}},
    {plate: null, spaceNumber: '12', source: 'smartMeter'},
  ],
])('stores a session with %s', async (_, overrides, expected) => {
  expect(await storeApdsSession(overrides)).toMatchObject(expected);
});

it('keeps the highest version when the update arrives before the creation', async () => {
  const {feed, getPlateStatus} = await startFeedBackend();

  await feed.put(SESSION_URL, buildApdsSession({version: 2, actualEnd: '2027-01-08T21:00:00Z'}));
  await feed.post(SESSIONS_URL, buildApdsSession());

  expect((await getPlateStatus()).verdict).toBe('expired');
});

it('cancels a session on DELETE', async () => {
  const {feed, getPlateStatus} = await startFeedBackend();
  await feed.post(SESSIONS_URL, buildApdsSession());

  await feed.delete(SESSION_URL);

  expect((await getPlateStatus()).verdict).toBe('unpaid');
});

it('keeps a session cancelled when DELETE arrives before the creation', async () => {
  const {feed, getPlateStatus} = await startFeedBackend();

  await feed.delete(SESSION_URL);
  await feed.post(SESSIONS_URL, buildApdsSession());

  expect((await getPlateStatus()).verdict).toBe('unpaid');
});

it.each([
  ['actualStart', {actualStart: '2027-01-08T12:00:00'}],
  ['actualEnd', {actualEnd: '2027-01-08T19:00:00Z'}],
  ['version', {version: 1e30}],
  ['id', {id: 'another-stay'}],
  ['identifiedCredentials', {identifiedCredentials: [BARCODE_CREDENTIAL]}],
  [
    'identifiedCredentials.0.identifier.id',
    {identifiedCredentials: [{...PLATE_CREDENTIAL, identifier: {id: '?'}}]},
  ],
])('rejects a bad %s by name', async (fieldName, overrides) => {
  const {feed} = await startFeedBackend();

  expect(await feed.put(SESSION_URL, buildApdsSession(overrides))).toMatchObject({
    status: 422,
    data: {message: expect.stringMatching(`^${fieldName}: `)},
  });
});
