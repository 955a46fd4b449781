import type {ImportReport, ImportResource} from '@curbmark/domain/imports';
import type {AxiosInstance, AxiosResponse} from 'axios';

/** Uploads CSV text or XLSX bytes. */
export function postImport(
  client: AxiosInstance,
  resource: ImportResource,
  content: string | Buffer,
  fields: Record<string, string> = {},
): Promise<AxiosResponse<ImportReport>> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  const fileName = typeof content === 'string' ? 'list.csv' : 'list.xlsx';
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return client.post(`/imports/${resource}`, form);
}
