import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {Client} from 'pg';
import initSqlJs from 'sql.js';
import {createScratchDatabase} from '../../dev/backend/databases';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {startBackend} from '../../dev/backend/startBackend';
import {OFFICER} from '../../dev/seed/testLogins';
import {createStandIns} from '../../dev/standIns/createStandIns';
import {createSqlJsExecutor} from '../../dev/standIns/sqlExecutor';
import {openDatabase} from '../../src/database/openDatabase';
import {buildTicketDraft} from '../support/builders';
import {addCleanup} from '../support/cleanup';
import {startEmptyBackend} from '../support/testBackend';
import {startServices} from '../support/testServices';

const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

const PHONE_TABLES_SQL = `select name from sqlite_schema where type = 'table'`;
const PHONE_SCHEMA_SQL = 'select name, sql from sqlite_schema order by name';
const SERVER_TABLES_SQL = `select tablename as name from pg_tables
  where schemaname = 'public' and tablename not like 'kysely%'`;
const SERVER_SCHEMA_SQL = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable) as definition
  from information_schema.columns where table_schema = 'public'
  union all select indexname from pg_indexes where schemaname = 'public'
  union all select prosrc from pg_proc where pronamespace = 'public'::regnamespace
  order by 1`;

async function readAllTables(executeSql, tablesSql) {
  const rowsByTable = {};
  for (const {name} of await executeSql(tablesSql)) {
    rowsByTable[name] = await executeSql(`select * from ${name} order by 1`);
  }
  return rowsByTable;
}

async function connectToServer(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  addCleanup(() => client.end());
  return async statement => (await client.query(statement)).rows;
}

async function loadPhoneDatabase(content) {
  return createSqlJsExecutor(new (await initSqlJs()).Database(content));
}

describe.each(readdirSync(RELEASES_DIRECTORY))('data from release %s', release => {
  let databaseUrl;
  let executeOnServer;
  let phoneSql;

  beforeEach(async () => {
    const directory = path.join(RELEASES_DIRECTORY, release);
    const scratchDatabase = await createScratchDatabase();
    addCleanup(scratchDatabase.dropDatabase);
    ({databaseUrl} = scratchDatabase);
    executeOnServer = await connectToServer(databaseUrl);
    await executeOnServer(readFileSync(path.join(directory, 'server.sql'), 'utf8'));
    await executeOnServer('reset search_path');
    phoneSql = await loadPhoneDatabase(readFileSync(path.join(directory, 'phone.sqlite')));
  });

  async function upgradeServer() {
    const backend = await startBackend(databaseUrl);
    addCleanup(backend.stopBackend);
    return backend;
  }

  async function upgradeAndSignIn() {
    const backend = await upgradeServer();
    const services = await startServices(createStandIns({...backend, sql: phoneSql}));
    await signInDevice(backend, services, OFFICER);
    return services;
  }

  it('keeps every row on the server', async () => {
    const storedRows = await readAllTables(executeOnServer, SERVER_TABLES_SQL);

    await upgradeServer();

    expect(await readAllTables(executeOnServer, SERVER_TABLES_SQL)).toMatchObject(storedRows);
  });

  it('keeps every row on the phone', async () => {
    const storedRows = await readAllTables(phoneSql.executeSql, PHONE_TABLES_SQL);

    await openDatabase(phoneSql);

    expect(await readAllTables(phoneSql.executeSql, PHONE_TABLES_SQL)).toMatchObject(storedRows);
  });

  it('gets the schema of a new server', async () => {
    const executeOnNewServer = await connectToServer(
      (await startEmptyBackend()).config.DATABASE_URL,
    );

    await upgradeServer();

    expect(await executeOnServer(SERVER_SCHEMA_SQL)).toEqual(
      await executeOnNewServer(SERVER_SCHEMA_SQL),
    );
  });

  it('gets the schema of a new phone', async () => {
    const newPhoneSql = await loadPhoneDatabase();
    await openDatabase(newPhoneSql);

    await openDatabase(phoneSql);

    expect(await phoneSql.executeSql(PHONE_SCHEMA_SQL)).toEqual(
      await newPhoneSql.executeSql(PHONE_SCHEMA_SQL),
    );
  });

  it("uploads the phone's outbox", async () => {
    const {syncService} = await upgradeAndSignIn();
    expect(await syncService.listOutboxItems()).not.toEqual([]);

    await syncService.syncNow();

    expect(await syncService.listOutboxItems()).toEqual([]);
  });

  it("continues the phone's ticket numbers", async () => {
    const {ticketService} = await upgradeAndSignIn();
    const [lastTicket] = await ticketService.listTickets({}, 1);

    const {number} = await ticketService.issueTicket(buildTicketDraft());

    expect(number).toBe(lastTicket.number.replace(/\d+$/, counter => String(Number(counter) + 1)));
  });
});
