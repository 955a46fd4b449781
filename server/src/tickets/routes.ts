import {randomUUID} from 'node:crypto';
import {idParamsSchema} from '@curbmark/domain/fields';
import {PATROL_ROLES} from '@curbmark/domain/officer';
import {
  storedTicketSchema,
  ticketSchema,
  voidRequestSchema,
  voidSchema,
} from '@curbmark/domain/ticket';
import {getUser} from '../auth/accessControl';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Principal} from '../auth/principals';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Server, ServerDependencies} from '../dependencies';
import {createAttribution} from './attribution';
import {getTicket} from './queries';
import {storeTicket} from './storeTicket';
import {requestVoid, voidTicket, type TicketAction} from './voidTicket';

interface TicketActionRequest {
  params: {id: string};
  body: {id?: string; reason: string};
  principal: Principal;
}

function createTicketAction(request: TicketActionRequest, now: Date): TicketAction {
  const {id = randomUUID(), reason} = request.body;
  return {id, reason, ...createAttribution(request, now)};
}

export function registerTicketRoutes(server: Server, dependencies: ServerDependencies): void {
  const {database, clock} = dependencies;
  const response = {200: storedTicketSchema};

  server.route({
    method: 'POST',
    url: '/tickets',
    config: {access: PATROL_ROLES},
    schema: {summary: 'Upload a ticket', body: ticketSchema, response},
    handler: async request => {
      const metadata = await authorizeUpload(dependencies, request, request.body.officerId);
      return storeTicket(database, {...request.body, ...metadata}, getUser(request));
    },
  });

  server.route({
    method: 'GET',
    url: '/tickets/:id',
    config: {access: [...PATROL_ROLES, 'backOffice']},
    schema: {summary: 'Get a ticket', params: idParamsSchema, response},
    handler: request => getTicket(database, request.params.id),
  });

  server.route({
    method: 'POST',
    url: '/tickets/:id/void',
    config: {access: ['supervisor', 'backOffice']},
    schema: {summary: 'Void a ticket', params: idParamsSchema, body: voidSchema, response},
    handler: request => {
      const action = createTicketAction(request, clock.getCurrentTime());
      return runReferenceTransaction(database, transaction => voidTicket(transaction, action));
    },
  });

  server.route({
    method: 'POST',
    url: '/tickets/:id/void-request',
    config: {access: ['officer']},
    schema: {
      summary: 'Ask a supervisor to void a ticket',
      params: idParamsSchema,
      body: voidRequestSchema,
      response,
    },
    handler: request => {
      const action = createTicketAction(request, clock.getCurrentTime());
      return runReferenceTransaction(database, transaction => requestVoid(transaction, action));
    },
  });
}
