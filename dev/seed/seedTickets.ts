import {formatCents, parseCents} from '@curbmark/domain/money';
import type {Ticket} from '@curbmark/domain/ticket';
import {addDuration, DAY_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createApiKey} from '../../server/src/apiKeys/queries';
import {authenticateToken} from '../../server/src/auth/principals';
import {recordDeviceSignIn} from '../../server/src/devices/queries';
import {recordPayment} from '../../server/src/payments/ledger';
import type {Backend} from '../backend/startBackend';
import {createSampleTickets, getRandomFraction, pickItem, SAMPLE_DEVICES} from './sampleTickets';
import {createSeedId} from './seedIds';
import {SUPERVISOR} from './testLogins';

const PAYING_FRACTION = 0.75;
const PARTIAL_PAYMENT_FRACTION = 0.05;
const MAX_PAYMENT_DELAY_MS = 21 * DAY_MS;

interface Actor {
  id: string;
  name: string;
}

async function seedDevices({database, clock}: Backend): Promise<void> {
  for (const [index, {officer, ...device}] of SAMPLE_DEVICES.entries()) {
    const lastSyncAt = addDuration(clock.getCurrentTime(), -(2 + 17 * index) * MINUTE_MS);
    await database
      .insertInto('devices')
      .values({...device, installationId: createSeedId(72, index), lastSyncAt})
      .execute();
    await recordDeviceSignIn(
      database,
      {deviceId: device.id, officerId: officer.id},
      new Date(lastSyncAt),
    );
  }
}

async function seedManagementSystem({database, clock}: Backend): Promise<Actor> {
  const now = clock.getCurrentTime();
  const name = 'Town finance system';
  const {id, key} = await createApiKey(
    database,
    {name, scope: 'backOffice', staleAfterMin: null},
    new Date(addDuration(now, -60 * DAY_MS)),
  );
  await authenticateToken(database, key, new Date(addDuration(now, -12 * MINUTE_MS)));
  return {id, name};
}

/** Cards are paid online and reach the server through the API; a supervisor enters the rest. */
async function seedPayment(
  {database, clock}: Backend,
  ticket: Ticket,
  managementSystem: Actor,
): Promise<void> {
  const fraction = getRandomFraction(`payment ${ticket.id}`);
  const delayMs = MAX_PAYMENT_DELAY_MS * getRandomFraction(`delay ${ticket.id}`) ** 3;
  const paidAt = addDuration(ticket.issuedAt, 20 * MINUTE_MS + delayMs);
  const isScofflaw = ticket.plate === 'XYZ789';
  if (isScofflaw || fraction > PAYING_FRACTION || paidAt > clock.getCurrentTime().toISOString()) {
    return;
  }
  const method = pickItem(
    ['card', 'card', 'card', 'cash', 'check'] as const,
    `method ${ticket.id}`,
  );
  const actor = method === 'card' ? managementSystem : SUPERVISOR;
  const amount =
    fraction < PARTIAL_PAYMENT_FRACTION
      ? formatCents(parseCents(ticket.fineAmount) / 2)
      : ticket.fineAmount;
  await recordPayment(
    database,
    {id: ticket.id, amount, method, paidAt, note: null},
    {ticketId: ticket.id, actorId: actor.id, actorName: actor.name, createdAt: paidAt},
  );
}

export async function seedTickets(backend: Backend): Promise<void> {
  const tickets = createSampleTickets(backend.clock.getCurrentTime());
  await seedDevices(backend);
  await backend.database.insertInto('tickets').values(tickets).execute();
  const managementSystem = await seedManagementSystem(backend);
  for (const ticket of tickets) {
    await seedPayment(backend, ticket, managementSystem);
  }
}
