import {amountSchema} from '@curbmark/domain/money';
import {parkingSessionSchema} from '@curbmark/domain/parkingSession';
import {
  classifySessions,
  MAX_PRIOR_TICKETS,
  type PlateQuery,
  type PlateRecords,
  type PlateStatusResponse,
} from '@curbmark/domain/plateRecords';
import {evaluatePlateStatus} from '@curbmark/domain/plateStatus';
import {scofflawEntrySchema} from '@curbmark/domain/reference';
import {listSimilarPlates} from '@curbmark/domain/similarPlates';
import {ticketSummarySchema} from '@curbmark/domain/ticket';
import {sql, type RawBuilder} from 'kysely';
import snakeCase from 'lodash/snakeCase';
import uniqBy from 'lodash/uniqBy';
import type {z} from 'zod';
import {PREPARED} from '../database/preparedStatements';
import type {Database} from '../database/schema';
import {selectStaleFeeds} from '../feeds/staleFeeds';
import {createAgeFilter} from '../reference/changeQueries';

/** Amounts are cast to text, which keeps them from becoming JSON numbers. */
function listColumns(schema: z.ZodObject): RawBuilder<unknown> {
  const columns = Object.entries(schema.shape).map(
    ([name, field]) => snakeCase(name) + (field === amountSchema ? '::text' : ''),
  );
  return sql.raw(columns.join(', '));
}

const SESSION_COLUMNS = listColumns(parkingSessionSchema);
const SCOFFLAW_COLUMNS = listColumns(scofflawEntrySchema);
const TICKET_COLUMNS = listColumns(ticketSummarySchema);

function aggregateRows<Rows>(select: RawBuilder<unknown>): RawBuilder<Rows> {
  return sql`(select coalesce(json_agg(selected), '[]') from (${select}) as selected)`;
}

function selectSessions({plate, spaceNumber}: PlateQuery, now: Date): RawBuilder<unknown> {
  const isRecent = createAgeFilter('sessions', now);
  // `is true` keeps the planner off the index on end_at, where it would read every recent session.
  // The subquery hides a null space number, for which PostgreSQL would plan each request anew.
  return sql`select ${SESSION_COLUMNS} from sessions
    where (plate = any(${[plate, ...listSimilarPlates(plate)]}) and (${isRecent}) is true)
      or (plate is null and space_number = (select ${spaceNumber}::text) and (${isRecent}))`;
}

/** Reads every table in one statement, which is one round trip and one snapshot. */
function readCandidates(database: Database, query: PlateQuery, now: Date) {
  const {plate, state} = query;
  const isVehicle = sql`plate = ${plate} and state = ${state}`;
  return database
    .selectFrom('settings')
    .select([
      'timeZone',
      aggregateRows<PlateRecords['sessions']>(selectSessions(query, now)).as('sessions'),
      aggregateRows<PlateRecords['permits']>(sql`select * from permits where ${isVehicle}`).as(
        'permits',
      ),
      sql<PlateRecords['scofflawEntry']>`(select to_json(entry) from (
        select ${SCOFFLAW_COLUMNS} from scofflaw_entries
        where ${isVehicle} order by boot_eligible desc limit 1) as entry)`.as('scofflawEntry'),
      aggregateRows<PlateRecords['chalkMarks']>(sql`
        select * from chalk_marks
        where plate = ${plate} and (state is null or state = ${state}) and cleared_at is null
          and ${createAgeFilter('chalkMarks', now)}`).as('chalkMarks'),
      aggregateRows<PlateRecords['tickets']>(sql`
        select ${TICKET_COLUMNS} from tickets where ${isVehicle}
        order by issued_at desc limit ${sql.lit(MAX_PRIOR_TICKETS)}`).as('tickets'),
      aggregateRows<PlateRecords['staleFeeds']>(selectStaleFeeds(now)).as('staleFeeds'),
    ])
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
}

export async function readPlateStatus(
  database: Database,
  query: PlateQuery,
  now: Date,
): Promise<PlateStatusResponse> {
  const {timeZone, ...candidates} = await readCandidates(database, query, now);
  const records = {...candidates, ...classifySessions(candidates.sessions, query, now)};
  const {verdict} = evaluatePlateStatus({
    ...records,
    zoneId: query.zoneId,
    timeZone: timeZone ?? 'UTC',
    now,
  });
  const similarPlates = uniqBy(
    records.similarSessions.filter(({plate}) => plate !== null),
    ({plate, state}) => `${plate} ${state}`,
  );
  return {...records, verdict, similarPlates, serverTime: now.toISOString()};
}
