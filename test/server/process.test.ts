import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {sql} from 'kysely';
import {createHttpClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER} from '../../dev/seed/testLogins';
import {createAdjustableClock} from '../../dev/standIns/clock';
import {buildTicket} from '../support/builders';
import {addCleanup} from '../support/cleanup';
import {startTestBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

/** Starts the production entry point on the backend's database. */
function spawnServer({config: {DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL}}, overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, PORT: '0', ...overrides},
  });
  addCleanup(() => child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return {child, exitCode: once(child, 'close').then(([code]) => code), getOutput: () => output};
}

async function countBlockedQueries(database) {
  const {rows} = await sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length;
}

it('exits with the name of a missing variable', async () => {
  const {exitCode, getOutput} = spawnServer(await startTestBackend(), {SMTP_URL: ''});

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('SMTP_URL is not set');
});

it('finishes a request in flight on SIGTERM, then exits', async () => {
  const backend = await startTestBackend({clock: createAdjustableClock(new Date())});
  const {token} = await createUserClient(backend, OFFICER);
  const {child, exitCode, getOutput} = spawnServer(backend);
  const apiUrl = await waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(getOutput())[0], 50_000);
  const lockHolder = await backend.database.startTransaction().execute();
  await sql`select acquire_reference_lock()`.execute(lockHolder);
  const upload = createHttpClient({apiUrl}, token).post('/tickets', buildTicket());
  await waitUntil(async () =>
    expect(await countBlockedQueries(backend.database)).toBeGreaterThan(0),
  );
  await waitUntil(() => expect(getOutput()).toContain('/tickets'));

  child.kill('SIGTERM');
  await waitUntil(() =>
    expect(createHttpClient({apiUrl}).get('/health')).rejects.toMatchObject({code: 'ECONNREFUSED'}),
  );
  await lockHolder.commit().execute();

  expect((await upload).status).toBe(200);
  expect(await exitCode).toBe(0);
});
