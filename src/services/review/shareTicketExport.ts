import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import {getLocalDateTime} from '@curbmark/domain/time';
import {ServiceError} from '../errors';
import type {ServiceContext} from '../ServiceContext';

/** Downloads the matching tickets as CSV, straight to a file, and opens the share sheet. */
export async function shareTicketExport(
  {api, capabilities: {shareSheet}, clock, sessionStore}: ServiceContext,
  criteria: TicketSearch,
  timeZone: string,
): Promise<void> {
  // The time keeps a second export from replacing a file that another app has yet to read.
  const timestamp = getLocalDateTime(clock.getCurrentTime(), timeZone).replace(/\D/g, '-');
  const fileName = `tickets-${timestamp}.csv`;
  const status = await shareSheet
    .downloadFile({
      url: api.getUri({url: '/exports/tickets.csv', params: criteria}),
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
