import {randomUUID} from 'node:crypto';
import {MAX_IMPORT_BYTES, MAX_IMPORT_ROWS} from '@curbmark/domain/imports';
import {sql} from 'kysely';
import {createApiKeyClient, createUserClient} from '../../dev/backend/clients';
import {postImport} from '../../dev/backend/postImport';
import {ATTENDANT, OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, EXPIRED_METER, RIVERSIDE} from '../../dev/seed/town';
import {writeWorkbook} from '../support/imports';
import {startTestBackend} from '../support/testBackend';

const PERMIT_HEADER = 'Plate,State,Zones,Valid from,Valid to';

async function startImportBackend() {
  const backend = await startTestBackend();
  const client = await createApiKeyClient(backend, 'backOffice');
  const listRecords = table => backend.database.selectFrom(table).selectAll().execute();
  return {backend, client, listRecords};
}

function buildPermitFile(rowCount) {
  const lines = Array.from(
    {length: rowCount},
    (_value, index) => `P${index},CA,Downtown,2027-01-01,2027-12-31`,
  );
  return [PERMIT_HEADER, ...lines].join('\n');
}

async function createEvent(client) {
  const eventId = randomUUID();
  await client.put(`/reference/events/${eventId}`, {
    name: 'Concert',
    startsAt: '2027-01-08T20:00:00Z',
    endsAt: '2027-01-09T06:00:00Z',
  });
  return eventId;
}

it('delivers imported permits to an officer', async () => {
  const {backend, client} = await startImportBackend();

  await postImport(
    client,
    'permits',
    `${PERMIT_HEADER}\nabc 123,Nevada,"Riverside, Downtown",1/2/2027,12/31/2027`,
  );

  const {data: page} = await (await createUserClient(backend, OFFICER)).get('/reference');
  expect(page.permits).toEqual([
    {
      id: expect.any(String),
      plate: 'ABC123',
      state: 'NV',
      zoneIds: [DOWNTOWN.id, RIVERSIDE.id],
      validFrom: '2027-01-02',
      validTo: '2027-12-31',
      type: 'General',
    },
  ]);
});

it('imports a workbook', async () => {
  const {client, listRecords} = await startImportBackend();
  const workbook = await writeWorkbook({
    List: [
      ['Plate', 'Tickets', 'Balance', 'Boot'],
      ['XYZ789', 6, 485.5, true],
    ],
  });

  await postImport(client, 'scofflaw-entries', workbook);

  expect(await listRecords('scofflawEntries')).toMatchObject([
    {plate: 'XYZ789', state: 'CA', unpaidCount: 6, amountDue: '485.50', bootEligible: true},
  ]);
});

it('updates an existing violation code under its ID', async () => {
  const {client, listRecords} = await startImportBackend();
  const text = 'Code,Description,Old fine,New fine\nP01,Expired meter,35,40\nP20,Alley,50,55';

  const {data} = await postImport(client, 'violation-codes', text, {
    columnMapping: JSON.stringify({fineAmount: 'New fine'}),
  });

  expect(data).toMatchObject({rowCount: 2, errors: [], createdCount: 1, updatedCount: 1});
  expect(await listRecords('violationCodes')).toContainEqual(
    expect.objectContaining({id: EXPIRED_METER.id, fineAmount: '40.00'}),
  );
});

it('rewrites no record when a file is imported again', async () => {
  const {client, listRecords} = await startImportBackend();
  await postImport(client, 'permits', buildPermitFile(1200));
  const permits = await listRecords('permits');

  await postImport(client, 'permits', buildPermitFile(1200));

  expect(permits).toHaveLength(1200);
  expect(await listRecords('permits')).toEqual(permits);
});

it('makes no duplicates when two imports of one file run at once', async () => {
  const {client, listRecords} = await startImportBackend();

  await Promise.all([1, 2].map(() => postImport(client, 'permits', buildPermitFile(3000))));

  expect(await listRecords('permits')).toHaveLength(3000);
});

