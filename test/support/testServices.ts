import {createHeadlessStandIns, signInDevice} from '../../dev/backend/headlessDevice';
import {OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {createServices} from '../../src/services/createServices';
import {addCleanup} from './cleanup';
import {startTestBackend} from './testBackend';

/** Starts the app's services on `device`. A second call for the same device is an app restart. */
export async function startServices(device) {
  const services = await createServices(device);
  addCleanup(services.stopServices);
  return services;
}

/**
 * A new phone that is signed in, on a shift in Downtown and fully synced. An attendant, or
 * `syncMode: null`, gets no shift. Pass `backend` to add a phone to an existing server.
 */
export async function createTestServices({officer = OFFICER, syncMode = 'live', ...options} = {}) {
  const backend = options.backend ?? (await startTestBackend());
  const device = await createHeadlessStandIns(backend);
  const services = await startServices(device);
  await signInDevice(backend, services, officer);
  if (syncMode && officer.role !== 'attendant') {
    await services.shiftService.startShift(DOWNTOWN, syncMode);
    await services.syncService.syncNow();
  }
  return {...services, backend, device};
}
