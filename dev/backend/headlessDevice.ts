import type {Officer} from '@curbmark/domain/officer';
import initSqlJs from 'sql.js';
import {createAuthSession} from '../../server/src/auth/authSessions';
import type {Services} from '../../src/services/createServices';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {createSqlJsExecutor} from '../standIns/sqlExecutor';
import type {Backend} from './startBackend';

/** A new phone for `createServices` in Node, with an empty database and the backend's clock. */
export async function createHeadlessStandIns({
  apiUrl,
  clock,
}: Pick<Backend, 'apiUrl' | 'clock'>): Promise<StandIns> {
  const {Database} = await initSqlJs();
  return createStandIns({apiUrl, clock, sql: createSqlJsExecutor(new Database())});
}

/** Signs `officer` in without mail, and waits for the download. */
export async function signInDevice(
  backend: Backend,
  services: Services,
  officer: Officer,
): Promise<void> {
  const device = await services.authService.getDeviceRegistration();
  const session = await createAuthSession(
    backend.database,
    {officer, device},
    backend.clock.getCurrentTime(),
  );
  await services.authService.completeSignIn(session);
  await services.syncService.downloadChanges();
}
