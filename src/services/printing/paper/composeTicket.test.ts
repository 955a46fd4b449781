import {LONGEST_TICKET, USUAL_TICKET} from '../../../../dev/seed/printableTickets';
import {composeTicket} from './composeTicket';
import {createField, createHeading, LABEL_COLUMN_COUNT} from './paperLayout';

function composeUsualTicket({settings = {}, ...overrides} = {}) {
  const {issueContext} = USUAL_TICKET;
  const context = {...issueContext, settings: {...issueContext.settings, ...settings}};
  return composeTicket({...USUAL_TICKET, ...overrides, issueContext: context}, 'en');
}

it('prints the plate and the state in large type', () => {
  expect(composeUsualTicket()).toContainEqual(createHeading('XYZ789 CA', 'large'));
});

it("prints the date and the time in the operator's time zone", () => {
  expect(composeUsualTicket({issuedAt: '2027-01-09T07:59:00.000Z'})).toEqual(
    expect.arrayContaining([
      createField('Date', 'Jan 8, 2027'),
      createField('Time', '11:59\u00a0PM'),
    ]),
  );
});

it('prints the stored due date', () => {
  expect(composeUsualTicket({dueDate: '2027-03-01'})).toContainEqual(
    createHeading('Due by Mar 1, 2027', 'bold'),
  );
});

it('derives a missing due date from paymentDueDays', () => {
  expect(composeUsualTicket({dueDate: null, settings: {paymentDueDays: 30}})).toContainEqual(
    createHeading('Due by Feb 7, 2027', 'bold'),
  );
});

it('prints only the last four characters of the VIN', () => {
  expect(composeUsualTicket({vin: '1HGCM82633A004352'})).toContainEqual(
    createField('VIN ends in', '4352'),
  );
});

it('prints both chalk observations', () => {
  expect(composeUsualTicket({chalkEvidence: LONGEST_TICKET.chalkEvidence})).toEqual(
    expect.arrayContaining([
      createField('Chalked', 'Jan 8, 12:20\u00a0PM'),
      createField('Rechecked', 'Jan 8, 1:29\u00a0PM'),
      createField('Valve stems', 'Front 3, rear 9'),
    ]),
  );
});

it('does not mark the first copy as a reprint', () => {
  expect(JSON.stringify(composeUsualTicket({printCount: 0}))).not.toContain('REPRINT');
});

it('marks a later copy as a reprint', () => {
  expect(composeUsualTicket({printCount: 1})).toContainEqual(createHeading('REPRINT', 'large'));
});

it('starts a voided ticket with VOID', () => {
  expect(composeUsualTicket({status: 'voided'})[0]).toEqual(createHeading('VOID', 'banner'));
});

it('fills the placeholders of the payment URL with URL-encoded values', () => {
  const settings = {paymentUrlTemplate: 'https://example.org/?n={number}&v={state}-{plate}'};

  expect(composeUsualTicket({number: 'A&B 1', settings})).toContainEqual({
    kind: 'qrCode',
    value: 'https://example.org/?n=A%26B%201&v=CA-XYZ789',
  });
});

it.each([null, ''])('encodes the ticket number when the payment URL is %p', paymentUrlTemplate => {
  expect(composeUsualTicket({settings: {paymentUrlTemplate}})).toContainEqual({
    kind: 'qrCode',
    value: 'K7Q2-148',
  });
});

it('prints the currency code when the printer lacks its symbol', () => {
  expect(composeUsualTicket({settings: {currency: 'PHP'}})).toContainEqual(
    createHeading('FINE 35.00 PHP', 'large'),
  );
});

it.each(['en', 'es'])('has field labels in %s that fit the label column', language => {
  const fields = composeTicket(LONGEST_TICKET, language).filter(block => block.kind === 'field');

  expect(fields.filter(({label}) => label.length >= LABEL_COLUMN_COUNT)).toEqual([]);
});
