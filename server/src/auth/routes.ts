import {
  CODE_LIFETIME_MIN,
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from '@curbmark/domain/auth';
import {ROLES} from '@curbmark/domain/officer';
import type {Server, ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {findActiveOfficerByEmail} from '../officers/queries';
import {getUser} from './accessControl';
import {createAuthSession, deleteAuthSession} from './authSessions';
import {consumeSignInCode, createSignInCode} from './signInCodes';

export function registerAuthRoutes(
  server: Server,
  {database, mailer, clock}: ServerDependencies,
): void {
  server.route({
    method: 'POST',
    url: '/auth/code/request',
    config: {access: 'public'},
    schema: {summary: 'Mail a one-time sign-in code', body: codeRequestSchema},
    handler: async (request, reply) => {
      const {email} = request.body;
      const code = await createSignInCode(database, email, clock.getCurrentTime());
      if (await findActiveOfficerByEmail(database, email)) {
        // Not awaited: the delay or failure of delivery would reveal that the address has an account.
        mailer
          .sendMail({
            to: email,
            subject: 'Your Curbmark sign-in code',
            text: `Your Curbmark sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MIN} minutes.\nIf you did not ask for it, ignore this message.\n`,
          })
          .catch(error => request.log.error({err: error}, 'SMTP delivery failed'));
      }
      return reply.status(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/auth/code/verify',
    config: {access: 'public'},
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      body: codeVerificationSchema,
      response: {200: signInResultSchema},
    },
    handler: async ({body}) => {
      const now = clock.getCurrentTime();
      const isCodeValid = await consumeSignInCode(database, body, now);
      const officer = await findActiveOfficerByEmail(database, body.email);
      if (!isCodeValid || !officer) {
        throw new HttpError(401, 'invalidCode', 'The code is wrong, expired, used or locked');
      }
      return createAuthSession(database, {officer, device: body.device}, now);
    },
  });

  server.route({
    method: 'POST',
    url: '/auth/sign-out',
    config: {access: ROLES},
    schema: {summary: 'Revoke the session token'},
    handler: async (request, reply) => {
      await deleteAuthSession(database, getUser(request).tokenHash);
      return reply.status(204).send();
    },
  });
}
