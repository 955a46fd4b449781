import type {Zone} from '@curbmark/domain/reference';
import type {Shift} from '@curbmark/domain/shift';
import {sql} from 'kysely';
import {parseJson, serializeJson, type Json} from './json';
import type {Database} from './schema';

export interface ShiftTable extends Shift {
  /** A copy, so that the shift continues if a supervisor deletes the zone. */
  currentZone: Json<Zone>;
}

/** `zoneId` is where the shift started; `currentZone` is where the officer is now. */
export interface LocalShift extends Shift {
  currentZone: Zone;
}

export async function saveShift(database: Database, shift: LocalShift): Promise<void> {
  const row = {...shift, currentZone: serializeJson(shift.currentZone)};
  await database
    .insertInto('shifts')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function findLatestShift(
  database: Database,
  officerId: string,
): Promise<LocalShift | null> {
  const row = await database
    .selectFrom('shifts')
    .leftJoin('zones', join => join.on('zones.id', '=', sql<string>`currentZone ->> 'id'`))
    .selectAll('shifts')
    .select('zones.data as downloadedZone')
    .where('officerId', '=', officerId)
    .orderBy(sql`shifts.rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const {downloadedZone, ...shift} = row;
  return {...shift, currentZone: parseJson(downloadedZone ?? shift.currentZone)};
}
