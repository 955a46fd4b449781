import {randomUUID} from 'node:crypto';
import {addDuration, DAY_MS, HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createApiKeyClient, createHttpClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {STATION_LOT} from '../../dev/seed/town';
import {DELETION_BATCH_SIZE} from '../../server/src/database/batchDeletion';
import {deleteExpiredRecords} from '../../server/src/retention/deleteExpiredRecords';
import {startRetentionJob} from '../../server/src/retention/retentionJob';
import {addCleanup} from '../support/cleanup';
import {startTestBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

function runRetention({database, clock}) {
  return deleteExpiredRecords(database, clock.getCurrentTime());
}

function getPastInstant({clock}, ageDays) {
  return addDuration(clock.getCurrentTime(), -ageDays * DAY_MS);
}

async function listValues({database}, table, column) {
  const rows = await database.selectFrom(table).select(column).orderBy(column).execute();
  return rows.map(row => row[column]);
}

async function insertPlateReads(backend, agesInDays) {
  const {deviceId} = await createUserClient(backend, OFFICER);
  const plateReads = agesInDays.map(ageDays => ({
    id: randomUUID(),
    rawText: `AGE${ageDays}`,
    confidence: 0.9,
    confirmedPlate: 'ABC123',
    readAt: getPastInstant(backend, ageDays),
    receivedAt: getPastInstant(backend, 0),
    officerId: OFFICER.id,
    uploadedById: OFFICER.id,
    deviceId,
  }));
  await backend.database.insertInto('plateReads').values(plateReads).execute();
}

it('deletes plate reads older than 30 days when the job starts', async () => {
  const backend = await startTestBackend();
  await insertPlateReads(backend, [29, 31]);

  addCleanup(startRetentionJob(backend.server, backend));

  await waitUntil(async () =>
    expect(await listValues(backend, 'plateReads', 'rawText')).toEqual(['AGE29']),
  );
});

it('applies the retention period of the settings', async () => {
  const backend = await startTestBackend();
  await insertPlateReads(backend, [6, 8]);
  await (
    await createUserClient(backend, SUPERVISOR)
  ).patch('/settings', {plateReadRetentionDays: 7});

  await runRetention(backend);

  expect(await listValues(backend, 'plateReads', 'rawText')).toEqual(['AGE6']);
});

it('deletes several batches when two runs overlap', async () => {
  const backend = await startTestBackend();
  await insertPlateReads(backend, [1, ...Array(4 * DELETION_BATCH_SIZE + 1).fill(31)]);

  await Promise.all([runRetention(backend), runRetention(backend)]);

  expect(await listValues(backend, 'plateReads', 'rawText')).toEqual(['AGE1']);
});

it('counts the age of a parking session from its end', async () => {
  const backend = await startTestBackend();
  const sessions = [
    ['ended 31 days ago', 32, 31],
    ['ended 29 days ago', 60, 29],
    ['still active', 60, -1],
    ['never stopped, 32 days old', 32],
    ['never stopped, 30.5 days old', 30.5],
  ].map(([externalId, startAgeDays, endAgeDays]) => ({
    externalId,
    plate: 'ABC123',
    zoneCode: '4101',
    source: 'permit',
    startAt: getPastInstant(backend, startAgeDays),
    endAt: endAgeDays && getPastInstant(backend, endAgeDays),
    updatedAt: getPastInstant(backend, 0),
  }));
  const {data} = await (
    await createApiKeyClient(backend, 'feed')
  ).post('/feeds/sessions', {sessions});

  await runRetention(backend);

  expect(data.acceptedCount).toBe(sessions.length);
  expect(await listValues(backend, 'sessions', 'externalId')).toEqual([
    'ended 29 days ago',
    'never stopped, 30.5 days old',
    'still active',
  ]);
});

it('deletes only expired auth sessions', async () => {
  const backend = await startTestBackend();
  const {expiresAt} = await createUserClient(backend, OFFICER);
  backend.clock.advanceTime(Date.parse(expiresAt) - backend.clock.getCurrentTime() + MINUTE_MS);
  await createUserClient(backend, SUPERVISOR);

  await runRetention(backend);

  expect(await listValues(backend, 'authSessions', 'officerId')).toEqual([SUPERVISOR.id]);
});

it('keeps an expired sign-in code until its request limit has lapsed', async () => {
  const backend = await startTestBackend();
  const client = createHttpClient(backend);
  await client.post('/auth/code/request', {email: OFFICER.email});
  backend.clock.advanceTime(2 * HOUR_MS);
  await client.post('/auth/code/request', {email: SUPERVISOR.email});
  backend.clock.advanceTime(12 * MINUTE_MS);

  await runRetention(backend);

  expect(await listValues(backend, 'signInCodes', 'email')).toEqual([SUPERVISOR.email]);
});

describe('tombstones', () => {
  /** Returns the next page of a device that synced before a deletion, and of one that did after. */
  async function downloadAfterRetention(tombstoneAgeDays) {
    const backend = await startTestBackend();
    const client = await createUserClient(backend, SUPERVISOR);
    const downloadPage = async since => (await client.get('/reference', {params: {since}})).data;
    const earlierPage = await downloadPage();
    await client.delete(`/reference/zones/${STATION_LOT.id}`);
    const laterPage = await downloadPage(earlierPage.cursor);
    const deletedAt = getPastInstant(backend, tombstoneAgeDays);
    await backend.database.updateTable('tombstones').set({deletedAt}).execute();
    await runRetention(backend);
    return {
      stalePage: await downloadPage(earlierPage.cursor),
      currentPage: await downloadPage(laterPage.cursor),
    };
  }

  it('still delivers a deletion after 89 days', async () => {
    const {stalePage} = await downloadAfterRetention(89);

    expect(stalePage.deletedRecords).toEqual([{resource: 'zones', id: STATION_LOT.id}]);
  });

  it('resets a device that missed a pruned deletion', async () => {
    expect((await downloadAfterRetention(91)).stalePage.resetRequired).toBe(true);
  });

  it('does not reset a device that has the pruned deletion', async () => {
    expect((await downloadAfterRetention(91)).currentPage.resetRequired).toBe(false);
  });
});
