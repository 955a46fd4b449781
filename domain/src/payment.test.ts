import {calculateDueDate, getPaymentStatus} from './payment';

it.each([
  ['unpaid on its due date', {dueDate: '2027-01-08'}, 'unpaid'],
  ['overdue on the next day', {}, 'overdue'],
  ['overdue while a cent remains', {balance: '0.01'}, 'overdue'],
  ['paid when nothing remains', {balance: '0.00'}, 'paid'],
  ['paid when overpaid', {balance: '-5.00'}, 'paid'],
  ['without a payment status when voided', {status: 'voided', balance: '0.00'}, null],
])('a ticket is %s', (_description, overrides, expectedStatus) => {
  const ticket = {status: 'issued', balance: '35.00', dueDate: '2027-01-07', ...overrides};

  expect(getPaymentStatus(ticket, '2027-01-08')).toBe(expectedStatus);
});

it("counts the due date from the date of issue in the operator's time zone", () => {
  const settings = {timeZone: 'America/Los_Angeles', paymentDueDays: 21};

  expect(calculateDueDate('2027-01-09T02:00:00Z', settings)).toBe('2027-01-29');
});