it('writes nothing when the last row has an error', async () => {
  const {client, listRecords} = await startImportBackend();
  const text = `${buildPermitFile(1200)}\nABC123,CA,Uptown,2027-01-01,2027-12-31`;

  const response = await postImport(client, 'permits', text);

  expect(response).toMatchObject({
    status: 422,
    data: {
      code: 'invalid',
      rowCount: 1201,
      errors: [{rowNumber: 1202, column: 'Zones', message: expect.stringContaining('Uptown')}],
    },
  });
  expect(await listRecords('permits')).toEqual([]);
});

it('counts the changes of a dry run and writes nothing', async () => {
  const {client, listRecords} = await startImportBackend();

  const {data} = await postImport(client, 'permits', buildPermitFile(7), {dryRun: 'true'});

  expect(data).toMatchObject({rowCount: 7, createdCount: 7});
  expect(await listRecords('permits')).toEqual([]);
});

it('reports an interrupted import, which a repeat completes', async () => {
  const {backend, client, listRecords} = await startImportBackend();
  await sql`alter table permits add constraint fault check (plate <> 'P700')`.execute(
    backend.database,
  );

  const response = await postImport(client, 'permits', buildPermitFile(1200));
  await sql`alter table permits drop constraint fault`.execute(backend.database);
  await postImport(client, 'permits', buildPermitFile(1200));

  expect(response).toMatchObject({
    status: 503,
    data: {code: 'importInterrupted', message: expect.stringContaining('500 of 1200')},
  });
  expect(await listRecords('permits')).toHaveLength(1200);
});

describe('a Riverside row for a vehicle with a Downtown permit', () => {
  const DOWNTOWN_ROW = 'ABC123,CA,Downtown,2027-01-01,2027-12-31';
  const RIVERSIDE_ROW = 'ABC123,CA,Riverside,2027-01-01,2027-12-31';
  const DOWNTOWN_FILE = `${PERMIT_HEADER}\n${DOWNTOWN_ROW}`;
  const RIVERSIDE_FILE = `${PERMIT_HEADER}\n${RIVERSIDE_ROW}`;

  async function importDowntownPermit() {
    const {client, listRecords} = await startImportBackend();
    await postImport(client, 'permits', DOWNTOWN_FILE);
    const listZoneIds = async () =>
      (await listRecords('permits')).flatMap(permit => permit.zoneIds).sort();
    return {client, listZoneIds};
  }

  it('is refused as ambiguous when no row names Downtown', async () => {
    const {client} = await importDowntownPermit();

    const response = await postImport(client, 'permits', RIVERSIDE_FILE);

    expect(response).toMatchObject({
      status: 422,
      data: {errors: [{column: 'Zones', message: expect.stringMatching(/ABC123.*Downtown/)}]},
    });
  });

  it('is refused before an earlier batch is written', async () => {
    const {client, listZoneIds} = await importDowntownPermit();
    const text = `${buildPermitFile(1200).replaceAll('Downtown', 'Riverside')}\n${RIVERSIDE_ROW}`;

    await postImport(client, 'permits', text);

    expect(await listZoneIds()).toEqual([DOWNTOWN.id]);
  });

  it('adds a permit with unlistedZoneAction=keep', async () => {
    const {client, listZoneIds} = await importDowntownPermit();

    await postImport(client, 'permits', RIVERSIDE_FILE, {unlistedZoneAction: 'keep'});

    expect(await listZoneIds()).toEqual([DOWNTOWN.id, RIVERSIDE.id]);
  });

  it('updates the permit with unlistedZoneAction=replace', async () => {
    const {client, listZoneIds} = await importDowntownPermit();

    await postImport(client, 'permits', RIVERSIDE_FILE, {unlistedZoneAction: 'replace'});

    expect(await listZoneIds()).toEqual([RIVERSIDE.id]);
  });

  it('needs no unlistedZoneAction once it has a permit of its own', async () => {
    const {client} = await importDowntownPermit();
    await postImport(client, 'permits', RIVERSIDE_FILE, {unlistedZoneAction: 'keep'});

    const {data} = await postImport(client, 'permits', RIVERSIDE_FILE);

    expect(data).toMatchObject({errors: [], createdCount: 0, updatedCount: 0});
  });

  it('updates the permit when another row names Downtown', async () => {
    const {client} = await importDowntownPermit();

    const {data} = await postImport(client, 'permits', `${buildPermitFile(1)}\n${RIVERSIDE_ROW}`);

    expect(data).toMatchObject({errors: [], createdCount: 1, updatedCount: 1});
  });
});

