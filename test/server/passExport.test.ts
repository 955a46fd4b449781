import {randomUUID} from 'node:crypto';
import Papa from 'papaparse';
import {
  REVOKED_CODE,
  SPRING_FAIR_CODE,
  SPRING_FAIR_ID,
  USED_CODE,
  WINTER_CONCERT_ID,
} from '../../dev/seed/samplePasses';
import {seedGateActivity} from '../../dev/seed/seedEvents';
import {PASS_BATCH_SIZE} from '../../server/src/backOffice/exportPasses';
import {startEntryBackend} from '../support/entry';

let backend;

beforeEach(async () => {
  backend = await startEntryBackend();
});

function requestExport(eventId) {
  return backend.supervisor.get('/exports/passes.csv', {params: {eventId}});
}

async function exportRows(eventId = WINTER_CONCERT_ID) {
  const {data} = await requestExport(eventId);
  return Papa.parse(data, {header: true, skipEmptyLines: true}).data;
}

it('writes the local time and the device of a use', async () => {
  await seedGateActivity(backend);

  expect(await exportRows()).toContainEqual({
    code: USED_CODE,
    status: 'used',
    usedAtLocal: '2027-01-08 13:19:00',
    usedByDeviceId: 'M3XD',
    eventName: 'Winter Concert',
  });
});

it('marks a revoked pass', async () => {
  expect(await exportRows()).toContainEqual(
    expect.objectContaining({code: REVOKED_CODE, status: 'revoked'}),
  );
});

it.each(['=1+1', '00123'])('keeps the code %s as text', async code => {
  await backend.addPass(code);

  expect(await exportRows()).toContainEqual(expect.objectContaining({code: `'${code}`}));
});

it('writes each pass of the event once across batches', async () => {
  const {data} = await backend.supervisor.post(`/events/${SPRING_FAIR_ID}/passes`, {
    count: 2 * PASS_BATCH_SIZE,
  });
  const expectedCodes = [SPRING_FAIR_CODE, ...data.passes.map(({code}) => code)];

  const rows = await exportRows(SPRING_FAIR_ID);

  expect(rows.map(({code}) => code).sort()).toEqual(expectedCodes.sort());
});

it('answers 404 for an unknown event', async () => {
  expect((await requestExport(randomUUID())).status).toBe(404);
});
