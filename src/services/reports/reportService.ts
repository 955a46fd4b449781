import type {Vehicle} from '@curbmark/domain/plate';
import {reportDraftSchema, type ReportDraft, type TowBootReport} from '@curbmark/domain/report';
import {deleteDraft, isDraftSubmitted} from '../../database/drafts';
import {
  listMergedReports,
  listRecentTowCompanies,
  upsertLocalReport,
  type MergedReport,
} from '../../database/localReports';
import {enqueueRecord} from '../../database/outbox';
import type {Database} from '../../database/schema';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';
import {enqueuePhotos} from '../photos/photoUploads';

const TOW_COMPANY_LIMIT = 4;

export interface ReportService {
  /** A second call with the same `draft.id` changes nothing. */
  submitReport(draft: ReportDraft): Promise<void>;
  /** Works offline and for any officer's boot. A boot that is already released stays as it is. */
  releaseBoot(id: string): Promise<void>;
  getReport(id: string): Promise<MergedReport>;
  /** Every officer's reports, newest first. */
  listVehicleReports(vehicle: Vehicle): Promise<MergedReport[]>;
  listRecentTowCompanies(): Promise<string[]>;
}

async function getReport(database: Database, id: string, now: Date): Promise<MergedReport> {
  const [report] = await listMergedReports(database, 'id', id, now);
  if (!report) {
    throw new ServiceError('notFound', `No report has id ${id}`);
  }
  return report;
}

function enqueueReport(transaction: Database, report: TowBootReport): Promise<void> {
  return enqueueRecord(transaction, {
    kind: 'report',
    recordId: report.id,
    authorId: report.releasedById ?? report.officerId,
    label: report.plate,
    payload: report,
    createdAt: report.releasedAt ?? report.reportedAt,
  });
}

export function createReportService(core: CoreServices): ReportService {
  const {clock, database, sessionStore, shiftStore, syncService} = core;

  async function insertReport(transaction: Database, draft: ReportDraft): Promise<void> {
    const {photoIds, ...fields} = reportDraftSchema.parse(draft);
    const report: TowBootReport = {
      ...fields,
      photoId: photoIds[0] ?? null,
      officerId: sessionStore.requireSession().officer.id,
      reportedAt: clock.getCurrentTime().toISOString(),
      releasedAt: null,
      releasedById: null,
    };
    await upsertLocalReport(transaction, report, shiftStore.requireOpenShift().id);
    await enqueueReport(transaction, report);
    await enqueuePhotos(transaction, photoIds, {
      authorId: report.officerId,
      label: report.plate,
      createdAt: report.reportedAt,
    });
    await deleteDraft(transaction, report.id);
  }

  return {
    submitReport(draft) {
      return syncService.commitRecords(['drafts', 'localReports'], async transaction => {
        if (!(await isDraftSubmitted(transaction, {kind: 'report', values: draft}))) {
          await insertReport(transaction, draft);
        }
      });
    },
    releaseBoot(id) {
      return syncService.commitRecords(['localReports'], async transaction => {
        const now = clock.getCurrentTime();
        const {syncState, ...report} = await getReport(transaction, id, now);
        if (report.releasedAt) {
          return;
        }
        const releasedReport = {
          ...report,
          releasedAt: now.toISOString(),
          releasedById: sessionStore.requireSession().officer.id,
        };
        await upsertLocalReport(transaction, releasedReport, null);
        await enqueueReport(transaction, releasedReport);
      });
    },
    getReport: id => getReport(database, id, clock.getCurrentTime()),
    async listVehicleReports({plate, state}) {
      const reports = await listMergedReports(database, 'plate', plate, clock.getCurrentTime());
      return reports.filter(report => report.state === state);
    },
    listRecentTowCompanies: () => listRecentTowCompanies(database, TOW_COMPANY_LIMIT),
  };
}
