import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import {getLocalDateTime} from '@curbmark/domain/time';
import {ServiceError} from '../errors';
import type {ServiceContext} from '../ServiceContext';

export type ExportRequest =
  {resource: 'passes'; criteria: {eventId: string}} | {resource: 'tickets'; criteria: TicketSearch};

/** Downloads the matching records as CSV, straight to a file, and opens the share sheet. */
export async function shareExport(
  {api, capabilities: {shareSheet}, clock, sessionStore}: ServiceContext,
  {resource, criteria}: ExportRequest,
  timeZone: string,
): Promise<void> {
  // The time keeps a second export from replacing a file that another app has yet to read.
  const timestamp = getLocalDateTime(clock.getCurrentTime(), timeZone).replace(/\D/g, '-');
  const fileName = `${resource}-${timestamp}.csv`;
  const status = await shareSheet
    .downloadFile({
      url: api.getUri({url: `/exports/${resource}.csv`, params: criteria}),
      headers: {Authorization: `Bearer ${sessionStore.getToken()}`},
      fileName,
    })
    .catch(error => {
      throw new ServiceError('exportFailed', `The download of ${fileName} failed: ${error}`);
    });
  if (status !== 200) {
    throw new ServiceError(
      status === 401 ? 'unauthorized' : 'exportFailed',
      `Expected status 200 for ${fileName}, received ${status}`,
    );
  }
  await shareSheet.shareFile(fileName, 'text/csv');
}
