import {createHttpClient, createUserClient} from '../../dev/backend/clients';
import {startMailCatcher} from '../../dev/backend/mailCatcher';
import {startBackend} from '../../dev/backend/startBackend';
import {OFFICER} from '../../dev/seed/testLogins';
import {openChangeSocket} from '../../src/api/changeSocket';
import {buildTicket} from '../support/builders';
import {addCleanup} from '../support/cleanup';
import {startTcpProxy} from '../support/tcpProxy';
import {startTestBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

describe('when PostgreSQL goes down', () => {
  let proxy;
  let backend;
  let officer;

  beforeEach(async () => {
    proxy = await startTcpProxy((await startTestBackend()).config.DATABASE_URL);
    backend = await startBackend(proxy.url);
    addCleanup(backend.stopBackend);
    officer = await createUserClient(backend, OFFICER);
  });

  it('reports it at /health', async () => {
    proxy.stopProxy();

    expect((await officer.get('/health')).status).toBe(503);
  });

  it('answers an upload with a status that the phone retries', async () => {
    proxy.stopProxy();

    expect((await officer.post('/tickets', buildTicket())).status).toBeGreaterThanOrEqual(500);
  });

  it('stores uploads again after the restart', async () => {
    proxy.stopProxy();
    await officer.get('/health');

    await proxy.restartProxy();

    expect((await officer.post('/tickets', buildTicket())).status).toBe(200);
  });

  it('tells connected phones to download after the restart', async () => {
    const onChange = jest.fn();
    const socket = openChangeSocket({
      apiUrl: backend.apiUrl,
      token: officer.token,
      onChange,
      onConnectionChange: () => {},
    });
    addCleanup(socket.closeSocket);
    await waitUntil(() => expect(onChange).toHaveBeenCalledTimes(1));

    proxy.stopProxy();
    await proxy.restartProxy();

    await waitUntil(() => expect(onChange).toHaveBeenCalledTimes(2));
  });
});

it('mails a code again after an SMTP outage', async () => {
  const mailCatcher = await startMailCatcher();
  addCleanup(mailCatcher.stopCatcher);
  const proxy = await startTcpProxy(mailCatcher.smtpUrl);
  const logStream = {write: jest.fn()};
  const client = createHttpClient(
    await startTestBackend({environment: {SMTP_URL: proxy.url}, logStream}),
  );
  proxy.stopProxy();
  await client.post('/auth/code/request', {email: OFFICER.email});
  await waitUntil(() =>
    expect(logStream.write).toHaveBeenCalledWith(expect.stringContaining('SMTP delivery failed')),
  );

  await proxy.restartProxy();
  await client.post('/auth/code/request', {email: OFFICER.email});

  await waitUntil(() => expect(mailCatcher.messages).toHaveLength(1));
});
