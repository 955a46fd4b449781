import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {createHttpClient} from '../../dev/backend/clients';
import {OFFICER} from '../../dev/seed/testLogins';
import {buildTicket} from '../support/builders';
import {startTestBackend} from '../support/testBackend';

it('logs no token, sign-in code or plate, even for a failed query', async () => {
  const plate = 'SECRET7';
  const lines = [];
  const backend = await startTestBackend({logStream: {write: line => lines.push(line)}});
  const mail = backend.mailCatcher.waitForMail(OFFICER.email);
  await createHttpClient(backend).post('/auth/code/request', {email: OFFICER.email});
  const code = (await mail).signInCode;
  const device = {installationId: randomUUID(), model: 'Pixel 8', hasBuiltInPrinter: false};
  const {token} = (
    await createHttpClient(backend).post('/auth/code/verify', {email: OFFICER.email, code, device})
  ).data;
  const officer = createHttpClient(backend, token);
  await sql`alter table tickets add check (false)`.execute(backend.database);

  await officer.post('/tickets', buildTicket({plate}));
  await officer.get('/tickets', {params: {plate}});
  await officer.get('/plate-status', {params: {plate}});
  await officer.get(`/unknown/${plate}`);

  const log = lines.join('');
  expect(log).toContain('Request failed');
  expect(log).not.toMatch(new RegExp(`${plate}|${token}|\\b${code}\\b`));
});
