import {createTextSchema, idSchema, instantSchema} from '@curbmark/domain/fields';
import {normalizePlate} from '@curbmark/domain/plate';
import {REFERENCE_RESOURCES, type ReferenceResource} from '@curbmark/domain/reference';
import type {ReferenceRecord, ReferenceSearch} from '@curbmark/domain/referenceSearch';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';

interface SortOrder {
  column: string;
  valueSchema: z.ZodType<string>;
  isDescending?: boolean;
}

interface SearchPage {
  records: ReferenceRecord[];
  /** Null on the last page. */
  cursor: string | null;
  totalCount: number;
}

const ID_LENGTH = 36;
const sortTextSchema = createTextSchema(512);

const SORT_ORDERS: Record<ReferenceResource, SortOrder> = {
  'violation-codes': {column: 'code', valueSchema: sortTextSchema},
  zones: {column: 'name', valueSchema: sortTextSchema},
  permits: {column: 'plate', valueSchema: sortTextSchema},
  'scofflaw-entries': {column: 'plate', valueSchema: sortTextSchema},
  events: {column: 'startsAt', valueSchema: instantSchema, isDescending: true},
  passes: {column: 'code', valueSchema: sortTextSchema},
};

function createContainsFilter(column: string, text: string): RawBuilder<boolean> {
  return sql`strpos(lower(${sql.ref(column)}), lower(${text})) > 0`;
}

function createSearchFilter(resource: ReferenceResource, text: string): RawBuilder<boolean> {
  const plateFilter = sql<boolean>`strpos(plate, ${normalizePlate(text) || text}) > 0`;
  switch (resource) {
    case 'violation-codes':
      return sql`(${createContainsFilter('code', text)}
        or ${createContainsFilter('description', text)})`;
    case 'zones':
    case 'events':
      return createContainsFilter('name', text);
    case 'permits':
      return sql`(${plateFilter} or ${createContainsFilter('type', text)})`;
    case 'scofflaw-entries':
      return plateFilter;
    case 'passes':
      return createContainsFilter('code', text);
  }
}

function formatCursor({id, sortValue}: {id: string; sortValue: string}): string {
  return Buffer.from(id + sortValue).toString('base64url');
}

function createCursorFilter(cursor: string, order: SortOrder): RawBuilder<boolean> {
  const text = Buffer.from(cursor, 'base64url').toString();
  const position = z
    .object({id: idSchema, sortValue: order.valueSchema})
    .safeParse({id: text.slice(0, ID_LENGTH), sortValue: text.slice(ID_LENGTH)}).data;
  if (!position) {
    throw new HttpError(422, 'invalid', 'cursor: expected the cursor of an earlier page');
  }
  return sql`(${sql.ref(order.column)}, id) ${order.isDescending ? sql`<` : sql`>`}
    (${position.sortValue}, ${position.id})`;
}

export async function searchReferenceRecords(
  database: Database,
  resource: ReferenceResource,
  {search, eventId, cursor, limit}: ReferenceSearch,
): Promise<SearchPage> {
  const order = SORT_ORDERS[resource];
  const direction = order.isDescending ? sql`desc` : sql`asc`;
  const cursorFilter = cursor ? createCursorFilter(cursor, order) : sql`true`;
  const matchingRows = sql`${sql.table(REFERENCE_RESOURCES[resource])}
    where ${search ? createSearchFilter(resource, search) : sql`true`}
    and ${eventId ? sql`event_id = ${eventId}` : sql`true`}`;

  const [{rows}, count] = await Promise.all([
    sql<ReferenceRecord & {sortValue: string}>`
      select *, ${sql.ref(order.column)} as sort_value from ${matchingRows} and ${cursorFilter}
      order by sort_value ${direction}, id ${direction} limit ${limit + 1}`.execute(database),
    sql<{totalCount: number}>`select count(*) as total_count from ${matchingRows}`.execute(
      database,
    ),
  ]);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    records: rows.slice(0, limit),
    cursor: lastRow ? formatCursor(lastRow) : null,
    totalCount: count.rows[0]?.totalCount ?? 0,
  };
}
