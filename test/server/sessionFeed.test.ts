import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import {createUserClient} from '../../dev/backend/clients';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {DOWNTOWN, RIVERSIDE} from '../../dev/seed/town';
import {buildFeedSession} from '../support/sessionBuilders';
import {createFeed, startFeedBackend} from '../support/sessions';

const EXTENSION = {endAt: '2027-01-08T23:00:00.000Z', updatedAt: '2027-01-08T21:00:00Z'};
const EARLY_STOP = {endAt: '2027-01-08T21:10:00.000Z', updatedAt: '2027-01-08T21:10:00Z'};
const CANCELLATION = {cancelled: true, updatedAt: '2027-01-08T21:20:00Z'};

function listSessions({database}) {
  return database.selectFrom('sessions').selectAll().orderBy('externalId').execute();
}

describe('updates', () => {
  it.each([
    ['an extension', 'legal', EXTENSION],
    ['an early stop', 'expired', EARLY_STOP],
    ['a cancellation', 'unpaid', CANCELLATION],
    ['a cancellation without a plate', 'unpaid', {...CANCELLATION, plate: null}],
    ['a cancellation with the same updatedAt', 'unpaid', {cancelled: true}],
  ])('after %s the verdict is %s', async (_, verdict, update) => {
    const {feed, getPlateStatus} = await startFeedBackend();
    await feed.postSessions({endAt: verdict === 'legal' ? '2027-01-08T21:00:00Z' : null});

    await feed.postSessions(update);

    expect((await getPlateStatus()).verdict).toBe(verdict);
  });

  it('keeps the newest update for any order, repetition and batching', async () => {
    const {backend, feed} = await startFeedBackend();
    const updates = [{}, {}, EXTENSION, EXTENSION, EARLY_STOP, {...EARLY_STOP, endAt: null}];
    const orders = fc.shuffledSubarray(updates, {minLength: updates.length});

    await fc.assert(
      fc.asyncProperty(
        orders,
        fc.integer({min: 1, max: updates.length}),
        async (rows, batchSize) => {
          const externalId = randomUUID();
          for (const batch of chunk(rows, batchSize)) {
            await feed.postSessions(...batch.map(row => ({...row, externalId})));
          }
          const sessions = (await listSessions(backend)).filter(
            row => row.externalId === externalId,
          );
          expect(sessions).toMatchObject([{endAt: EARLY_STOP.endAt}]);
        },
      ),
      {seed: 1, numRuns: 25},
    );
  });

  it('compares updatedAt as an instant, whatever its offset', async () => {
    const {backend, feed} = await startFeedBackend();

    await feed.postSessions({...EXTENSION, updatedAt: '2027-01-08T13:00:00-08:00'}, {});

    expect(await listSessions(backend)).toMatchObject([{endAt: EXTENSION.endAt}]);
  });

  it('counts an outdated update as accepted', async () => {
    const {feed} = await startFeedBackend();
    await feed.postSessions(EXTENSION);

    expect(await feed.postSessions({})).toEqual({acceptedCount: 1, rejectedSessions: []});
  });

  it('does not send a repeated row to phones again', async () => {
    const {feed, officer} = await startFeedBackend();
    await feed.postSessions({});
    const {cursor} = (await officer.get('/reference')).data;

    await feed.postSessions({});

    expect((await officer.get('/reference', {params: {since: cursor}})).data.sessions).toEqual([]);
  });

  it('keeps the same externalId of two feeds apart', async () => {
    const {backend, feed, getPlateStatus} = await startFeedBackend();
    await feed.postSessions({});

    await (await createFeed(backend)).postSessions(CANCELLATION);

    expect((await getPlateStatus()).verdict).toBe('legal');
  });

  it('stores concurrent batches that list the same sessions in opposite orders', async () => {
    const {feed} = await startFeedBackend();
    const rows = Array.from({length: 200}, (_, index) => ({externalId: `session-${index}`}));

    const results = await Promise.all([
      feed.postSessions(...rows),
      feed.postSessions(...rows.toReversed()),
    ]);

    expect(results).toMatchObject([{acceptedCount: 200}, {acceptedCount: 200}]);
  });
});

