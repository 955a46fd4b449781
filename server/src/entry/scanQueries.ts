import {getLookupKeys} from '@curbmark/domain/passCode';
import type {PassCandidate} from '@curbmark/domain/passScan';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import type {StoredScan} from './tables';

export async function listPassCandidates(
  database: Database,
  code: string,
): Promise<(PassCandidate & {id: string})[]> {
  const rows = await database
    .selectFrom('passes')
    .innerJoin('events', 'events.id', 'passes.eventId')
    .selectAll('passes')
    .select(['name', 'startsAt', 'endsAt'])
    .where(sql`lower(code collate "C")`, 'in', getLookupKeys(code))
    .execute();
  return rows.map(({eventId, name, startsAt, endsAt, ...pass}) => ({
    ...pass,
    event: {id: eventId, name, startsAt, endsAt},
  }));
}

/** Every row that `transaction` writes afterwards gets a higher version. */
export async function takeVersion(transaction: Database): Promise<number> {
  const {version} = await transaction
    .selectNoFrom(sql<number>`nextval('reference_version')`.as('version'))
    .executeTakeFirstOrThrow();
  return version;
}

/** Sets the pass's use to its earliest admission, so the order of uploads does not matter. */
export async function refreshPassUse(transaction: Database, passId: string): Promise<void> {
  const firstUse = await transaction
    .selectFrom('passScans')
    .select(['usedAt', 'deviceId as usedByDeviceId'])
    .where('admittedPassId', '=', passId)
    .where('undoneAt', 'is', null)
    .orderBy('usedAt')
    .orderBy('deviceId')
    .executeTakeFirst();
  await transaction
    .updateTable('passes')
    .set(firstUse ?? {usedAt: null, usedByDeviceId: null})
    .where('id', '=', passId)
    .execute();
}

export async function addToGateCount(
  transaction: Database,
  {eventId, deviceId, date, result}: StoredScan,
  increment: 1 | -1,
): Promise<void> {
  if (eventId === null) {
    return;
  }
  const column = `${result}Count` as const;
  const initialCounts = {admitCount: 0, alreadyUsedCount: 0, invalidCount: 0, [column]: increment};
  await transaction
    .insertInto('gateCounts')
    .values({eventId, deviceId, date, ...initialCounts})
    .onConflict(conflict =>
      conflict
        .columns(['eventId', 'deviceId', 'date'])
        .doUpdateSet(eb => ({[column]: eb(`gateCounts.${column}`, '+', increment)})),
    )
    .execute();
}