describe('passes', () => {
  it('keeps the use and the revocation of a pass that is imported again', async () => {
    const {backend, client, listRecords} = await startImportBackend();
    const eventId = await createEvent(client);
    const state = {usedAt: '2027-01-08T21:00:00.000Z', revokedAt: '2027-01-08T21:10:00.000Z'};
    await postImport(client, 'passes', 'Code\n00123', {eventId});
    await backend.database.updateTable('passes').set(state).execute();

    await postImport(client, 'passes', 'Code\n00123', {eventId});

    expect(await listRecords('passes')).toMatchObject([{code: '00123', eventId, ...state}]);
  });

  it('refuses a used pass that is imported again without the leading zero of EAN-13', async () => {
    const {backend, client} = await startImportBackend();
    const eventId = await createEvent(client);
    const gate = await createUserClient(backend, ATTENDANT);
    const scan = {code: '123456789012', deviceId: gate.deviceId, usedAt: '2027-01-08T21:30:00Z'};
    await postImport(client, 'passes', 'Code\n0123456789012', {eventId});
    await gate.post('/passes/use', scan);

    await postImport(client, 'passes', 'Code\n123456789012', {eventId});

    expect((await gate.post('/passes/use', scan)).data.result).toBe('alreadyUsed');
  });

  it('keeps the use of a pass that an import revokes', async () => {
    const {backend, client, listRecords} = await startImportBackend();
    const eventId = await createEvent(client);
    const usedAt = '2027-01-08T21:00:00.000Z';
    await postImport(client, 'passes', 'Code\nA1', {eventId});
    await backend.database.updateTable('passes').set({usedAt}).execute();

    await postImport(client, 'passes', 'Code,Status\nA1,Refunded', {eventId});

    expect(await listRecords('passes')).toMatchObject([{usedAt, revokedAt: expect.any(String)}]);
  });

  it('stores one code once per event', async () => {
    const {client, listRecords} = await startImportBackend();

    await postImport(client, 'passes', 'Code\nA1', {eventId: await createEvent(client)});
    await postImport(client, 'passes', 'Code\nA1', {eventId: await createEvent(client)});

    expect(await listRecords('passes')).toHaveLength(2);
  });
});

it.each([
  ['eventId', {}],
  ['eventId', {eventId: randomUUID()}],
  ['columnMapping', {columnMapping: '{"code":'}],
  ['columnMapping', {columnMapping: '["Code"]'}],
  ['dryRun', {dryRun: 'perhaps'}],
  ['headerRowNumber', {headerRowNumber: '-1'}],
])('refuses a request with a missing or invalid %s', async (fieldName, fields) => {
  const {client} = await startImportBackend();

  const response = await postImport(client, 'passes', 'Code\nA1', fields);

  expect(response).toMatchObject({
    status: 422,
    data: {message: expect.stringContaining(fieldName)},
  });
});

it.each([
  ['20 MB', () => 'x'.repeat(MAX_IMPORT_BYTES + 1)],
  ['200,000 rows', () => buildPermitFile(MAX_IMPORT_ROWS + 1)],
])('refuses a file of more than %s', async (limit, buildFile) => {
  const {client} = await startImportBackend();

  const {status, data} = await postImport(client, 'permits', buildFile());

  expect({status, ...data}).toMatchObject({status: 413, message: expect.stringContaining(limit)});
});