describe('bad input', () => {
  it('stores the rest of a batch with a bad row', async () => {
    const {backend, feed} = await startFeedBackend();

    const result = await feed.postSessions({externalId: 'a'}, {source: 'coins'}, {externalId: 'c'});

    expect(result).toMatchObject({acceptedCount: 2, rejectedSessions: [{index: 1}]});
    expect(await listSessions(backend)).toMatchObject([{externalId: 'a'}, {externalId: 'c'}]);
  });

  it('names the field of each bad row', async () => {
    const {feed} = await startFeedBackend();
    const rows = [
      {startAt: '2027-01-08T12:00:00'},
      {endAt: '2027-01-08T14:00:00'},
      {updatedAt: 1799438400},
      {updatedAt: '9999-12-31T23:59:59-23:00'},
      {endAt: '2027-01-08T19:59:59Z'},
      {externalId: 'a\0b'},
      {externalId: 'x'.repeat(201)},
      {plate: 'A'},
      {plate: null},
      {state: 'ZZ'},
      {spaceNumber: '\ud800'},
      {zoneCode: ''},
      {cancelled: 'yes'},
    ];

    const {rejectedSessions} = await feed.postSessions(...rows);

    expect(rejectedSessions).toEqual(
      rows.map((row, index) => ({
        index,
        message: expect.stringMatching(`^${Object.keys(row)[0]}: [^;]+$`),
      })),
    );
  });

  it('says that an instant needs an offset', async () => {
    const {feed} = await startFeedBackend();

    const {rejectedSessions} = await feed.postSessions({startAt: '2027-01-08T12:00:00'});

    expect(rejectedSessions[0].message).toContain('with an offset');
  });

  it('reports a row that is not an object', async () => {
    const {feed} = await startFeedBackend();

    const {data} = await feed.post('/feeds/sessions', {sessions: [null, buildFeedSession()]});

    expect(data).toMatchObject({acceptedCount: 1, rejectedSessions: [{index: 0}]});
  });

  it.each([
    [1000, 200],
    [1001, 422],
  ])('answers a batch of %i rows with %i', async (length, expectedStatus) => {
    const {feed} = await startFeedBackend();
    const sessions = Array.from({length}, () => buildFeedSession({externalId: randomUUID()}));

    expect((await feed.post('/feeds/sessions', {sessions})).status).toBe(expectedStatus);
  });
});

describe('incomplete payments', () => {
  it('normalizes the plate and the state', async () => {
    const {feed, getPlateStatus} = await startFeedBackend();

    await feed.postSessions({plate: ' abc-123', state: 'ca'});

    expect((await getPlateStatus()).verdict).toBe('legal');
  });

  it.each([undefined, null, ' '])('assumes the default state for the state %p', async state => {
    const {feed, getPlateStatus} = await startFeedBackend();

    await feed.postSessions({state});

    expect((await getPlateStatus()).sessions).toMatchObject([{state: 'CA', isStateAssumed: true}]);
  });

  it('corrects an assumed state when the default state changes', async () => {
    const {backend, feed, getPlateStatus} = await startFeedBackend();
    await feed.postSessions({state: null});

    await (await createUserClient(backend, SUPERVISOR)).patch('/settings', {defaultState: 'NV'});

    expect((await getPlateStatus({state: 'NV'})).verdict).toBe('legal');
  });

  it('treats a session without endAt as running', async () => {
    const {feed, getPlateStatus} = await startFeedBackend();

    await feed.postSessions({endAt: undefined});

    expect(await getPlateStatus()).toMatchObject({verdict: 'legal', sessions: [{endAt: null}]});
  });

  it('stores a session with an unmapped zone code', async () => {
    const {feed, getPlateStatus} = await startFeedBackend();

    await feed.postSessions({zoneCode: '4190'});

    expect(await getPlateStatus()).toMatchObject({
      verdict: 'legal',
      sessions: [{zoneId: null, zoneCode: '4190'}],
    });
  });

  it('sends phones the zone of a session once a zone lists its code', async () => {
    const {backend, feed, officer} = await startFeedBackend();
    const supervisor = await createUserClient(backend, SUPERVISOR);
    await feed.postSessions({zoneCode: '4190'});
    const {cursor} = (await officer.get('/reference')).data;

    await supervisor.put(`/reference/zones/${RIVERSIDE.id}`, {...RIVERSIDE, feedCodes: ['4190']});

    const {data} = await officer.get('/reference', {params: {since: cursor}});
    expect(data.sessions).toMatchObject([{zoneId: RIVERSIDE.id}]);
  });

  it('keeps a session as unmapped when its zone is deleted', async () => {
    const {backend, feed} = await startFeedBackend();
    await feed.postSessions({});

    await (await createUserClient(backend, SUPERVISOR)).delete(`/reference/zones/${DOWNTOWN.id}`);

    expect(await listSessions(backend)).toMatchObject([{zoneId: null, zoneCode: '4101'}]);
  });
});
