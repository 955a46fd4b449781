import {randomUUID} from 'node:crypto';
import type {Officer} from '@curbmark/domain/officer';
import {calculateDueDate} from '@curbmark/domain/payment';
import type {ViolationCode} from '@curbmark/domain/reference';
import {ticketSchema, type StoredTicket} from '@curbmark/domain/ticket';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import sharp from 'sharp';
import {runReferenceTransaction} from '../../server/src/database/referenceTransaction';
import {storeSessions} from '../../server/src/feeds/storeSessions';
import {recordPayment, reversePayment} from '../../server/src/payments/ledger';
import {storePhoto} from '../../server/src/photos/queries';
import {upholdTicket} from '../../server/src/review/upholdTicket';
import type {TicketAttribution} from '../../server/src/tickets/attribution';
import {requestVoid, voidTicket} from '../../server/src/tickets/voidTicket';
import type {Backend} from '../backend/startBackend';
import {PAY_BY_CELL_FEED} from '../feeds/sampleFeeds';
import {drawStreetScene} from '../standIns/streetScenes';
import {getPastInstant} from './seedTimes';
import {OFFICER, SUPERVISOR} from './testLogins';
import {DOWNTOWN, EXPIRED_METER, OVER_TIME_LIMIT, SETTINGS} from './town';

const UPLOADER = {deviceId: 'K7Q2', uploadedById: OFFICER.id};

function insertTicket(
  {database}: Backend,
  violation: ViolationCode,
  values: Partial<StoredTicket> & {issuedAt: string},
): Promise<StoredTicket> {
  const ticket = ticketSchema.parse({
    id: randomUUID(),
    state: 'CA',
    violationCodeId: violation.id,
    violationCode: violation.code,
    violationDescription: violation.description,
    fineAmount: violation.fineAmount,
    dueDate: calculateDueDate(values.issuedAt, SETTINGS),
    zoneId: DOWNTOWN.id,
    locationText: '142 Main St',
    officerId: OFFICER.id,
    shiftId: randomUUID(),
    status: 'issued',
    printCount: 1,
    ...values,
  });
  return database
    .insertInto('tickets')
    .values({...values, ...ticket, ...UPLOADER, receivedAt: ticket.issuedAt})
    .returningAll()
    .executeTakeFirstOrThrow();
}

function attributeAction(
  ticket: StoredTicket,
  actor: Officer,
  delayMin: number,
): TicketAttribution {
  return {
    ticketId: ticket.id,
    actorId: actor.id,
    actorName: actor.name,
    createdAt: addDuration(ticket.issuedAt, delayMin * MINUTE_MS),
  };
}

async function addVoidRequest(
  {database}: Backend,
  ticket: StoredTicket,
  reason: string,
): Promise<void> {
  const action = {...attributeAction(ticket, OFFICER, 6), id: randomUUID(), reason};
  await runReferenceTransaction(database, transaction => requestVoid(transaction, action));
}

async function insertPhoto(
  {database}: Backend,
  sceneIndex: number,
  receivedAt: string,
): Promise<string> {
  const id = randomUUID();
  const content = await sharp(Buffer.from(drawStreetScene(sceneIndex)))
    .jpeg()
    .toBuffer();
  await storePhoto(database, {...UPLOADER, id, content, contentType: 'image/jpeg', receivedAt});
  return id;
}

async function seedOpenVoidRequest(backend: Backend): Promise<void> {
  const issuedAt = getPastInstant(backend.clock.getCurrentTime(), 1, 15.7);
  const stems = {frontPos: 3, rearPos: 9};
  const ticket = await insertTicket(backend, OVER_TIME_LIMIT, {
    number: 'K7Q2-305',
    plate: '5GKD417',
    make: 'Subaru',
    colour: 'Silver',
    issuedAt,
    photoIds: [await insertPhoto(backend, 1, issuedAt)],
    chalkEvidence: {
      mark: {...stems, observedAt: addDuration(issuedAt, -74 * MINUTE_MS)},
      recheck: {...stems, observedAt: addDuration(issuedAt, -MINUTE_MS)},
    },
  });
  await addVoidRequest(backend, ticket, 'The car had broken down and was waiting for a tow.');
}

