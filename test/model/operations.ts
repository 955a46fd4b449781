import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@curbmark/domain/time';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {OFFICER, TEST_LOGINS} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildPermit, buildTicketDraft} from '../support/builders';

const PLATE_COUNT = 200;
const RECENT_RECORD_COUNT = 4;

function chooseItem(items, randomNumber) {
  return items[randomNumber % items.length];
}

function chooseVehicle(randomNumber) {
  return {plate: `PL${randomNumber % PLATE_COUNT}`, state: 'CA'};
}

/** Wraps an operation that a signed-in user performs in the app. */
function requireUser(operation) {
  return step =>
    step.phone.runAction(async services => {
      if (!services.sessionStore.session.getValue()) {
        await signInDevice(step.backend, services, OFFICER);
      }
      await operation(services, step);
    });
}

/** Wraps an operation that needs a shift. An attendant skips it. */
function requireShift(operation) {
  return requireUser(async (services, step) => {
    if (services.sessionStore.requireSession().officer.role === 'attendant') {
      return;
    }
    if (services.shiftStore.latestShift.getValue()?.endedAt !== null) {
      await services.shiftService.startShift(
        DOWNTOWN,
        chooseItem(['live', 'live', 'returnToBase'], step.randomNumber),
      );
      step.model.confirmRecord('shifts', {id: services.shiftStore.requireOpenShift().id});
    }
    await operation(services, step);
  });
}

/** `locationText` is unique to the step, so a record that is stored twice is detectable. */
const RECORD_OPERATIONS = {
  issueTicket: requireShift(
    async ({photoService, ticketService}, {model, randomNumber, locationText}) => {
      const photoIds = await photoService.pickPhotos(chooseItem([0, 0, 0, 1, 2], randomNumber));
      const {id, number, officerId} = await ticketService.issueTicket(
        buildTicketDraft({...chooseVehicle(randomNumber), locationText, photoIds}),
      );
      model.confirmRecord('tickets', {id, number, officerId, photoIds, locationText});
    },
  ),

  voidTicket: requireShift(async ({ticketService}, {model, randomNumber}) => {
    const ticket = chooseItem(
      await ticketService.listTickets({}, RECENT_RECORD_COUNT),
      randomNumber,
    );
    if (ticket) {
      await ticketService.voidTicket(ticket.id, 'Wrong plate');
      model.voidedTicketIds.add(ticket.id);
    }
  }),

  saveChalkMark: requireShift(async ({chalkService}, {model, randomNumber, locationText}) => {
    const {id} = await chalkService.saveMark({
      ...chooseVehicle(randomNumber),
      frontPos: 1 + (randomNumber % 3),
      rearPos: 9,
      locationText,
    });
    model.confirmRecord('chalkMarks', {id, locationText});
  }),

  reportBoot: requireShift(
    async ({photoService, reportService}, {model, randomNumber, locationText}) => {
      const id = randomUUID();
      const photoIds = await photoService.takePhoto(id);
      await reportService.submitReport({
        id,
        ...chooseVehicle(randomNumber),
        action: 'boot',
        locationText,
        photoIds,
      });
      model.confirmRecord('reports', {id, locationText, photoId: photoIds[0]});
      if (randomNumber % 2 === 0) {
        await reportService.releaseBoot(id);
        model.confirmRecord('reports', {id, releasedAt: expect.any(String)});
      }
    },
  ),

  scanPass: requireUser(async ({entryService}, {model, randomNumber}) => {
    const text = chooseItem(
      ['UNKNOWN', ...model.passCodes.slice(-RECENT_RECORD_COUNT)],
      randomNumber,
    );
    const {id, verdict} = await entryService.scanPass({
      eventId: model.eventId,
      text,
      source: 'camera',
    });
    model.confirmRecord('passScans', {id, result: verdict.result});
  }),

  endShift: requireShift(async ({shiftService, shiftStore}, {model}) => {
    const {id} = shiftStore.requireOpenShift();
    await shiftService.endShift();
    model.confirmRecord('shifts', {id, endedAt: expect.any(String)});
  }),

  syncNow: requireUser(({syncService}) => syncService.syncNow()),

  changeUser: requireUser(async (services, {backend, randomNumber}) => {
    await services.authService.signOut();
    await signInDevice(backend, services, chooseItem(TEST_LOGINS, randomNumber));
  }),
};

const SERVER_OPERATIONS = {
  async sellPass({backend, model}) {
    const code = `PASS${model.passCodes.length}`;
    await backend.database
      .insertInto('passes')
      .values({id: randomUUID(), code, eventId: model.eventId})
      .execute();
    model.passCodes.push(code);
  },

  async replacePermit({backend: {database}, randomNumber}) {
    const permit = buildPermit(chooseVehicle(randomNumber % 20));
    await database.deleteFrom('permits').where('plate', '=', permit.plate).execute();
    await database.insertInto('permits').values(permit).execute();
  },

  expireTokens: ({backend: {database, clock}}) => {
    const now = clock.getCurrentTime().toISOString();
    return database
      .updateTable('authSessions')
      .set({expiresAt: now})
      .where('expiresAt', '>', now)
      .execute();
  },

  restartServer: ({restartServer}) => restartServer(),

  advanceClock: ({backend, randomNumber}) =>
    backend.clock.advanceTime((randomNumber % 240) * MINUTE_MS),
};

function createFaultOperation(faultName, maxCount) {
  return ({phone, randomNumber}) => {
    phone.faults[faultName] = 1 + (randomNumber % maxCount);
  };
}

export const OPERATIONS = {
  ...RECORD_OPERATIONS,
  ...SERVER_OPERATIONS,
  dropRequests: createFaultOperation('droppedRequests', 5),
  loseResponses: createFaultOperation('lostResponses', 5),
  failStorageWrite: createFaultOperation('writesUntilFailure', 12),
  killProcess: createFaultOperation('statementsUntilDeath', 60),
  changeNetwork: ({phone, randomNumber}) =>
    phone.device.network.networkType.setValue(
      chooseItem(['offline', 'mobile', 'wifi', 'wifi'], randomNumber),
    ),
};

export const OPERATION_WEIGHTS = {
  issueTicket: 50,
  voidTicket: 12,
  saveChalkMark: 16,
  reportBoot: 10,
  scanPass: 40,
  endShift: 3,
  syncNow: 8,
  changeUser: 4,
  sellPass: 14,
  replacePermit: 8,
  expireTokens: 1,
  restartServer: 1,
  advanceClock: 1,
  dropRequests: 8,
  loseResponses: 8,
  failStorageWrite: 8,
  killProcess: 8,
  changeNetwork: 10,
};
