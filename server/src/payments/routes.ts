import {idParamsSchema, idSchema} from '@curbmark/domain/fields';
import {paymentInputSchema} from '@curbmark/domain/payment';
import {storedTicketSchema, voidSchema} from '@curbmark/domain/ticket';
import type {Server, ServerDependencies} from '../dependencies';
import {createAttribution} from '../tickets/attribution';
import {recordPayment, reversePayment} from './ledger';

export function registerPaymentRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'POST',
    url: '/tickets/:id/payments',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Record a payment, and return the ticket with its new balance',
      params: idParamsSchema,
      body: paymentInputSchema,
      response: {200: storedTicketSchema},
    },
    handler: request =>
      recordPayment(database, request.body, createAttribution(request, clock.getCurrentTime())),
  });

  server.route({
    method: 'POST',
    url: '/tickets/:id/payments/:paymentId/reverse',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Reverse a payment, and return the ticket with its new balance',
      params: idParamsSchema.extend({paymentId: idSchema}),
      body: voidSchema,
      response: {200: storedTicketSchema},
    },
    handler: request =>
      reversePayment(
        database,
        {paymentId: request.params.paymentId, reason: request.body.reason},
        createAttribution(request, clock.getCurrentTime()),
      ),
  });
}
