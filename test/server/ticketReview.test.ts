import {randomUUID} from 'node:crypto';
import {REVIEW_QUEUE_SEARCH} from '@curbmark/domain/ticketSearch';
import {MINUTE_MS} from '@curbmark/domain/time';
import {createApiKeyClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildPayment, startBackOffice} from '../support/backOffice';
import {buildTicketDraft} from '../support/builders';
import {createTestServices} from '../support/testServices';

async function startWithVoidRequest() {
  const backOffice = await startBackOffice();
  const {id} = await backOffice.uploadTicket();
  const ticketUrl = `/tickets/${id}`;
  const voidRequest = {id: randomUUID(), reason: 'Wrong plate'};
  await backOffice.officer.post(`${ticketUrl}/void-request`, voidRequest);
  return {...backOffice, ticketUrl, voidRequest};
}

describe('the review queue', () => {
  it('holds flagged tickets only', async () => {
    const {uploadTicket, searchPlates} = await startWithVoidRequest();
    await uploadTicket({plate: 'XYZ789'});

    expect(await searchPlates(REVIEW_QUEUE_SEARCH)).toEqual(['ABC123']);
  });

  it('can be narrowed to one flag', async () => {
    const {uploadTicket, searchPlates} = await startWithVoidRequest();
    await uploadTicket({plate: 'XYZ789', number: 'K7Q2-1'});

    expect(await searchPlates({flag: 'duplicateNumber'})).toEqual(['XYZ789']);
  });

  it.each(['void', 'uphold'])('loses a ticket after %s', async decision => {
    const {supervisor, ticketUrl, searchPlates} = await startWithVoidRequest();

    await supervisor.post(`${ticketUrl}/${decision}`, {reason: 'Checked the photo'});

    expect(await searchPlates(REVIEW_QUEUE_SEARCH)).toEqual([]);
  });

  it('does not regain an upheld ticket when its void request is repeated', async () => {
    const {officer, supervisor, ticketUrl, voidRequest, searchPlates} =
      await startWithVoidRequest();
    await supervisor.post(`${ticketUrl}/uphold`, {});

    await officer.post(`${ticketUrl}/void-request`, voidRequest);

    expect(await searchPlates(REVIEW_QUEUE_SEARCH)).toEqual([]);
  });
});

describe('uphold', () => {
  it('clears the flags and lets the ticket stand', async () => {
    const {supervisor, ticketUrl} = await startWithVoidRequest();

    const {data} = await supervisor.post(`${ticketUrl}/uphold`, {});

    expect(data).toMatchObject({
      status: 'issued',
      reviewFlags: [],
      upheldAt: expect.stringMatching(/^2027-01-08/),
    });
  });

  it('is recorded once when repeated', async () => {
    const {supervisor, ticketUrl} = await startWithVoidRequest();

    await supervisor.post(`${ticketUrl}/uphold`, {});
    await supervisor.post(`${ticketUrl}/uphold`, {});

    const {data} = await supervisor.get(`${ticketUrl}/review`);
    expect(data.history.filter(({action}) => action === 'upheld')).toHaveLength(1);
  });

  it('is refused when the ticket has a flag that the supervisor has not seen', async () => {
    const {supervisor, ticketUrl} = await startWithVoidRequest();

    const {status, data} = await supervisor.post(`${ticketUrl}/uphold`, {
      reviewedFlags: ['duplicateNumber'],
    });

    expect([status, data.code]).toEqual([409, 'flagsChanged']);
  });

  it('is refused for a voided ticket', async () => {
    const {supervisor, ticketUrl} = await startWithVoidRequest();
    await supervisor.post(`${ticketUrl}/void`, {reason: 'Wrong plate'});

    const {status, data} = await supervisor.post(`${ticketUrl}/uphold`, {});

    expect([status, data.code]).toEqual([409, 'ticketVoided']);
  });

  it("reaches the officer's device", async () => {
    const {backend, supervisor} = await startBackOffice();
    const {ticketService, syncService} = await createTestServices({backend});
    const {id} = await ticketService.issueTicket(buildTicketDraft());
    await syncService.syncNow();
    await ticketService.voidTicket(id, 'Wrong plate');
    await syncService.syncNow();

    const {data: upheldTicket} = await supervisor.post(`/tickets/${id}/uphold`, {});
    await syncService.syncNow();

    expect(await ticketService.getTicket(id)).toMatchObject({
      isVoidRequested: false,
      upheldAt: upheldTicket.upheldAt,
    });
  });
});

describe("a ticket's review", () => {
  it('tells who did what, in order', async () => {
    const {backend, supervisor, ticketUrl} = await startWithVoidRequest();
    const backOfficeKey = await createApiKeyClient(backend, 'backOffice');
    const payment = buildPayment();
    for (const sendRequest of [
      () => supervisor.post(`${ticketUrl}/uphold`, {reason: 'The plate is right'}),
      () => backOfficeKey.post(`${ticketUrl}/payments`, payment),
      () => supervisor.post(`${ticketUrl}/void`, {reason: 'Appeal granted'}),
      () => supervisor.post(`${ticketUrl}/payments/${payment.id}/reverse`, {reason: 'Refunded'}),
    ]) {
      backend.clock.advanceTime(MINUTE_MS);
      await sendRequest();
    }

    const {data} = await supervisor.get(`${ticketUrl}/review`);

    expect(data.history).toMatchObject([
      {action: 'voidRequested', actorName: OFFICER.name, reason: 'Wrong plate'},
      {action: 'upheld', actorName: SUPERVISOR.name, clearedFlags: ['voidRequested']},
      {action: 'paymentRecorded', actorName: 'Development backOffice key', amount: '35.00'},
      {action: 'voided', actorName: SUPERVISOR.name, reason: 'Appeal granted'},
      {action: 'paymentReversed', actorName: SUPERVISOR.name, amount: '-35.00'},
    ]);
  });

  it('lists only the sessions that were active when the ticket was issued', async () => {
    const {backend, supervisor, uploadTicket} = await startBackOffice();
    const {id} = await uploadTicket({issuedAt: '2027-01-08T21:30:00Z'});
    const feed = await createApiKeyClient(backend, 'feed');
    const session = {
      plate: 'ABC123',
      state: 'CA',
      zoneCode: '4101',
      startAt: '2027-01-08T20:00:00Z',
      updatedAt: '2027-01-08T20:00:00Z',
    };
    await feed.post('/feeds/sessions', {
      sessions: [
        {...session, externalId: '1', source: 'payStation', endAt: '2027-01-08T21:00:00Z'},
        {...session, externalId: '2', source: 'payByCell', endAt: '2027-01-08T22:00:00Z'},
      ],
    });

    const {data} = await supervisor.get(`/tickets/${id}/review`);

    expect(data.coveringSessions).toMatchObject([{source: 'payByCell'}]);
  });

  it('lists the other tickets with the same number', async () => {
    const {supervisor, uploadTicket} = await startBackOffice();
    const original = await uploadTicket();
    const duplicate = await uploadTicket({number: original.number});

    const {data} = await supervisor.get(`/tickets/${duplicate.id}/review`);

    expect(data.ticketsWithSameNumber).toMatchObject([{id: original.id}]);
  });

  it('names a zone that was deleted before the ticket arrived', async () => {
    const {supervisor, uploadTicket} = await startBackOffice();
    await supervisor.delete(`/reference/zones/${DOWNTOWN.id}`);
    const {id} = await uploadTicket();

    const {data} = await supervisor.get(`/tickets/${id}/review`);

    expect(data.zoneName).toBe('Downtown');
  });
});
