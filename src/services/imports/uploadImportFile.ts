import {
  importReportSchema,
  type ImportOptions,
  type ImportReport,
  type ImportResource,
} from '@curbmark/domain/imports';
import {MINUTE_MS} from '@curbmark/domain/time';
import {ApiError, type ApiClient} from '../../api/apiClient';
import type {PickedDocument} from '../../capabilities/DocumentPicker';

/** Covers the upload of the largest file on mobile data, and its import. */
const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;
const REPORT_STATUSES = [200, 413, 422];

export interface ImportUpload extends ImportOptions {
  resource: ImportResource;
  document: PickedDocument;
  dryRun: boolean;
}

/** Resolves for a refused file too; the report then lists the errors. */
export async function uploadImportFile(
  api: ApiClient,
  {resource, document, ...fields}: ImportUpload,
): Promise<ImportReport> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  document.appendToForm(form, 'file');
  const {status, data} = await api.postForm(`/imports/${resource}`, form, {
    timeout: IMPORT_TIMEOUT_MS,
    validateStatus: responseStatus => REPORT_STATUSES.includes(responseStatus),
  });
  const {data: report} = importReportSchema.safeParse(data);
  if (!report) {
    throw new ApiError(status, data.code ?? 'serverError', data.message);
  }
  return report;
}
