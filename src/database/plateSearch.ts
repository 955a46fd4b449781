import {normalizePlate} from '@curbmark/domain/plate';
import type {Permit, ScofflawEntry} from '@curbmark/domain/reference';
import {sql} from 'kysely';
import sortBy from 'lodash/sortBy';
import {parseDataColumn, type Json} from './json';
import type {Database} from './schema';

export type SearchableList = 'scofflawEntries' | 'permits';

export type PlateMatch = ScofflawEntry | Permit;

export interface PlateSearch {
  /** Any part of a plate, as typed. */
  text: string;
  lists: SearchableList[];
  limit: number;
}

/** Plates in which `text` occurs earliest come first, so an exact match leads. */
export async function searchPlates(
  database: Database,
  {text, lists, limit}: PlateSearch,
): Promise<PlateMatch[]> {
  const fragment = normalizePlate(text);
  const matches: PlateMatch[] = [];
  for (const list of lists) {
    // `plate` is a generated column. Scanning its index avoids parsing the JSON of every row.
    const {rows} = await sql<{data: Json<PlateMatch>}>`
      select data from ${sql.table(list)} indexed by ${sql.id(`${list}_plate`)}
      where instr(plate, ${fragment})
      order by instr(plate, ${fragment}), plate limit ${limit}
    `.execute(database);
    matches.push(...rows.map(parseDataColumn));
  }
  return sortBy(matches, ({plate}) => plate.indexOf(fragment), 'plate').slice(0, limit);
}
