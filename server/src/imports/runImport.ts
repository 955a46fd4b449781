import type {ImportReport, ImportRow} from '@curbmark/domain/imports';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {getSettings} from '../settings/queries';
import type {ImportJob, ImportRequest} from './ImportJob';
import {planChanges, type Change} from './records/planChanges';
import {findStoredRecords, upsertRecords} from './records/queries';
import {runParser} from './runParser';

const PREVIEW_ROW_COUNT = 5;

async function verifyEvent(database: Database, eventId: string | undefined): Promise<void> {
  if (!eventId) {
    throw new HttpError(422, 'invalid', 'eventId: required for an import of passes');
  }
  await database
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => new HttpError(422, 'invalid', 'eventId: no event has this id'));
}

async function createJob(
  {database, clock}: ServerDependencies,
  request: ImportRequest,
): Promise<ImportJob> {
  const {defaultState, timeZone} = await getSettings(database);
  return {
    ...request,
    zones: await database.selectFrom('zones').select(['id', 'name']).execute(),
    defaultState,
    timeZone: timeZone ?? 'UTC',
    now: clock.getCurrentTime().toISOString(),
  };
}

async function importBatch(
  database: Database,
  {resource, dryRun}: ImportRequest,
  rows: ImportRow[],
): Promise<Change[]> {
  if (dryRun) {
    return planChanges(resource, rows, await findStoredRecords(database, resource, rows));
  }
  // Reading under the reference lock keeps two concurrent imports from creating the same record.
  return runReferenceTransaction(database, async transaction => {
    const changes = planChanges(
      resource,
      rows,
      await findStoredRecords(transaction, resource, rows),
    );
    // Skipping an unchanged record spares every phone its download.
    const records = changes.filter(({action}) => action !== 'none').map(({record}) => record);
    await upsertRecords(transaction, resource, records);
    return changes;
  });
}

function addChanges(report: ImportReport, changes: Change[]): void {
  for (const {action, record} of changes) {
    report.createdCount += Number(action === 'create');
    report.updatedCount += Number(action === 'update');
    if (report.previewRows.length < PREVIEW_ROW_COUNT) {
      report.previewRows.push(record);
    }
  }
}

/** Validates the whole file, then writes it in one short transaction per batch. */
export async function runImport(
  dependencies: ServerDependencies,
  request: ImportRequest,
): Promise<ImportReport> {
  const {database} = dependencies;
  if (request.resource === 'passes') {
    await verifyEvent(database, request.eventId);
  }
  const {summary, batches} = await runParser(await createJob(dependencies, request));
  const report: ImportReport = {...summary, createdCount: 0, updatedCount: 0, previewRows: []};
  try {
    for (const batch of batches) {
      const changes = await importBatch(database, request, JSON.parse(batch));
      addChanges(report, changes);
    }
  } catch (cause) {
    if (request.dryRun) {
      throw cause;
    }
    const writtenCount = report.createdCount + report.updatedCount;
    const message = `The import was interrupted after writing ${writtenCount} of ${report.rowCount} rows. Repeat it; that makes no duplicates`;
    throw Object.assign(new HttpError(503, 'importInterrupted', message), {cause});
  }
  return report;
}
