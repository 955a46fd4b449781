import {randomUUID} from 'node:crypto';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {DOWNTOWN, EXPIRED_METER} from '../../dev/seed/town';
import {DELETION_BATCH_SIZE} from '../../server/src/database/batchDeletion';
import {buildPermit, buildScofflawEntry, buildTicket} from '../support/builders';
import {startTestBackend} from '../support/testBackend';

async function startAdminBackend() {
  const backend = await startTestBackend();
  const client = await createUserClient(backend, SUPERVISOR);
  const insertRecords = (table, records) =>
    backend.database.insertInto(table).values(records).execute();
  return {backend, client, insertRecords};
}

async function listAllPages(client, resource, params) {
  const records = [];
  let cursor;
  do {
    const {data} = await client.get(`/reference/${resource}`, {params: {...params, cursor}});
    records.push(...data.records);
    cursor = data.cursor;
  } while (cursor);
  return records;
}

function buildEvent(day) {
  const startsAt = `2027-02-0${day}T20:00:00.000Z`;
  return {id: randomUUID(), name: `Day ${day}`, startsAt, endsAt: startsAt};
}

describe('search', () => {
  it('returns each record once when equal plates span pages', async () => {
    const {client, insertRecords} = await startAdminBackend();
    const permits = ['BB2', 'AA1', 'BB2', 'BB2', 'CC3', 'BB2'].map(plate => buildPermit({plate}));
    await insertRecords('permits', permits);

    const records = await listAllPages(client, 'permits', {limit: 2});

    expect(records.map(({plate, id}) => plate + id)).toEqual(
      permits.map(({plate, id}) => plate + id).sort(),
    );
  });

  it('lists events from the latest', async () => {
    const {client, insertRecords} = await startAdminBackend();
    await insertRecords('events', [2, 3, 1].map(buildEvent));

    const events = await listAllPages(client, 'events', {limit: 1});

    expect(events.map(({name}) => name)).toEqual(['Day 3', 'Day 2', 'Day 1']);
  });

  it.each([
    ['violation-codes', 'METER', 1],
    ['violation-codes', 'p0', 9],
    ['violation-codes', '%', 0],
    ['zones', 'river', 1],
    ['permits', 'bc-12', 1],
    ['permits', 'resident', 1],
    ['scofflaw-entries', 'xyz 7', 1],
    ['scofflaw-entries', '-', 0],
  ])('counts the %s that match "%s"', async (resource, search, totalCount) => {
    const {client, insertRecords} = await startAdminBackend();
    await insertRecords('permits', [buildPermit(), buildPermit({plate: 'KLM402', type: 'Staff'})]);
    await insertRecords('scofflawEntries', [buildScofflawEntry()]);

    const {data} = await client.get(`/reference/${resource}`, {params: {search, limit: 1}});

    expect(data.totalCount).toBe(totalCount);
  });

  it('filters passes by event', async () => {
    const {client, insertRecords} = await startAdminBackend();
    const events = [1, 2].map(buildEvent);
    await insertRecords('events', events);
    await insertRecords(
      'passes',
      events.map(({id, name}) => ({id: randomUUID(), code: name, eventId: id})),
    );

    const passes = await listAllPages(client, 'passes', {eventId: events[1].id});

    expect(passes).toMatchObject([{code: 'Day 2', status: 'unused'}]);
  });

  it.each([
    {cursor: 'nonsense'},
    {cursor: Buffer.from(`${DOWNTOWN.id}not a time`).toString('base64url')},
    {search: 'a\0b'},
    {limit: 0},
  ])('refuses the query %j', async params => {
    const {client} = await startAdminBackend();

    expect((await client.get('/reference/events', {params})).status).toBe(422);
  });
});

describe('rejectDuplicate', () => {
  const CONFIG = {params: {rejectDuplicate: true}};

  it.each([
    ['violation-codes', {...EXPIRED_METER, code: 'p01'}, 'duplicateCode'],
    ['zones', {...DOWNTOWN, name: 'DOWNTOWN'}, 'duplicateName'],
    ['scofflaw-entries', buildScofflawEntry(), 'duplicateVehicle'],
  ])('refuses a second record with the same key in %s', async (resource, record, code) => {
    const {client, insertRecords} = await startAdminBackend();
    await insertRecords('scofflawEntries', [buildScofflawEntry()]);

    const response = await client.put(`/reference/${resource}/${randomUUID()}`, record, CONFIG);

    expect(response).toMatchObject({status: 409, data: {code}});
  });

  it('allows an edit of a record that already shares its key', async () => {
    const {client, insertRecords} = await startAdminBackend();
    await insertRecords('violationCodes', [{...EXPIRED_METER, id: randomUUID()}]);

    const {status} = await client.put(
      `/reference/violation-codes/${EXPIRED_METER.id}`,
      {...EXPIRED_METER, active: false},
      CONFIG,
    );

    expect(status).toBe(200);
  });
});

it('keeps a ticket whole when its violation code and its zone are deleted', async () => {
  const {backend, client} = await startAdminBackend();
  const ticket = buildTicket();
  await (await createUserClient(backend, OFFICER)).post('/tickets', ticket);
  const {data: review} = await client.get(`/tickets/${ticket.id}/review`);

  await client.delete(`/reference/violation-codes/${EXPIRED_METER.id}`);
  await client.delete(`/reference/zones/${DOWNTOWN.id}`);

  expect(review.zoneName).toBe(DOWNTOWN.name);
  expect((await client.get(`/tickets/${ticket.id}/review`)).data).toEqual(review);
});

it("deletes a large event's passes and no other event's", async () => {
  const {client, insertRecords} = await startAdminBackend();
  const [largeEvent, otherEvent] = [1, 2].map(buildEvent);
  await insertRecords('events', [largeEvent, otherEvent]);
  for (const [{id}, count] of [
    [largeEvent, DELETION_BATCH_SIZE],
    [largeEvent, 1],
    [otherEvent, 1],
  ]) {
    await client.post(`/events/${id}/passes`, {count});
  }

  await client.delete(`/reference/events/${largeEvent.id}`);

  expect(await listAllPages(client, 'passes')).toMatchObject([{eventId: otherEvent.id}]);
});
