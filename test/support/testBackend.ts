import {startScratchBackend} from '../../dev/backend/startBackend';
import {seedOperator} from '../../dev/seed/seedDatabase';
import {addCleanup} from './cleanup';

/** The real server on a new database. Its clock starts at 1:30 PM operator time on 2027-01-08. */
export async function startEmptyBackend(options = {}) {
  const backend = await startScratchBackend(options);
  addCleanup(backend.stopBackend);
  return backend;
}

/** Like `startEmptyBackend`, with the seed's settings, staff, zones and violation codes. */
export async function startTestBackend(options = {}) {
  const backend = await startEmptyBackend(options);
  await seedOperator(backend);
  return backend;
}
