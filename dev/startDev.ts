import {spawn} from 'node:child_process';
import {runCommand} from '../server/src/runCommand';
import {createControlServer} from './backend/controlServer';
import {ensureDatabase} from './backend/databases';
import {startBackend} from './backend/startBackend';
import {startFeedSimulator} from './feeds/feedSimulator';
import {startPreview} from './preview/startPreview';
import {seedDatabase} from './seed/seedDatabase';
import {rescheduleEvents} from './seed/seedEvents';
import {TEST_LOGINS} from './seed/testLogins';
import {createAdjustableClock} from './standIns/clock';

const API_PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--port',
      METRO_PORT,
      '--host',
      '127.0.0.1',
      '--no-interactive',
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => metro.kill());
  process.once('SIGTERM', () => process.exit());
}

runCommand(async () => {
  const backend = await startBackend(await ensureDatabase('curbmark_dev'), {
    clock: createAdjustableClock(new Date()),
    environment: {PORT: API_PORT, PUBLIC_URL: `http://localhost:${PREVIEW_PORT}/api`},
  });
  if (!(await backend.database.selectFrom('officers').select('id').executeTakeFirst())) {
    await seedDatabase(backend);
  }
  await rescheduleEvents(backend);
  await startFeedSimulator(backend);
  const controlUrl = await createControlServer(backend).listen({host: '127.0.0.1', port: 0});
  const previewUrl = await startPreview({apiUrl: backend.apiUrl, controlUrl, port: PREVIEW_PORT});
  startMetro();

  console.log(`
  Preview        ${previewUrl}
  Second device  ${previewUrl}/?device=2
  API            ${backend.apiUrl} (reference at /docs)
  Mail catcher   ${backend.mailCatcher.smtpUrl} (codes appear in the dev panel)
  Feed simulator posts to ${backend.apiUrl}/feeds/sessions
  Metro          http://127.0.0.1:${METRO_PORT}
  Test logins    ${TEST_LOGINS.map(({email}) => email).join(', ')}
`);
});
