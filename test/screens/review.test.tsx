import {screen} from '@testing-library/react-native';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {buildPayment, startBackOffice} from '../support/backOffice';
import {buildReport} from '../support/evidence';
import {renderAdmin} from '../support/renderAdmin';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton, pressHardwareBack} from '../support/screenActions';
import {createFeed} from '../support/sessions';
import {waitUntil} from '../support/waitUntil';

let backOffice;

beforeEach(async () => {
  backOffice = await startBackOffice();
});

function openReview() {
  return renderAdmin('Review', {backend: backOffice.backend});
}

async function openTicket() {
  await openReview();
  await pressButton(/All tickets/);
  await pressButton(/ABC123/);
}

async function getTicket({id}) {
  return (await backOffice.supervisor.get(`/tickets/${id}`)).data;
}

describe('a void request', () => {
  let ticket;

  beforeEach(async () => {
    ticket = await backOffice.uploadTicket();
    await backOffice.officer.post(`/tickets/${ticket.id}/void-request`, {reason: 'Broken down'});
    await openReview();
    await pressButton(/ABC123/);
  });

  it("shows the officer's reason", async () => {
    expect(await screen.findByText(/: Broken down$/)).toBeOnTheScreen();
  });

  it("voids the ticket with the supervisor's reason", async () => {
    await pressButton('Void');
    await fillField('Reason', 'Tow receipt seen');
    await pressButton('Void ticket');

    await screen.findByText('This ticket is void');
    expect(await getTicket(ticket)).toMatchObject({
      status: 'voided',
      voidReason: 'Tow receipt seen',
    });
  });

  it('asks before the Back button discards a typed reason', async () => {
    await pressButton('Void');
    await fillField('Reason', 'Tow receipt seen');

    pressHardwareBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves the queue when the ticket is upheld', async () => {
    await pressButton('Uphold');
    await pressButton('Uphold ticket');
    await screen.findByText('Ticket upheld');
    await pressButton('Back');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

it('counts the waiting tickets on the Review tile', async () => {
  const ticket = await backOffice.uploadTicket();
  await backOffice.officer.post(`/tickets/${ticket.id}/void-request`, {reason: 'Broken down'});
  await renderApp({backend: backOffice.backend, officer: SUPERVISOR, syncMode: null});

  await pressButton(/Open Admin/);

  expect(await screen.findByRole('button', {name: 'Review', value: {text: '1'}})).toBeOnTheScreen();
});

it('shows the session that covered a flagged ticket', async () => {
  await backOffice.uploadTicket();
  await (await createFeed(backOffice.backend)).postSessions({});
  await openReview();

  await pressButton(/Had session/);

  expect(await screen.findByText('12:00 PM to 2:00 PM · Downtown')).toBeOnTheScreen();
});

describe('a payment', () => {
  it('lowers the balance by a partial amount', async () => {
    const ticket = await backOffice.uploadTicket();
    await openTicket();

    await pressButton('Record payment');
    await fillField('Amount', '20');
    await pressButton('Save');

    await screen.findByText('Payment of $20.00');
    expect((await getTicket(ticket)).balance).toBe('15.00');
  });

  it('is refused above the balance', async () => {
    await backOffice.uploadTicket();
    await openTicket();

    await pressButton('Record payment');
    await fillField('Amount', '350');
    await pressButton('Save');

    expect(await screen.findByText('The balance is only $35.00.')).toBeOnTheScreen();
  });

  it('makes the ticket unpaid again when it is reversed', async () => {
    const {id} = await backOffice.uploadTicket();
    await backOffice.supervisor.post(`/tickets/${id}/payments`, buildPayment());
    await openTicket();

    await pressButton('Reverse');
    await pressButton('Check returned');
    await pressButton('Reverse payment');

    expect(await screen.findByText('Unpaid')).toBeOnTheScreen();
  });
});

it('exports only the tickets that match the filters', async () => {
  await backOffice.insertTickets([{plate: 'ISSUED1'}, {plate: 'VOIDED1', status: 'voided'}]);
  const {device} = await openReview();
  await pressButton(/All tickets/);
  await pressButton('Filters');
  await pressButton(/^Voided$/);
  await pressButton('Show tickets');

  await pressButton('Export CSV');

  await waitUntil(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  const csv = await device.shareSheet.sharedFiles[0].text();
  expect(csv.match(/ISSUED1|VOIDED1/g)).toEqual(['VOIDED1']);
});

it('leaves voided tickets out of the summary', async () => {
  await backOffice.insertTickets([{}, {}, {status: 'voided'}]);
  await openReview();

  await pressButton(/Summary/);

  expect(await screen.findByLabelText('P01 Expired meter: 2')).toBeOnTheScreen();
});

it("lists an officer's boot", async () => {
  await backOffice.officer.post('/reports', buildReport());
  await openReview();

  await pressButton(/Boots and tows/);

  expect(await screen.findByText(/^XYZ789/)).toBeOnTheScreen();
});

it('offers to clear a status filter that no report matches', async () => {
  await backOffice.officer.post('/reports', buildReport());
  await openReview();
  await pressButton(/Boots and tows/);
  await pressButton(/^Towed$/);

  await pressButton('Clear filters');

  expect(await screen.findByText(/^XYZ789/)).toBeOnTheScreen();
});