/** The session reaches the server after the ticket, which flags the ticket. */
async function seedLateSession(backend: Backend): Promise<void> {
  const issuedAt = getPastInstant(backend.clock.getCurrentTime(), 1, 11.2);
  const {plate, state} = await insertTicket(backend, EXPIRED_METER, {
    number: 'K7Q2-304',
    plate: '8RNB552',
    make: 'Honda',
    colour: 'Silver',
    issuedAt,
    photoIds: [await insertPhoto(backend, 1, issuedAt), await insertPhoto(backend, 2, issuedAt)],
    plateCheck: {
      verdict: 'unpaid',
      checkedAt: issuedAt,
      cachedAt: null,
      sessionSource: null,
      sessionEndAt: null,
    },
  });
  await storeSessions(backend.database, PAY_BY_CELL_FEED.id, [
    {
      externalId: 'late-session',
      revision: 1,
      plate,
      state,
      spaceNumber: null,
      zoneCode: '4101',
      source: 'payByCell',
      startAt: addDuration(issuedAt, -2 * MINUTE_MS),
      endAt: addDuration(issuedAt, 58 * MINUTE_MS),
      cancelled: false,
    },
  ]);
}

async function seedDuplicateNumber(backend: Backend): Promise<void> {
  const values = {number: 'K7Q2-303', plate: '3WPH906', make: 'Ford', colour: 'Red'};
  await insertTicket(backend, EXPIRED_METER, {
    ...values,
    issuedAt: getPastInstant(backend.clock.getCurrentTime(), 2, 9.5),
  });
  await insertTicket(backend, EXPIRED_METER, {
    ...values,
    issuedAt: getPastInstant(backend.clock.getCurrentTime(), 2, 9.6),
    reviewFlags: ['duplicateNumber'],
  });
}

async function seedVoidedTicket(backend: Backend): Promise<void> {
  const issuedAt = getPastInstant(backend.clock.getCurrentTime(), 2, 16.4);
  const ticket = await insertTicket(backend, EXPIRED_METER, {
    number: 'K7Q2-302',
    plate: '9DTM238',
    issuedAt,
  });
  const reason = 'Wrong plate';
  await addVoidRequest(backend, ticket, reason);
  const action = {...attributeAction(ticket, SUPERVISOR, 40), id: randomUUID(), reason};
  await runReferenceTransaction(backend.database, transaction => voidTicket(transaction, action));
}

/** An upheld ticket whose check was returned, and which is now partly paid. */
async function seedDisputedTicket(backend: Backend): Promise<void> {
  const {database} = backend;
  const issuedAt = getPastInstant(backend.clock.getCurrentTime(), 24, 10.3);
  const ticket = await insertTicket(backend, OVER_TIME_LIMIT, {
    number: 'K7Q2-301',
    plate: '7VSC640',
    issuedAt,
  });
  await addVoidRequest(backend, ticket, 'The driver says that the sign was hidden.');
  await upholdTicket(
    database,
    {reason: 'The sign is visible.'},
    attributeAction(ticket, SUPERVISOR, 190),
  );

  const paymentId = randomUUID();
  const check = attributeAction(ticket, SUPERVISOR, 2 * 1440 + 75);
  await recordPayment(
    database,
    {id: paymentId, amount: '45.00', method: 'check', paidAt: check.createdAt, note: 'No. 1042'},
    check,
  );
  await reversePayment(
    database,
    {paymentId, reason: 'Check returned'},
    attributeAction(ticket, SUPERVISOR, 7 * 1440 + 20),
  );
  const cash = attributeAction(ticket, SUPERVISOR, 14 * 1440 + 260);
  await recordPayment(
    database,
    {id: randomUUID(), amount: '20.00', method: 'cash', paidAt: cash.createdAt, note: null},
    cash,
  );
}

/** A ticket for each review flag and each decision. Needs the seeded devices and feeds. */
export async function seedReviewCases(backend: Backend): Promise<void> {
  await seedOpenVoidRequest(backend);
  await seedLateSession(backend);
  await seedDuplicateNumber(backend);
  await seedVoidedTicket(backend);
  await seedDisputedTicket(backend);
}
