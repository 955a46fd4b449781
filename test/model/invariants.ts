import {REFERENCE_LIST_NAMES} from '@curbmark/domain/referencePage';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {listReferenceRecords} from '../../src/database/referenceTables';

function listRows({database}, table) {
  return database.selectFrom(table).selectAll().execute();
}

function listDuplicates(rows, column) {
  return Object.values(groupBy(rows, column)).filter(group => group.length > 1);
}

/** An interrupted action may or may not have been stored, so only confirmed records are required. */
export async function expectConfirmedRecords(backend, model) {
  for (const [table, expectedRecords] of Object.entries(model.confirmedRecords)) {
    const rowsById = keyBy(await listRows(backend, table), 'id');
    for (const record of expectedRecords) {
      expect({table, ...rowsById[record.id]}).toMatchObject({table, ...record});
    }
  }
}

export async function expectNoDuplicates(backend) {
  expect(listDuplicates(await listRows(backend, 'tickets'), 'number')).toEqual([]);
  for (const table of ['tickets', 'chalkMarks', 'reports']) {
    expect(listDuplicates(await listRows(backend, table), 'locationText')).toEqual([]);
  }
}

export async function expectEveryPhoto(backend) {
  const photos = await backend.database.selectFrom('photos').select('id').execute();
  const attachedIds = [
    ...(await listRows(backend, 'tickets')).flatMap(({photoIds}) => photoIds),
    ...(await listRows(backend, 'reports')).map(({photoId}) => photoId),
  ];
  expect(photos.map(({id}) => id).sort()).toEqual(attachedIds.sort());
}

export async function expectEveryVoid(backend, model) {
  const unaffectedTickets = (await listRows(backend, 'tickets')).filter(
    ({status, reviewFlags}) => status === 'issued' && !reviewFlags.includes('voidRequested'),
  );
  expect(unaffectedTickets.filter(({id}) => model.voidedTicketIds.has(id))).toEqual([]);
}

export async function expectOneWinnerPerPass(backend, conflicts) {
  const admissions = (await listRows(backend, 'passScans')).filter(
    ({result}) => result === 'admit',
  );
  const admissionsByCode = groupBy(sortBy(admissions, 'usedAt', 'deviceId'), 'code');
  for (const {code, usedAt, usedByDeviceId} of await listRows(backend, 'passes')) {
    const [winner = {usedAt: null, deviceId: null}] = admissionsByCode[code] ?? [];
    expect([code, usedAt, usedByDeviceId]).toEqual([code, winner.usedAt, winner.deviceId]);
  }
  const laterAdmissions = Object.values(admissionsByCode).flatMap(group => group.slice(1));
  expect(conflicts.map(({id}) => id).sort()).toEqual(laterAdmissions.map(({id}) => id).sort());
}

/** Covers the tickets of interrupted actions too. */
export async function expectSameTicketStatuses(backend, {ticketService}) {
  const serverTickets = keyBy(await listRows(backend, 'tickets'), 'id');
  const localTickets = await ticketService.listTickets({}, -1);
  expect(localTickets.filter(({id, status}) => serverTickets[id]?.status !== status)).toEqual([]);
}

export async function expectSameReferenceData(services, newPhoneServices) {
  for (const name of REFERENCE_LIST_NAMES) {
    const [records, expectedRecords] = await Promise.all(
      [services, newPhoneServices].map(async ({database}) =>
        sortBy(await listReferenceRecords(database, name), 'id'),
      ),
    );
    expect({[name]: records}).toEqual({[name]: expectedRecords});
  }
}
