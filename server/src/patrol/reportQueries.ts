import type {TowBootReport} from '@curbmark/domain/report';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Database} from '../database/schema';

export async function hasReport(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('reports')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** The first upload fixes the content. A later one can record the release once. */
export async function storeReport(
  database: Database,
  report: TowBootReport & UploadMetadata,
): Promise<TowBootReport> {
  const {id, releasedAt, releasedById} = report;
  await database
    .insertInto('reports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({releasedAt, releasedById})
        .where('reports.releasedAt', 'is', null)
        .where('excluded.releasedAt', 'is not', null),
    )
    .execute();
  return database.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
