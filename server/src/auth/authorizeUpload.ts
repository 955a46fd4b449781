import type {FastifyRequest} from 'fastify';
import type {ServerDependencies} from '../dependencies';
import {hasSignedInOnDevice} from '../devices/queries';
import {HttpError} from '../http/errors';
import {getUser} from './accessControl';

export interface UploadMetadata {
  deviceId: string;
  uploadedById: string;
  receivedAt: string;
}

/** A user may upload another author's record only from a device on which that author signed in. */
export async function authorizeUpload(
  {database, clock}: ServerDependencies,
  request: FastifyRequest,
  authorId: string,
): Promise<UploadMetadata> {
  const {id, deviceId} = getUser(request);
  if (authorId !== id && !(await hasSignedInOnDevice(database, authorId, deviceId))) {
    throw new HttpError(
      403,
      'unknownAuthor',
      `officerId ${authorId} has never signed in on device ${deviceId}`,
    );
  }
  return {deviceId, uploadedById: id, receivedAt: clock.getCurrentTime().toISOString()};
}
