import {DAY_MS} from '@curbmark/domain/time';
import {applyDriverAction} from '../../dev/feeds/driverActions';
import {startFeedSimulator} from '../../dev/feeds/feedSimulator';
import {seedSessions} from '../../dev/seed/seedSessions';
import {createManualClock} from '../support/manualClock';
import {startTestBackend} from '../support/testBackend';

async function startSampleTown() {
  const backend = await startTestBackend({clock: createManualClock()});
  await seedSessions(backend);
  return backend;
}

function listSessionEnds({database}, plate) {
  return database.selectFrom('sessions').select('endAt').where('plate', '=', plate).execute();
}

it('moves the sample sessions of an old database to the current time', async () => {
  const backend = await startSampleTown();
  backend.clock.advanceTime(10 * DAY_MS);

  await startFeedSimulator(backend);

  expect(await listSessionEnds(backend, 'ABC123')).toEqual([{endAt: '2027-01-18T22:00:00.000Z'}]);
});

it.each([
  ['pay', '3RTB516', '2027-01-08T22:00:00.000Z'],
  ['extend', 'ABC123', '2027-01-08T22:30:00.000Z'],
  ['stop', 'ABC123', '2027-01-08T21:30:00.000Z'],
])('the action %s for %s ends its session at %s', async (action, plate, endAt) => {
  const backend = await startSampleTown();

  await applyDriverAction(backend, {action, plate, state: 'CA', zoneCode: '4101'});

  expect(await listSessionEnds(backend, plate)).toEqual([{endAt}]);
});
