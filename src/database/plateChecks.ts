import type {PlateQuery} from '@curbmark/domain/plateRecords';
import type {Verdict} from '@curbmark/domain/plateStatus';
import type {Generated} from 'kysely';
import type {Database} from './schema';

export interface PlateCheckRecord extends PlateQuery {
  shiftId: string;
  verdict: Verdict;
  isScofflaw: boolean;
  checkedAt: string;
}

export interface PlateCheckTable extends Omit<PlateCheckRecord, 'isScofflaw'> {
  id: Generated<number>;
  isScofflaw: number;
}

export async function insertPlateCheck(database: Database, check: PlateCheckRecord): Promise<void> {
  await database
    .insertInto('plateChecks')
    .values({...check, isScofflaw: Number(check.isScofflaw)})
    .execute();
}

export async function updatePlateCheck(database: Database, check: PlateCheckRecord): Promise<void> {
  const {verdict, isScofflaw, zoneId, spaceNumber, shiftId, plate, state, checkedAt} = check;
  await database
    .updateTable('plateChecks')
    .set({verdict, isScofflaw: Number(isScofflaw), zoneId, spaceNumber})
    .where(eb => eb.and({shiftId, plate, state, checkedAt}))
    .execute();
}

/** Returns the latest check of each vehicle, newest first. */
export async function listRecentPlateChecks(
  database: Database,
  shiftId: string,
  limit: number,
): Promise<PlateCheckRecord[]> {
  const latestIds = database
    .selectFrom('plateChecks')
    .select(eb => eb.fn.max('id').as('id'))
    .where('shiftId', '=', shiftId)
    .groupBy(['plate', 'state']);
  const rows = await database
    .selectFrom('plateChecks')
    .selectAll()
    .where('id', 'in', latestIds)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({id, ...row}) => ({...row, isScofflaw: Boolean(row.isScofflaw)}));
}

export async function countPlateChecks(database: Database, shiftId: string): Promise<number> {
  const {checkCount} = await database
    .selectFrom('plateChecks')
    .select(eb => eb.fn.countAll<number>().as('checkCount'))
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  return checkCount;
}
