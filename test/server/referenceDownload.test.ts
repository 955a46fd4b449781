import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@curbmark/domain/time';
import times from 'lodash/times';
import {createUserClient} from '../../dev/backend/clients';
import {ATTENDANT, OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {ZONES} from '../../dev/seed/town';
import {REFERENCE_PAGE_SIZE} from '../../server/src/reference/readReferencePage';
import {buildPermit, buildScofflawEntry, buildTicket} from '../support/builders';
import {startTestBackend} from '../support/testBackend';

let backend;
let officer;
let supervisor;

beforeEach(async () => {
  backend = await startTestBackend();
  officer = await createUserClient(backend, OFFICER);
  supervisor = await createUserClient(backend, SUPERVISOR);
});

async function getPage(since, client = officer) {
  return (await client.get('/reference', {params: {since}})).data;
}

function savePermit(permit) {
  return supervisor.put(`/reference/permits/${permit.id}`, permit);
}

it('splits a large download into pages', async () => {
  await backend.database
    .insertInto('permits')
    .values(times(REFERENCE_PAGE_SIZE, () => buildPermit()))
    .execute();

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.permits, ...secondPage.permits]).toHaveLength(REFERENCE_PAGE_SIZE);
});

it('misses no row while 8 writers commit concurrently', async () => {
  const receivedIds = new Set();
  let isWriting = true;
  const writers = times(8, async () => {
    for (let index = 0; index < 25; index++) {
      await savePermit(buildPermit());
    }
  });
  Promise.all(writers).finally(() => (isWriting = false));

  let cursor;
  let isLastPage = false;
  while (!isLastPage) {
    isLastPage = !isWriting;
    const page = await getPage(cursor);
    page.permits.forEach(({id}) => receivedIds.add(id));
    cursor = page.cursor;
  }

  expect(receivedIds.size).toBe(200);
});

it('sends no tombstone for a record that was deleted and created again', async () => {
  const permit = buildPermit();
  await savePermit(permit);
  const {cursor} = await getPage();

  await supervisor.delete(`/reference/permits/${permit.id}`);
  await savePermit(permit);

  expect(await getPage(cursor)).toMatchObject({permits: [permit], deletedRecords: []});
});

it('leaves tickets older than 30 days out of a full download', async () => {
  await officer.post('/tickets', buildTicket({issuedAt: '2026-12-01T00:00:00Z'}));

  expect((await getPage()).tickets).toEqual([]);
});

it('sends a change to a ticket that has aged since the last download', async () => {
  const ticket = buildTicket({issuedAt: '2026-12-10T00:00:00Z'});
  await officer.post('/tickets', ticket);
  const {cursor} = await getPage();
  backend.clock.advanceTime(5 * DAY_MS);

  await supervisor.post(`/tickets/${ticket.id}/void`, {reason: 'Appeal granted'});

  expect((await getPage(cursor)).tickets).toMatchObject([{id: ticket.id, status: 'voided'}]);
});

it('sends an attendant no plate data', async () => {
  await savePermit(buildPermit({plate: 'PRIVATE1'}));
  await supervisor.put(
    `/reference/scofflaw-entries/${randomUUID()}`,
    buildScofflawEntry({plate: 'PRIVATE2'}),
  );
  await officer.post('/tickets', buildTicket({plate: 'PRIVATE3'}));

  const attendantPage = await getPage(undefined, await createUserClient(backend, ATTENDANT));

  expect(JSON.stringify(await getPage()).match(/PRIVATE/g)).toHaveLength(3);
  expect(JSON.stringify(attendantPage)).not.toContain('PRIVATE');
});

describe('a full download restarts', () => {
  const RESTARTED_PAGE = {resetRequired: true, zones: ZONES};

  it('for a cursor of another role', async () => {
    const {cursor} = await getPage(undefined, await createUserClient(backend, ATTENDANT));

    expect(await getPage(cursor)).toMatchObject(RESTARTED_PAGE);
  });

  it('for a cursor of another database', async () => {
    const otherClient = await createUserClient(await startTestBackend(), OFFICER);
    const {cursor} = await getPage(undefined, otherClient);

    expect(await getPage(cursor)).toMatchObject(RESTARTED_PAGE);
  });

  it('for a malformed cursor', async () => {
    expect(await getPage('2027-01-01')).toMatchObject(RESTARTED_PAGE);
  });
});
