import {randomUUID} from 'node:crypto';
import {ticketSchema} from '@curbmark/domain/ticket';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {buildTicket} from './builders';
import {startTestBackend} from './testBackend';

export function buildPayment(overrides = {}) {
  return {
    id: randomUUID(),
    amount: '35.00',
    method: 'cash',
    paidAt: '2027-01-08T21:30:00.000Z',
    ...overrides,
  };
}

/** A backend with an officer's and a supervisor's client. Tickets get the numbers K7Q2-1, K7Q2-2, … */
export async function startBackOffice() {
  const backend = await startTestBackend();
  const officer = await createUserClient(backend, OFFICER);
  const supervisor = await createUserClient(backend, SUPERVISOR);
  let ticketCount = 0;

  function buildNextTicket(overrides) {
    return buildTicket({number: `K7Q2-${++ticketCount}`, ...overrides});
  }

  async function uploadTicket(overrides = {}) {
    const {status, data} = await officer.post('/tickets', buildNextTicket(overrides));
    expect(status).toBe(200);
    return data;
  }

  /** Stores one ticket for each entry of `overridesList`, in one statement. */
  async function insertTickets(overridesList) {
    const tickets = overridesList.map(overrides => ({
      ...ticketSchema.parse(buildNextTicket(overrides)),
      deviceId: officer.deviceId,
      uploadedById: OFFICER.id,
      receivedAt: backend.clock.getCurrentTime(),
    }));
    await backend.database.insertInto('tickets').values(tickets).execute();
    return tickets;
  }

  async function searchPlates(params) {
    const {data} = await supervisor.get('/tickets', {params});
    return data.tickets.map(ticket => ticket.plate);
  }

  return {backend, officer, supervisor, uploadTicket, insertTickets, searchPlates};
}
