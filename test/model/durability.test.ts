import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {HOUR_MS, SECOND_MS} from '@curbmark/domain/time';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import {createUserClient} from '../../dev/backend/clients';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {startBackend} from '../../dev/backend/startBackend';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {convertToFailure} from '../../src/services/errors';
import {addCleanup} from '../support/cleanup';
import {startTestBackend} from '../support/testBackend';
import {createTestServices} from '../support/testServices';
import {createFaultyPhone, ProcessDeathError} from './faultyPhone';
import * as invariants from './invariants';
import {OPERATION_WEIGHTS, OPERATIONS} from './operations';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 1000);
const PHONE_COUNT = 3;

/** The failures that the injected faults may cause. Any other one fails the test. */
const EXPECTED_FAILURE_CODES = [
  'offline',
  'passListIncomplete',
  'settingsIncomplete',
  'signedOut',
  'storageFull',
  'unauthorized',
  'unreachable',
  'violationInactive',
  'wifiRequired',
];

jest.setTimeout(120_000 + OPERATION_COUNT * 200);

function generateSteps() {
  const names = Object.entries(OPERATION_WEIGHTS).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  );
  const step = fc.record({
    name: fc.constantFrom(...names),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    randomNumber: fc.nat(),
  });
  return fc.sample(step, {seed: SEED, numRuns: OPERATION_COUNT, unbiased: true});
}

/** What the app has told its users is saved. */
async function createModel({database}) {
  const event = {id: randomUUID(), name: 'Season', startsAt: '2027-01-01', endsAt: '2099-01-01'};
  await database.insertInto('events').values(event).execute();
  const confirmedRecords = {shifts: [], tickets: [], chalkMarks: [], reports: [], passScans: []};
  return {
    eventId: event.id,
    passCodes: [],
    voidedTicketIds: new Set(),
    confirmedRecords,
    confirmRecord: (table, record) => confirmedRecords[table].push(record),
  };
}

async function startRestartableServer({config, clock}) {
  let instance = await startBackend(config.DATABASE_URL, {clock});
  const {apiUrl} = instance;
  addCleanup(() => instance.stopBackend());
  return {
    apiUrl,
    async restartServer() {
      instance.server.server.closeAllConnections();
      await instance.stopBackend();
      instance = await startBackend(config.DATABASE_URL, {
        clock,
        environment: {PORT: new URL(apiUrl).port},
      });
    },
  };
}

async function runOperation(name, step) {
  try {
    await OPERATIONS[name](step);
  } catch (error) {
    if (
      !(error instanceof ProcessDeathError) &&
      !EXPECTED_FAILURE_CODES.includes(convertToFailure(error).code)
    ) {
      throw new Error(`${name} failed at ${step.locationText} with seed ${SEED}: ${error}`, {
        cause: error,
      });
    }
  }
}

async function syncWithoutFaults(backend, phone) {
  Object.assign(
    phone.faults,
    mapValues(phone.faults, () => 0),
  );
  phone.killProcess();
  phone.device.network.networkType.setValue('wifi');
  await phone.runAction(async services => {
    await signInDevice(backend, services, OFFICER);
    await services.syncService.syncNow();
    expect(await services.syncService.listOutboxItems()).toEqual([]);
  });
}

it(`stores every record exactly once after ${OPERATION_COUNT} operations with faults`, async () => {
  const backend = await startTestBackend();
  const {apiUrl, restartServer} = await startRestartableServer(backend);
  const model = await createModel(backend);
  const phones = await Promise.all(
    Array.from({length: PHONE_COUNT}, () => createFaultyPhone({...backend, apiUrl})),
  );

  for (const [index, {name, phoneIndex, randomNumber}] of generateSteps().entries()) {
    await runOperation(name, {
      backend,
      model,
      restartServer,
      randomNumber,
      phone: phones[phoneIndex],
      locationText: `step ${index}`,
    });
    backend.clock.advanceTime(SECOND_MS);
    await setImmediate();
  }
  for (const phone of phones) {
    await syncWithoutFaults(backend, phone);
  }

  const supervisor = await createUserClient(backend, SUPERVISOR);
  const {conflicts} = (await supervisor.get(`/events/${model.eventId}/conflicts`)).data;
  const recordCounts = mapValues({...model.confirmedRecords, conflicts}, 'length');
  expect(Object.values(recordCounts)).not.toContain(0);
  await invariants.expectConfirmedRecords(backend, model);
  await invariants.expectNoDuplicates(backend);
  await invariants.expectEveryPhoto(backend);
  await invariants.expectEveryVoid(backend, model);
  await invariants.expectOneWinnerPerPass(backend, conflicts);

  // With a stopped clock, no record can age out between one phone's download and the next one's.
  const finalTime = new Date(backend.clock.getCurrentTime().getTime() + HOUR_MS);
  jest.spyOn(backend.clock, 'getCurrentTime').mockReturnValue(finalTime);
  const newPhoneServices = await createTestServices({backend, syncMode: null});
  for (const phone of phones) {
    await phone.runAction(async services => {
      await services.syncService.downloadChanges();
      await invariants.expectSameReferenceData(services, newPhoneServices);
      await invariants.expectSameTicketStatuses(backend, services);
    });
  }
  process.stdout.write(`Confirmed records: ${JSON.stringify(recordCounts)}\n`);
});
