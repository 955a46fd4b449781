import {randomUUID} from 'node:crypto';
import {buildPayment, startBackOffice} from '../support/backOffice';

/** Starts with one unpaid ticket of 35.00. */
async function startWithTicket() {
  const backOffice = await startBackOffice();
  const {supervisor} = backOffice;
  const ticket = await backOffice.uploadTicket();
  const ticketUrl = `/tickets/${ticket.id}`;
  return {
    ...backOffice,
    ticket,
    ticketUrl,
    postPayment: payment => supervisor.post(`${ticketUrl}/payments`, payment),
    reversePayment: id =>
      supervisor.post(`${ticketUrl}/payments/${id}/reverse`, {reason: 'Check returned'}),
    getReview: async () => (await supervisor.get(`${ticketUrl}/review`)).data,
  };
}

it('gives a ticket that arrives without a due date the one from the settings', async () => {
  const {ticket} = await startWithTicket();

  expect(ticket.dueDate).toBe('2027-01-29');
});

it('subtracts partial payments from the balance exactly', async () => {
  const {postPayment} = await startWithTicket();

  await postPayment(buildPayment({amount: '0.10'}));
  const {data} = await postPayment(buildPayment({amount: '0.20'}));

  expect(data.balance).toBe('34.70');
});

it('counts concurrent repeats of one id once', async () => {
  const {postPayment} = await startWithTicket();
  const payment = buildPayment({amount: '10.00'});

  const responses = await Promise.all(Array(5).fill(payment).map(postPayment));

  expect(responses.map(({data}) => data.balance)).toEqual(Array(5).fill('25.00'));
});

it('counts every one of several concurrent payments', async () => {
  const {postPayment, getReview} = await startWithTicket();

  await Promise.all(Array.from({length: 7}, () => postPayment(buildPayment({amount: '5.00'}))));

  expect((await getReview()).ticket.balance).toBe('0.00');
});

it('refuses a repeated id with another amount', async () => {
  const {postPayment} = await startWithTicket();
  const payment = buildPayment({amount: '10.00'});
  await postPayment(payment);

  const {status, data} = await postPayment({...payment, amount: '20.00'});

  expect([status, data.code]).toEqual([409, 'paymentIdInUse']);
});

it('refuses a repeated id on another ticket', async () => {
  const {supervisor, postPayment, uploadTicket} = await startWithTicket();
  const otherTicket = await uploadTicket();
  const payment = buildPayment();
  await postPayment(payment);

  const {status} = await supervisor.post(`/tickets/${otherTicket.id}/payments`, payment);

  expect(status).toBe(409);
});

it('records an overpayment as a negative balance', async () => {
  const {postPayment} = await startWithTicket();

  const {data} = await postPayment(buildPayment({amount: '50.00'}));

  expect(data.balance).toBe('-15.00');
});

it('owes the payments of a voided ticket back', async () => {
  const {supervisor, ticketUrl, postPayment} = await startWithTicket();
  await postPayment(buildPayment({amount: '20.00'}));

  const {data} = await supervisor.post(`${ticketUrl}/void`, {reason: 'Appeal granted'});

  expect(data.balance).toBe('-20.00');
});

it('refuses an amount that is not a positive decimal string', async () => {
  const {postPayment} = await startWithTicket();

  for (const amount of ['0', '0.00', '-5.00', '1.005', '1000000.00', 'ten', 35]) {
    const {status} = await postPayment(buildPayment({amount}));

    expect({amount, status}).toEqual({amount, status: 422});
  }
});

it('answers 404 for a payment on an unknown ticket', async () => {
  const {supervisor} = await startBackOffice();

  const {status} = await supervisor.post(`/tickets/${randomUUID()}/payments`, buildPayment());

  expect(status).toBe(404);
});

it('lets no SQL statement change a ledger entry', async () => {
  const {backend, postPayment} = await startWithTicket();
  await postPayment(buildPayment());

  const update = backend.database.updateTable('payments').set({amount: '1.00'}).execute();

  await expect(update).rejects.toThrow('append-only');
});

describe('a reversal', () => {
  it('appends the opposite entry and restores the balance', async () => {
    const {postPayment, reversePayment, getReview} = await startWithTicket();
    const payment = buildPayment();
    await postPayment(payment);

    await reversePayment(payment.id);

    expect(await getReview()).toMatchObject({
      ticket: {balance: '35.00'},
      payments: [
        payment,
        {amount: '-35.00', reversedPaymentId: payment.id, note: 'Check returned'},
      ],
    });
  });

  it('counts once when repeated', async () => {
    const {postPayment, reversePayment} = await startWithTicket();
    const payment = buildPayment();
    await postPayment(payment);
    await reversePayment(payment.id);

    const {data} = await reversePayment(payment.id);

    expect(data.balance).toBe('35.00');
  });

  it('is not undone by a repeat of its payment', async () => {
    const {postPayment, reversePayment} = await startWithTicket();
    const payment = buildPayment();
    await postPayment(payment);
    await reversePayment(payment.id);

    const {data} = await postPayment(payment);

    expect(data.balance).toBe('35.00');
  });

  it('cannot be reversed', async () => {
    const {postPayment, reversePayment, getReview} = await startWithTicket();
    const payment = buildPayment();
    await postPayment(payment);
    await reversePayment(payment.id);
    const [, reversal] = (await getReview()).payments;

    expect((await reversePayment(reversal.id)).status).toBe(422);
  });

  it("answers 404 for another ticket's payment", async () => {
    const {supervisor, uploadTicket, reversePayment} = await startWithTicket();
    const otherTicket = await uploadTicket();
    const payment = buildPayment();
    await supervisor.post(`/tickets/${otherTicket.id}/payments`, payment);

    expect((await reversePayment(payment.id)).status).toBe(404);
  });
});
