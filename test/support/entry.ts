import {randomUUID} from 'node:crypto';
import {createUserClient} from '../../dev/backend/clients';
import {WINTER_CONCERT_ID} from '../../dev/seed/samplePasses';
import {seedEvents} from '../../dev/seed/seedEvents';
import {ATTENDANT, SUPERVISOR} from '../../dev/seed/testLogins';
import {createManualClock} from './manualClock';
import {startTestBackend} from './testBackend';
import {createTestServices} from './testServices';

/** A backend on a manual clock, with the sample events and their unused passes. */
export async function startEntryBackend() {
  const backend = await startTestBackend({clock: createManualClock()});
  await seedEvents(backend);
  const supervisor = await createUserClient(backend, SUPERVISOR);
  return {
    ...backend,
    supervisor,
    addPass: (code, fields = {}) =>
      supervisor.put(`/reference/passes/${randomUUID()}`, {
        code,
        eventId: WINTER_CONCERT_ID,
        ...fields,
      }),
    getPass: code =>
      backend.database.selectFrom('passes').selectAll().where('code', '=', code).executeTakeFirst(),
    listConflicts: async () =>
      (await supervisor.get(`/events/${WINTER_CONCERT_ID}/conflicts`)).data.conflicts,
    getSummary: async () => (await supervisor.get(`/events/${WINTER_CONCERT_ID}/summary`)).data,
  };
}

/** An attendant's synced phone at the Winter Concert. */
export async function createGate(backend, options = {}) {
  const services = await createTestServices({backend, officer: ATTENDANT, ...options});
  const {device, entryService, sessionStore, syncService} = services;
  return {
    ...services,
    deviceId: sessionStore.requireSession().deviceId,
    scanCode: async (text, source = 'camera') =>
      (await entryService.scanPass({eventId: WINTER_CONCERT_ID, text, source})).verdict,
    getCounts: () => entryService.getDayCounts(WINTER_CONCERT_ID),
    goOffline: () => device.network.networkType.setValue('offline'),
    async reconnectAndSync() {
      device.network.setInterceptor(null);
      device.network.networkType.setValue('wifi');
      await syncService.syncNow();
    },
  };
}
