import type {Event, Pass} from '@curbmark/domain/event';
import {getLocalDateTime} from '@curbmark/domain/time';
import type {Database} from '../database/schema';
import type {OperatorCalendar} from '../review/operatorCalendar';
import {formatCsvHeader, formatCsvRows, formatIdentifier, type CsvColumns} from './csv';

export const PASS_BATCH_SIZE = 500;

const PASS_COLUMNS: CsvColumns<Pass & {eventName: string}> = {
  code: pass => formatIdentifier(pass.code),
  status: pass => (pass.revokedAt ? 'revoked' : pass.status),
  usedAtLocal: (pass, {timeZone}) => pass.usedAt && getLocalDateTime(pass.usedAt, timeZone),
  usedByDeviceId: pass => formatIdentifier(pass.usedByDeviceId),
  eventName: pass => pass.eventName,
};

/** Yields CSV text, with one query per batch. A code is unique in its event, so it is the cursor. */
export async function* exportPasses(
  database: Database,
  event: Event,
  calendar: OperatorCalendar,
): AsyncGenerator<string> {
  yield formatCsvHeader(PASS_COLUMNS);
  let cursor = '';
  while (true) {
    const passes = await database
      .selectFrom('passes')
      .selectAll()
      .where('eventId', '=', event.id)
      .where('code', '>', cursor)
      .orderBy('code')
      .limit(PASS_BATCH_SIZE)
      .execute();
    const lastPass = passes.at(-1);
    if (!lastPass) {
      return;
    }
    const records = passes.map(pass => ({...pass, eventName: event.name}));
    yield formatCsvRows(PASS_COLUMNS, records, calendar);
    cursor = lastPass.code;
  }
}
