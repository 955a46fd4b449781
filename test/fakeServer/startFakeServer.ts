import {randomInt, randomUUID} from 'node:crypto';
import {codeVerificationSchema} from '@curbmark/domain/auth';
import {chalkMarkSchema} from '@curbmark/domain/chalk';
import {plateReadSchema} from '@curbmark/domain/plateRead';
import {reportSchema} from '@curbmark/domain/report';
import {shiftSchema} from '@curbmark/domain/shift';
import {ticketSchema} from '@curbmark/domain/ticket';
import {addDuration, DAY_MS} from '@curbmark/domain/time';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import {ZodError} from 'zod';
import {SCRATCH_START_TIME} from '../../dev/backend/startBackend';
import {TEST_LOGINS} from '../../dev/seed/testLogins';
import {createAdjustableClock} from '../../dev/standIns/clock';
import {addCleanup} from '../support/cleanup';
import {registerEntryRoutes} from './entryRoutes';
import {registerFaults} from './faults';
import {registerReferenceRoutes} from './referenceRoutes';

const DEVICE_ID = 'FAKE';

/** Returns the fields of `stored` that a repeated upload changes. */
function getTicketChanges(stored, upload) {
  const isLateVoid = stored.status === 'issued' && upload.status === 'voided';
  return {
    printCount: Math.max(stored.printCount, upload.printCount),
    reviewFlags: isLateVoid ? ['voidRequested'] : stored.reviewFlags,
  };
}

const UPLOAD_ROUTES = {
  '/tickets': [ticketSchema, getTicketChanges],
  '/plate-reads': [plateReadSchema, () => ({})],
  '/shifts': [shiftSchema, (stored, upload) => ({endedAt: stored.endedAt ?? upload.endedAt})],
  '/chalks': [
    chalkMarkSchema,
    (stored, upload) => ({clearedAt: stored.clearedAt ?? upload.clearedAt}),
  ],
  '/reports': [
    reportSchema,
    (stored, upload) => ({releasedAt: stored.releasedAt ?? upload.releasedAt}),
  ],
};

function registerAuthRoutes(server, {clock, signInCodes}) {
  const officersByHeader = new Map();

  server.addHook('preHandler', async (request, reply) => {
    request.officer = officersByHeader.get(request.headers.authorization);
    if (!request.officer && !request.url.startsWith('/auth/code/')) {
      return reply.status(401).send({code: 'unauthorized', message: 'Unknown token'});
    }
  });

  server.post('/auth/code/request', (request, reply) => {
    signInCodes.set(request.body.email, String(randomInt(100_000, 1_000_000)));
    reply.status(204).send();
  });

  server.post('/auth/code/verify', async (request, reply) => {
    const {email, code} = codeVerificationSchema.parse(request.body);
    if (signInCodes.get(email) !== code) {
      return reply.status(401).send({code: 'invalidCode', message: 'Wrong code'});
    }
    signInCodes.delete(email);
    const token = randomUUID();
    const officer = TEST_LOGINS.find(login => login.email === email);
    officersByHeader.set(`Bearer ${token}`, officer);
    return {
      token,
      officer,
      deviceId: DEVICE_ID,
      expiresAt: addDuration(clock.getCurrentTime(), 30 * DAY_MS),
    };
  });
}

function registerUploadRoutes(server, {clock, records}) {
  server.register(multipart, {attachFieldsToBody: 'keyValues'});
  server.post('/photos', ({body: {id, file}}) => {
    records.set(id, records.get(id) ?? file);
    return {id};
  });

  for (const [url, [schema, getChanges]] of Object.entries(UPLOAD_ROUTES)) {
    server.post(url, request => {
      const upload = schema.parse(request.body);
      const stored = records.get(upload.id) ?? {
        ...upload,
        ...(url === '/tickets' && {reviewFlags: [], upheldAt: null, balance: upload.fineAmount}),
        deviceId: DEVICE_ID,
        uploadedById: request.officer.id,
        receivedAt: clock.getCurrentTime(),
      };
      records.set(upload.id, {...stored, ...getChanges(stored, upload)});
      return records.get(upload.id);
    });
  }
}

/** An in-memory API with the seed's operator. It can delay, drop and refuse requests. */
export async function startFakeServer() {
  const server = Fastify({forceCloseConnections: true});
  const state = {
    clock: createAdjustableClock(SCRATCH_START_TIME),
    records: new Map(),
    signInCodes: new Map(),
  };

  server.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof ZodError)) {
      throw error;
    }
    reply
      .status(422)
      .send({code: 'invalid', message: `${error.issues[0].path.join('.')}: invalid`});
  });
  const faults = registerFaults(server);
  registerAuthRoutes(server, state);
  registerUploadRoutes(server, state);
  registerEntryRoutes(server, registerReferenceRoutes(server, state));

  addCleanup(() => server.close());
  return {...state, ...faults, apiUrl: await server.listen({host: '127.0.0.1', port: 0})};
}
