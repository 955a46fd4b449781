import {signInResultSchema} from '@curbmark/domain/auth';
import {idParamsSchema} from '@curbmark/domain/fields';
import {ROLES} from '@curbmark/domain/officer';
import {
  passkeyAssertionSchema,
  passkeyRegistrationSchema,
  passkeySchema,
} from '@curbmark/domain/passkey';
import {z} from 'zod';
import {getUser} from '../auth/accessControl';
import type {Server, ServerDependencies} from '../dependencies';
import {completeAssertion, startAssertion} from './assertion';
import {deletePasskey, listPasskeys} from './queries';
import {completeRegistration, startRegistration} from './registration';
import {createAssetLinks} from './relyingParty';

export function registerPasskeyRoutes(server: Server, dependencies: ServerDependencies): void {
  const {database, config} = dependencies;

  server.route({
    method: 'POST',
    url: '/auth/passkey/register/options',
    config: {access: ROLES},
    schema: {summary: 'Get WebAuthn creation options'},
    handler: request => startRegistration(dependencies, getUser(request), request.ip),
  });

  server.route({
    method: 'POST',
    url: '/auth/passkey/register',
    config: {access: ROLES},
    schema: {summary: 'Register a passkey', body: passkeyRegistrationSchema},
    handler: async (request, reply) => {
      await completeRegistration(dependencies, getUser(request), request.body);
      return reply.status(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/auth/passkey/assert/options',
    config: {access: 'public'},
    schema: {summary: 'Get WebAuthn request options'},
    handler: request => startAssertion(dependencies, request.ip),
  });

  server.route({
    method: 'POST',
    url: '/auth/passkey/assert',
    config: {access: 'public'},
    schema: {
      summary: 'Exchange a passkey assertion for a session token',
      body: passkeyAssertionSchema,
      response: {200: signInResultSchema},
    },
    handler: request => completeAssertion(dependencies, request.body),
  });

  server.route({
    method: 'GET',
    url: '/auth/passkeys',
    config: {access: ROLES},
    schema: {
      summary: "List the caller's passkeys",
      response: {200: z.object({passkeys: z.array(passkeySchema)})},
    },
    handler: async ({principal}) => ({passkeys: await listPasskeys(database, principal.id)}),
  });

  server.route({
    method: 'DELETE',
    url: '/auth/passkeys/:id',
    config: {access: ROLES},
    schema: {summary: "Remove one of the caller's passkeys", params: idParamsSchema},
    handler: async ({principal, params}, reply) => {
      await deletePasskey(database, principal.id, params.id);
      return reply.status(204).send();
    },
  });

  server.route({
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    config: {access: 'public'},
    schema: {summary: 'Associate the Android app with this host'},
    handler: async () => createAssetLinks(config),
  });
}
