import {randomUUID} from 'node:crypto';
import {IMPORT_RESOURCES} from '@curbmark/domain/imports';
import {REFERENCE_RESOURCE_NAMES} from '@curbmark/domain/reference';
import {createApiKeyClient, createHttpClient, createUserClient} from '../../dev/backend/clients';
import {ATTENDANT, OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {startTestBackend} from '../support/testBackend';

const CLIENT_FACTORIES = {
  '-': backend => createHttpClient(backend),
  A: backend => createUserClient(backend, ATTENDANT),
  O: backend => createUserClient(backend, OFFICER),
  S: backend => createUserClient(backend, SUPERVISOR),
  F: backend => createApiKeyClient(backend, 'feed'),
  B: backend => createApiKeyClient(backend, 'backOffice'),
};

const PUBLIC = '-AOSFB';

/** The callers that each route admits, as keys of CLIENT_FACTORIES. */
const EXPECTED_ACCESS = {
  'GET /health': PUBLIC,
  'POST /auth/code/request': PUBLIC,
  'POST /auth/code/verify': PUBLIC,
  'POST /auth/sign-out': 'AOS',
  'POST /auth/passkey/register/options': 'AOS',
  'POST /auth/passkey/register': 'AOS',
  'POST /auth/passkey/assert/options': PUBLIC,
  'POST /auth/passkey/assert': PUBLIC,
  'GET /auth/passkeys': 'AOS',
  'DELETE /auth/passkeys/{id}': 'AOS',
  'GET /.well-known/assetlinks.json': PUBLIC,
  'GET /devices': 'S',
  'POST /devices/{id}/sign-out': 'S',
  'GET /officers': 'S',
  'PUT /officers/{id}': 'S',
  'GET /settings': 'S',
  'PATCH /settings': 'S',
  'GET /api-keys': 'S',
  'POST /api-keys': 'S',
  'PATCH /api-keys/{id}': 'S',
  'POST /api-keys/{id}/rotate': 'S',
  'DELETE /api-keys/{id}': 'S',
  'POST /reference/zones/{id}/feed-codes': 'SB',
  'GET /reference': 'AOS',
  ...Object.fromEntries(
    REFERENCE_RESOURCE_NAMES.flatMap(resource => [
      [`GET /reference/${resource}`, 'SB'],
      [`PUT /reference/${resource}/{id}`, 'SB'],
      [`DELETE /reference/${resource}/{id}`, 'SB'],
    ]),
  ),
  'POST /passes/use': 'AOS',
  'GET /passes/{id}': 'SB',
  'POST /passes/{id}/undo-admission': 'S',
  'POST /events/{id}/passes': 'SB',
  'GET /events/{id}/summary': 'SB',
  'GET /events/{id}/conflicts': 'SB',
  'POST /plate-reads': 'OS',
  'POST /photos': 'OS',
  'GET /photos/{id}': 'OSB',
  'POST /chalks': 'OS',
  'GET /plate-status': 'OS',
  'POST /feeds/sessions': 'F',
  'POST /feeds/apds/sessions': 'F',
  'PUT /feeds/apds/sessions/{id}': 'F',
  'DELETE /feeds/apds/sessions/{id}': 'F',
  ...Object.fromEntries(IMPORT_RESOURCES.map(resource => [`POST /imports/${resource}`, 'SB'])),
  'POST /reports': 'OS',
  'POST /shifts': 'OS',
  'POST /tickets': 'OS',
  'GET /tickets/{id}': 'OSB',
  'POST /tickets/{id}/void': 'SB',
  'POST /tickets/{id}/void-request': 'O',
  'GET /tickets': 'OSB',
  'GET /tickets/summary': 'SB',
  'GET /tickets/{id}/review': 'SB',
  'POST /tickets/{id}/uphold': 'SB',
  'POST /tickets/{id}/payments': 'SB',
  'POST /tickets/{id}/payments/{paymentId}/reverse': 'SB',
  'GET /reports': 'SB',
  'GET /back-office/changes': 'SB',
  'GET /exports/tickets.csv': 'SB',
  'GET /exports/passes.csv': 'SB',
};

it('lists every route of the server', async () => {
  const backend = await startTestBackend();

  const {data: openApi} = await createHttpClient(backend).get('/docs/json');

  const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(EXPECTED_ACCESS).sort());
});

it.each(Object.keys(CLIENT_FACTORIES))('admits caller %s to its routes only', async caller => {
  const backend = await startTestBackend();
  const refusalStatus = caller === '-' ? 401 : 403;

  for (const [route, admittedCallers] of Object.entries(EXPECTED_ACCESS)) {
    const [method, path] = route.split(' ');
    // A new client per route, because sign-out revokes the token.
    const client = await CLIENT_FACTORIES[caller](backend);
    const {status} = await client.request({method, url: path.replace(/{\w+}/g, randomUUID())});

    expect({route, result: [401, 403].includes(status) ? status : 'admitted'}).toEqual({
      route,
      result: admittedCallers.includes(caller) ? 'admitted' : refusalStatus,
    });
  }
});
