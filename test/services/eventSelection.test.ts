import {randomUUID} from 'node:crypto';
import {addDuration, DAY_MS, HOUR_MS} from '@curbmark/domain/time';
import {SPRING_FAIR_ID} from '../../dev/seed/samplePasses';
import {rescheduleEvents} from '../../dev/seed/seedEvents';
import {createGate, startEntryBackend} from '../support/entry';

let backend;

beforeEach(async () => {
  backend = await startEntryBackend();
});

describe('the selected event', () => {
  function addMatinee() {
    const startsAt = backend.clock.getCurrentTime().toISOString();
    const event = {name: 'Matinee', startsAt, endsAt: addDuration(startsAt, HOUR_MS)};
    return backend.supervisor.put(`/reference/events/${randomUUID()}`, event);
  }

  async function getSelectedName({entryService}) {
    return (await entryService.getEventSelection()).selectedEvent?.name;
  }

  it("is today's only event", async () => {
    expect(await getSelectedName(await createGate(backend))).toBe('Winter Concert');
  });

  it('is left to the user when two events are open today', async () => {
    await addMatinee();

    expect(await getSelectedName(await createGate(backend))).toBeUndefined();
  });

  it('stays when another event is added', async () => {
    const gate = await createGate(backend);
    await gate.entryService.getEventSelection();
    await addMatinee();
    await gate.syncService.syncNow();

    expect(await getSelectedName(gate)).toBe('Winter Concert');
  });

  it("is not yesterday's choice of an event that is not open", async () => {
    const gate = await createGate(backend);
    await gate.entryService.selectEvent(SPRING_FAIR_ID);
    gate.goOffline();

    backend.clock.advanceTime(DAY_MS);

    expect(await getSelectedName(gate)).toBeUndefined();
  });

  it('is the seeded concert in a dev database that was seeded a year ago', async () => {
    backend.clock.advanceTime(365 * DAY_MS);

    await rescheduleEvents(backend);

    expect(await getSelectedName(await createGate(backend))).toBe('Winter Concert');
  });
});
