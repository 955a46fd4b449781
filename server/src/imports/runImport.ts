import type {ImportReport, ImportResource, ImportRow} from '@curbmark/domain/imports';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {getSettings} from '../settings/queries';
import type {ImportJob, ImportRequest} from './ImportJob';
import {createImportError, type Problem} from './problems';
import {planChanges, type Change} from './records/planChanges';
import {findStoredRecords, upsertRecords} from './records/queries';
import {findPermitZone, findZoneRemoval} from './records/unlistedZones';
import {runParser, type ParserOutput} from './runParser';
import type {ZoneName} from './values/zones';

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

/** No row updates a permit for one of `keptZones`. */
async function planBatch(
  database: Database,
  resource: ImportResource,
  rows: ImportRow[],
  keptZones: ZoneName[],
): Promise<Change[]> {
  const storedRecords = await findStoredRecords(database, resource, rows);
  const updatableRecords = storedRecords.filter(record => !findPermitZone(record, keptZones));
  return planChanges(resource, rows, updatableRecords);
}

async function findUnlistedZoneProblem(
  database: Database,
  {resource, unlistedZoneAction}: ImportRequest,
  {batches, unlistedZones}: ParserOutput,
): Promise<Problem | undefined> {
  if (unlistedZoneAction || unlistedZones.length === 0) {
    return undefined;
  }
  for (const batch of batches) {
    const changes = await planBatch(database, resource, JSON.parse(batch), []);
    const problem = findZoneRemoval(changes, unlistedZones);
    if (problem) {
      return problem;
    }
  }
  return undefined;
}

async function importBatch(
  database: Database,
  {resource, dryRun}: ImportRequest,
  rows: ImportRow[],
  keptZones: ZoneName[],
): Promise<Change[]> {
  if (dryRun) {
    return planBatch(database, resource, rows, keptZones);
  }
  // Reading under the reference lock keeps two concurrent imports from creating the same record.
  return runReferenceTransaction(database, async transaction => {
    const changes = await planBatch(transaction, resource, rows, keptZones);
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
  const output = await runParser(await createJob(dependencies, request));
  const {summary, batches, unlistedZones} = output;
  const report: ImportReport = {...summary, createdCount: 0, updatedCount: 0, previewRows: []};
  const problem = await findUnlistedZoneProblem(database, request, output);
  if (problem) {
    const error = createImportError(problem, null, summary.layout.columnMapping.zoneIds);
    return {...report, errors: [error], errorCount: 1};
  }
  const keptZones = request.unlistedZoneAction === 'replace' ? [] : unlistedZones;
  try {
    for (const batch of batches) {
      const changes = await importBatch(database, request, JSON.parse(batch), keptZones);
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
