import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {version} from '../../package.json';
import {runCommand} from '../../server/src/runCommand';
import {createServices, type Services} from '../../src/services/createServices';
import {DEFAULT_PRINT_FORMAT} from '../../src/services/printing/printerConfig';
import {createUserClient} from '../backend/clients';
import {signInDevice} from '../backend/headlessDevice';
import {startScratchBackend, type Backend} from '../backend/startBackend';
import {WINTER_CONCERT_ID} from '../seed/samplePasses';
import {seedOperator} from '../seed/seedDatabase';
import {seedEvents} from '../seed/seedEvents';
import {seedSessions} from '../seed/seedSessions';
import {seedVehicles} from '../seed/seedVehicles';
import {OFFICER, SUPERVISOR} from '../seed/testLogins';
import {DOWNTOWN, EXPIRED_METER} from '../seed/town';
import {createStandIns} from '../standIns/createStandIns';
import {createSqlJsExecutor} from '../standIns/sqlExecutor';

async function createRecords(services: Services, plate: string): Promise<void> {
  const vehicle = {plate, state: 'CA'};
  const fields = {...vehicle, locationText: '118 Main St'};
  const ticketFields = {...fields, violationCodeId: EXPIRED_METER.id};
  await services.plateReadService.confirmRead({rawText: plate, confidence: 0.9}, vehicle);
  await services.plateCheckService.checkPlate(vehicle);
  await services.chalkService.saveMark({...fields, frontPos: 3, rearPos: 9});
  await services.ticketService.issueTicket({...ticketFields, id: randomUUID()});
  await services.draftService.saveDraft({
    kind: 'ticket',
    values: {...ticketFields, id: randomUUID()},
  });
  await services.entryService.scanPass({
    eventId: WINTER_CONCERT_ID,
    text: 'CODE1',
    source: 'camera',
  });
}

/** Leaves one set of records synced and another in the outbox. */
async function fillDatabases(backend: Backend, services: Services): Promise<void> {
  for (const seedRecords of [seedOperator, seedVehicles, seedSessions, seedEvents]) {
    await seedRecords(backend);
  }
  await signInDevice(backend, services, OFFICER);
  await services.preferenceService.updatePreferences({theme: 'dark'});
  await services.printerService.saveDefaultPrinter({
    ...DEFAULT_PRINT_FORMAT,
    transport: 'bluetooth',
    id: 'AC:3F:A4:00:00:01',
    name: 'Belt printer',
    isBuiltIn: false,
    answersStatus: true,
  });
  await services.shiftService.startShift(DOWNTOWN, 'returnToBase');

  await createRecords(services, 'XYZ789');
  const reportId = randomUUID();
  await services.reportService.submitReport({
    id: reportId,
    plate: 'XYZ789',
    state: 'CA',
    action: 'boot',
    locationText: '118 Main St',
    photoIds: await services.photoService.pickPhotos(1),
  });
  await services.syncService.syncNow();

  const {id} = await backend.database.selectFrom('tickets').select('id').executeTakeFirstOrThrow();
  const supervisor = await createUserClient(backend, SUPERVISOR);
  const paidAt = backend.clock.getCurrentTime();
  await supervisor.post(`/tickets/${id}/payments`, {
    id: randomUUID(),
    amount: '20.00',
    method: 'cash',
    paidAt,
  });

  await services.ticketService.voidTicket(id, 'Wrong plate');
  await services.reportService.releaseBoot(reportId);
  await createRecords(services, '7KLM402');
}

function dumpServerDatabase({config}: Backend): string {
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...options, config.DATABASE_URL], {encoding: 'utf8'});
  // The test runs the dump without psql, which alone understands backslash commands.
  return dump.replace(/^\\.*\n/gm, '');
}

runCommand(async () => {
  const outputDirectory = path.join('test/migrations/releases', version);
  const backend = await startScratchBackend();
  const phoneDatabase = new (await initSqlJs()).Database();
  const services = await createServices(
    createStandIns({...backend, sql: createSqlJsExecutor(phoneDatabase)}),
  );
  try {
    await fillDatabases(backend, services);
    await mkdir(outputDirectory, {recursive: true});
    await writeFile(path.join(outputDirectory, 'server.sql'), dumpServerDatabase(backend));
    await writeFile(path.join(outputDirectory, 'phone.sqlite'), phoneDatabase.export());
    console.log(outputDirectory);
  } finally {
    services.stopServices();
    await backend.stopBackend();
  }
});
