import type {ReportDraft} from '@curbmark/domain/report';
import type {TicketDraft} from '@curbmark/domain/ticket';
import {parseJson, serializeJson, type Json} from './json';
import type {Database} from './schema';

export interface DraftValues {
  ticket: TicketDraft;
  report: ReportDraft;
}
export type DraftKind = keyof DraftValues;

/** A form's values as typed, which may be invalid. `values.id` becomes the record's ID. */
export type Draft<Kind extends DraftKind = DraftKind> = {
  [Name in Kind]: {kind: Name; values: DraftValues[Name]};
}[Kind];

export type StoredDraft = Draft & {updatedAt: string};

export interface DraftTable {
  id: string;
  officerId: string;
  data: Json<Draft>;
  updatedAt: string;
}

export async function upsertDraft(
  database: Database,
  officerId: string,
  {updatedAt, ...draft}: StoredDraft,
): Promise<void> {
  await database
    .replaceInto('drafts')
    .values({id: draft.values.id, officerId, data: serializeJson(draft), updatedAt})
    .execute();
}

export async function deleteDraft(database: Database, id: string): Promise<void> {
  await database.deleteFrom('drafts').where('id', '=', id).execute();
}

export async function findLatestDraft(
  database: Database,
  officerId: string,
): Promise<StoredDraft | null> {
  const row = await database
    .selectFrom('drafts')
    .select(['data', 'updatedAt'])
    .where('officerId', '=', officerId)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? {...parseJson(row.data), updatedAt: row.updatedAt} : null;
}

/** Whether `draft` has already become a ticket or a report. */
export async function isDraftSubmitted(database: Database, draft: Draft): Promise<boolean> {
  const row = await database
    .selectFrom(draft.kind === 'ticket' ? 'localTickets' : 'localReports')
    .select('id')
    .where('id', '=', draft.values.id)
    .executeTakeFirst();
  return row !== undefined;
}
