import {SECOND_OFFICER} from '../../dev/seed/testLogins';
import {RIVERSIDE} from '../../dev/seed/town';
import {buildPayment, startBackOffice} from '../support/backOffice';

it('lists the newest ticket first', async () => {
  const {insertTickets, searchPlates} = await startBackOffice();
  await insertTickets([
    {plate: 'MIDDLE', issuedAt: '2027-01-07T20:00:00Z'},
    {plate: 'NEWEST', issuedAt: '2027-01-08T20:00:00Z'},
    {plate: 'OLDEST', issuedAt: '2027-01-06T20:00:00Z'},
  ]);

  expect(await searchPlates({})).toEqual(['NEWEST', 'MIDDLE', 'OLDEST']);
});

it.each([
  [{plate: 'xyz-789'}],
  [{state: 'NV'}],
  [{number: 'm4tx-12'}],
  [{search: 'xy z'}],
  [{search: 'm4tx-1'}],
  [{officerId: SECOND_OFFICER.id}],
  [{zoneId: RIVERSIDE.id}],
  [{status: 'voided'}],
])('filters by %j', async params => {
  const {insertTickets, searchPlates} = await startBackOffice();
  await insertTickets([
    {plate: 'ABC123'},
    {
      plate: 'XYZ789',
      state: 'NV',
      number: 'M4TX-12',
      officerId: SECOND_OFFICER.id,
      zoneId: RIVERSIDE.id,
      status: 'voided',
    },
  ]);

  expect(await searchPlates(params)).toEqual(['XYZ789']);
});

it('treats an empty parameter as absent', async () => {
  const {uploadTicket, searchPlates} = await startBackOffice();
  await uploadTicket();

  expect(await searchPlates({plate: '', number: '', from: '', to: '', cursor: ''})).toEqual([
    'ABC123',
  ]);
});

it('treats SQL wildcards in the search text as text', async () => {
  const {uploadTicket, searchPlates} = await startBackOffice();
  await uploadTicket();

  expect(await searchPlates({search: '%_'})).toEqual([]);
});

it("reads a date as a whole day in the operator's time zone", async () => {
  const {insertTickets, searchPlates} = await startBackOffice();
  await insertTickets([
    {plate: 'BEFORE', issuedAt: '2027-01-06T23:59:59.999-08:00'},
    {plate: 'FIRST', issuedAt: '2027-01-07T00:00:00-08:00'},
    {plate: 'LAST', issuedAt: '2027-01-07T23:59:59.999-08:00'},
    {plate: 'AFTER', issuedAt: '2027-01-08T00:00:00-08:00'},
  ]);

  expect(await searchPlates({from: '2027-01-07', to: '2027-01-07'})).toEqual(['LAST', 'FIRST']);
});

it.each([
  ['2027-01-08T13:30:00-08:00', '2027-01-08T21:30:00Z'],
  ['1970-01-01', '9999-12-31'],
])('includes a ticket at 21:30 UTC in the range from %s to %s', async (from, to) => {
  const {uploadTicket, searchPlates} = await startBackOffice();
  await uploadTicket({issuedAt: '2027-01-08T21:30:00Z'});

  expect(await searchPlates({from, to})).toEqual(['ABC123']);
});

it.each([
  ['unpaid', 'DUETODAY'],
  ['overdue', 'LATE'],
  ['paid', 'SETTLED'],
])('filters by the payment status %s', async (paymentStatus, expectedPlate) => {
  const {supervisor, insertTickets, searchPlates} = await startBackOffice();
  const [settledTicket] = await insertTickets([
    {plate: 'SETTLED', dueDate: '2027-01-07'},
    {plate: 'DUETODAY', dueDate: '2027-01-08'},
    {plate: 'LATE', dueDate: '2027-01-07'},
    {plate: 'VOIDED', dueDate: '2027-01-07', status: 'voided'},
  ]);
  await supervisor.post(`/tickets/${settledTicket.id}/payments`, buildPayment());

  expect(await searchPlates({paymentStatus})).toEqual([expectedPlate]);
});

it('pages through tickets of the same instant without a gap or a repeat', async () => {
  const {supervisor, insertTickets} = await startBackOffice();
  const tickets = await insertTickets(Array(6).fill({}));

  const pages = [];
  let cursor;
  do {
    const {data} = await supervisor.get('/tickets', {params: {limit: 2, cursor}});
    pages.push(data.tickets.map(({id}) => id));
    cursor = data.cursor;
  } while (cursor);

  expect(pages).toHaveLength(3);
  expect(pages.flat().sort()).toEqual(tickets.map(({id}) => id).sort());
});

it('answers a malformed parameter with 422 and its name', async () => {
  const {supervisor} = await startBackOffice();
  const malformedValues = {
    cursor: 'nonsense',
    from: '2027-02-30',
    to: 'yesterday',
    limit: '1e9',
    officerId: '214',
    search: 'A\0',
    plate: 'A'.repeat(200),
    flag: 'red',
  };

  for (const [name, value] of Object.entries(malformedValues)) {
    const {status, data} = await supervisor.get('/tickets', {params: {[name]: value}});

    expect([status, data.message]).toEqual([422, expect.stringContaining(`${name}: `)]);
  }
});
