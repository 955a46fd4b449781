import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@curbmark/domain/time';
import {OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, RIVERSIDE} from '../../dev/seed/town';
import {buildPermit, buildScofflawEntry, buildTicket} from '../support/builders';
import {METER_FIELDS} from '../support/sessionBuilders';
import {setStaleAfterMin, startFeedBackend} from '../support/sessions';

it('answers an unknown plate with unpaid and empty lists', async () => {
  const {getPlateStatus} = await startFeedBackend();

  expect(await getPlateStatus()).toMatchObject({
    verdict: 'unpaid',
    sessions: [],
    permits: [],
    scofflawEntry: null,
    chalkMarks: [],
    tickets: [],
    similarPlates: [],
  });
});

it('returns each record as a download gives it', async () => {
  const {backend, feed, officer, getPlateStatus} = await startFeedBackend();
  const vehicle = {plate: 'ABC123', state: 'CA'};
  await feed.postSessions({});
  await backend.database.insertInto('permits').values(buildPermit()).execute();
  await backend.database
    .insertInto('scofflawEntries')
    .values(buildScofflawEntry(vehicle))
    .execute();
  await officer.post('/tickets', buildTicket());
  await officer.post('/chalks', {
    ...vehicle,
    id: randomUUID(),
    zoneId: DOWNTOWN.id,
    frontPos: 3,
    rearPos: 9,
    markedAt: '2027-01-08T21:00:00Z',
    officerId: OFFICER.id,
  });

  const {data: page} = await officer.get('/reference');

  expect(await getPlateStatus()).toEqual(
    expect.objectContaining({
      sessions: [page.sessions[0]],
      permits: [page.permits[0]],
      scofflawEntry: page.scofflawEntries[0],
      chalkMarks: [page.chalkMarks[0]],
      tickets: [page.tickets[0]],
    }),
  );
});

it('leaves out the records of the same plate under another state', async () => {
  const {backend, feed, officer, getPlateStatus} = await startFeedBackend();
  await feed.postSessions({});
  await backend.database.insertInto('permits').values(buildPermit()).execute();
  await officer.post('/tickets', buildTicket());

  expect(await getPlateStatus({state: 'NV'})).toMatchObject({
    verdict: 'unpaid',
    sessions: [],
    permits: [],
    tickets: [],
  });
});

it('normalizes the plate of the query', async () => {
  const {feed, getPlateStatus} = await startFeedBackend();
  await feed.postSessions({});

  expect((await getPlateStatus({plate: 'abc-1 23', state: 'ca'})).verdict).toBe('legal');
});

it('lists each similar plate that has paid once', async () => {
  const {feed, getPlateStatus} = await startFeedBackend();
  await feed.postSessions({externalId: 'a', plate: 'A8C123'}, {externalId: 'b', plate: 'A8C123'});

  expect((await getPlateStatus()).similarPlates).toEqual([{plate: 'A8C123', state: 'CA'}]);
});

it.each([
  ['legal', {spaceNumber: '012'}],
  ['unpaid', {spaceNumber: '12', zoneId: RIVERSIDE.id}],
  ['unpaid', {spaceNumber: ''}],
])('gives %s for %j when space 12 in Downtown is paid', async (verdict, query) => {
  const {feed, getPlateStatus} = await startFeedBackend();
  await feed.postSessions(METER_FIELDS);

  expect((await getPlateStatus(query)).verdict).toBe(verdict);
});

it.each([{plate: 'A'}, {zoneId: 'Downtown'}, {spaceNumber: '1\0'}])(
  'rejects the query %j',
  async query => {
    const {getPlateStatus} = await startFeedBackend();

    expect(await getPlateStatus(query)).toEqual({
      code: 'invalid',
      message: expect.stringMatching(`^${Object.keys(query)[0]}: `),
    });
  },
);

describe('a feed with an interval of 10 minutes', () => {
  async function startSilentFeed(silenceMin) {
    const context = await startFeedBackend();
    await setStaleAfterMin(context.backend, context.feed, 10);
    context.backend.clock.advanceTime(silenceMin * MINUTE_MS);
    return context;
  }

  it('is not stale within the interval', async () => {
    const {getPlateStatus} = await startSilentFeed(5);

    expect((await getPlateStatus()).staleFeeds).toEqual([]);
  });

  it('is stale after the interval', async () => {
    const {getPlateStatus} = await startSilentFeed(11);

    expect((await getPlateStatus()).staleFeeds).toMatchObject([{name: 'Development feed key'}]);
  });

  it('recovers with an empty batch', async () => {
    const {feed, getPlateStatus} = await startSilentFeed(11);

    await feed.postSessions();

    expect((await getPlateStatus()).staleFeeds).toEqual([]);
  });

  it('is not stale once its key is revoked', async () => {
    const {backend, getPlateStatus} = await startSilentFeed(11);

    await backend.database
      .updateTable('apiKeys')
      .set({revokedAt: '2027-01-08T21:40:00Z'})
      .execute();

    expect((await getPlateStatus()).staleFeeds).toEqual([]);
  });
});
