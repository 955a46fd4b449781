import {normalizePlate} from '@curbmark/domain/plate';
import type {ReportStatus} from '@curbmark/domain/report';
import type {ReportPage, ReportSearch} from '@curbmark/domain/ticketReview';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';
import {createPage, type PageRequest} from './pagination';

const STATUS_CONDITIONS: Record<ReportStatus, RawBuilder<boolean>> = {
  booted: sql`action = 'boot' and released_at is null`,
  released: sql`action = 'boot' and released_at is not null`,
  towed: sql`action = 'tow'`,
};

/** Lists boot and tow reports, newest first. */
export async function searchReports(
  database: Database,
  {search, status, cursor, limit}: ReportSearch & PageRequest,
): Promise<ReportPage> {
  let query = database
    .selectFrom('reports')
    .innerJoin('officers', 'officers.id', 'reports.officerId')
    .selectAll('reports')
    .select(['officers.name as officerName', 'badgeNo'])
    .orderBy('reportedAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(limit + 1);
  if (search) {
    query = query.where(sql<boolean>`starts_with(plate, ${normalizePlate(search)})`);
  }
  if (status) {
    query = query.where(STATUS_CONDITIONS[status]);
  }
  if (cursor) {
    query = query.where(
      sql<boolean>`(reported_at, reports.id) < (${cursor.instant}, ${cursor.id})`,
    );
  }
  const page = createPage(await query.execute(), limit, report => report.reportedAt);
  return {reports: page.rows, cursor: page.cursor};
}
