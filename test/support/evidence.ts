import {randomUUID} from 'node:crypto';
import {OFFICER} from '../../dev/seed/testLogins';
import {SAMPLE_PHOTO_URI} from '../../dev/standIns/photoPicker';
import {buildTicketDraft} from './builders';

export const SAMPLE_JPEG = Buffer.from(SAMPLE_PHOTO_URI.split(',')[1], 'base64');

export function buildReportDraft(overrides = {}) {
  return {
    id: randomUUID(),
    plate: 'XYZ789',
    state: 'CA',
    action: 'boot',
    locationText: '118 Main St',
    ...overrides,
  };
}

/** An upload with only the required fields. */
export function buildReport(overrides = {}) {
  const {locationText, ...fields} = buildReportDraft();
  return {...fields, officerId: OFFICER.id, reportedAt: '2027-01-08T21:00:00.000Z', ...overrides};
}

export async function issueTicketWithPhoto({photoService, ticketService}) {
  const photoIds = await photoService.pickPhotos(1);
  const ticket = await ticketService.issueTicket(buildTicketDraft({photoIds}));
  return {ticket, photoId: photoIds[0]};
}

/** Leaves each photo upload of `device` unanswered. */
export function stallPhotoUploads(device) {
  device.network.setInterceptor((request, sendRequest) =>
    request.url === '/photos' ? new Promise(() => {}) : sendRequest(request),
  );
}
