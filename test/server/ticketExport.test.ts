import Papa from 'papaparse';
import {EXPORT_BATCH_SIZE} from '../../server/src/backOffice/exportTickets';
import {buildPayment, startBackOffice} from '../support/backOffice';

async function exportRows(client, params = {}) {
  const {data} = await client.get('/exports/tickets.csv', {params});
  return Papa.parse(data, {header: true, skipEmptyLines: true}).data;
}

it('writes a ticket with its names, amounts and local time', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  const {id} = await uploadTicket();
  await supervisor.post(`/tickets/${id}/payments`, buildPayment({amount: '10.00'}));

  expect(await exportRows(supervisor)).toMatchObject([
    {
      id,
      number: 'K7Q2-1',
      issuedAtLocal: '2027-01-08 13:30:00',
      plate: 'ABC123',
      fineAmount: '35.00',
      paidAmount: '10.00',
      balance: '25.00',
      paymentStatus: 'unpaid',
      zoneName: 'Downtown',
      officerName: 'Dana Ortiz',
    },
  ]);
});

it('starts with a byte order mark and a header, even without tickets', async () => {
  const {supervisor} = await startBackOffice();

  const {data} = await supervisor.get('/exports/tickets.csv', {responseType: 'arraybuffer'});

  expect(data.toString()).toMatch(/^\ufeffnumber,.*,id\r\n$/);
});

it('keeps commas, quotes, line breaks and accents in a note', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  const notes = 'Señal, "no parking"\nsecond line';
  await uploadTicket({notes});

  expect(await exportRows(supervisor)).toMatchObject([{notes}]);
});

it.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  async notes => {
    const {supervisor, uploadTicket} = await startBackOffice();
    await uploadTicket({notes});

    expect(await exportRows(supervisor)).toMatchObject([{notes: `'${notes}`}]);
  },
);

it.each(['007123', '12E345'])('keeps the plate %s as text', async plate => {
  const {supervisor, uploadTicket} = await startBackOffice();
  await uploadTicket({plate});

  expect(await exportRows(supervisor)).toMatchObject([{plate: `'${plate}`}]);
});

it('keeps a negative balance and a longitude as numbers', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  const {id} = await uploadTicket({lat: 37.7793, lng: -122.4193});
  await supervisor.post(`/tickets/${id}/payments`, buildPayment({amount: '40.00'}));

  expect(await exportRows(supervisor)).toMatchObject([{balance: '-5.00', lng: '-122.4193'}]);
});

it('applies the filters of the ticket search', async () => {
  const {supervisor, insertTickets} = await startBackOffice();
  await insertTickets([{plate: 'ABC123'}, {plate: 'XYZ789'}]);

  expect(await exportRows(supervisor, {plate: 'XYZ789'})).toMatchObject([{plate: 'XYZ789'}]);
});

it('writes each ticket once across batches', async () => {
  const {supervisor, insertTickets} = await startBackOffice();
  const tickets = await insertTickets(Array(2 * EXPORT_BATCH_SIZE + 1).fill({}));

  const rows = await exportRows(supervisor);

  expect(rows.map(({id}) => id).sort()).toEqual(tickets.map(({id}) => id).sort());
});
