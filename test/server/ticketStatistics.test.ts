import {formatCents, sumAmounts} from '@curbmark/domain/money';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {OFFICER, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {EXPIRED_METER} from '../../dev/seed/town';
import {buildPayment, startBackOffice} from '../support/backOffice';

async function getStatistics(supervisor, from = '2027-01-08', to = '2027-01-08') {
  return (await supervisor.get('/tickets/summary', {params: {from, to}})).data;
}

it('totals tickets, fines and payments by day, violation and officer', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  const {id} = await uploadTicket();
  await uploadTicket();
  await supervisor.post(`/tickets/${id}/payments`, buildPayment({amount: '10.00'}));

  const totals = {ticketCount: 2, fineAmount: '70.00', paidAmount: '10.00'};
  expect(await getStatistics(supervisor)).toEqual({
    ...totals,
    byDay: [{...totals, date: '2027-01-08'}],
    byViolation: [{...totals, code: 'P01', description: 'Expired meter'}],
    byOfficer: [{...totals, officerId: OFFICER.id, name: OFFICER.name}],
  });
});

it('leaves out tickets that arrived voided or were voided later', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  await uploadTicket({status: 'voided', voidReason: 'Wrong plate'});
  const {id} = await uploadTicket();
  await supervisor.post(`/tickets/${id}/void`, {reason: 'Wrong plate'});

  expect(await getStatistics(supervisor, '2027-01-01', '2027-01-31')).toMatchObject({
    ticketCount: 0,
    fineAmount: '0.00',
    byViolation: [],
    byOfficer: [],
  });
});

it('counts a reprinted ticket once', async () => {
  const {officer, supervisor, uploadTicket} = await startBackOffice();
  const ticket = await uploadTicket();
  await officer.post('/tickets', {...ticket, printCount: 2});

  expect((await getStatistics(supervisor)).ticketCount).toBe(1);
});

it('lists a day without tickets', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  await uploadTicket();

  const {byDay} = await getStatistics(supervisor, '2027-01-07', '2027-01-09');

  expect(byDay.map(day => day.ticketCount)).toEqual([0, 1, 0]);
});

it('keeps the tickets of a deleted violation code', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  await uploadTicket();
  await supervisor.delete(`/reference/violation-codes/${EXPIRED_METER.id}`);

  const {byViolation} = await getStatistics(supervisor);

  expect(byViolation).toMatchObject([{code: 'P01', description: null, ticketCount: 1}]);
});

// Daylight saving time ends in Los Angeles on 2026-11-01.
it.each([
  ['America/Los_Angeles', '2026-10-31', '2026-11-03'],
  ['America/Los_Angeles', '2026-11-01', '2026-11-01'],
  ['Asia/Kathmandu', '2026-10-31', '2026-11-03'],
  ['UTC', '2026-10-31', '2026-11-03'],
  ['UTC', '2026-11-01', '2026-11-01'],
])('equals the sum of the tickets in %s from %s to %s', async (timeZone, from, to) => {
  const {supervisor, insertTickets} = await startBackOffice();
  const tickets = await insertTickets(
    Array.from({length: 700}, (_, index) => ({
      issuedAt: addDuration('2026-10-30T00:00:00Z', index * 15 * MINUTE_MS - (index % 2)),
      fineAmount: formatCents(1000 + index),
      violationCode: `P0${index % 3}`,
      officerId: (index % 5 ? OFFICER : SECOND_OFFICER).id,
    })),
  );
  await supervisor.patch('/settings', {timeZone});

  const statistics = await getStatistics(supervisor, from, to);

  const dateFormat = new Intl.DateTimeFormat('sv', {timeZone});
  const ticketsInRange = tickets
    .map(ticket => ({
      ...ticket,
      code: ticket.violationCode,
      date: dateFormat.format(new Date(ticket.issuedAt)),
    }))
    .filter(({date}) => from <= date && date <= to);
  const sumFinesBy = (rows, key) =>
    mapValues(groupBy(rows, key), group => sumAmounts(group.map(row => row.fineAmount)));
  expect(sumFinesBy(statistics.byDay, 'date')).toEqual(sumFinesBy(ticketsInRange, 'date'));
  expect(sumFinesBy(statistics.byViolation, 'code')).toEqual(sumFinesBy(ticketsInRange, 'code'));
  expect(sumFinesBy(statistics.byOfficer, 'officerId')).toEqual(
    sumFinesBy(ticketsInRange, 'officerId'),
  );
});

it.each([
  ['1970-01-01', '9999-12-31', 'rangeTooLong'],
  ['2027-01-08', '2027-01-07', 'invalid'],
])('refuses the range from %s to %s', async (from, to, expectedCode) => {
  const {supervisor} = await startBackOffice();

  expect((await getStatistics(supervisor, from, to)).code).toBe(expectedCode);
});
