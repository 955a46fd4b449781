import {idParamsSchema} from '@curbmark/domain/fields';
import {MAX_PHOTO_BYTES} from '@curbmark/domain/photo';
import type {FastifyRequest} from 'fastify';
import {HttpError} from '../http/errors';
import {readFileUpload} from '../http/readFileUpload';
import type {Photo} from './tables';

const FILE_SIGNATURES = [
  {contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex')},
  {contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex')},
];

/** The content type comes from the file's first bytes, because it is served back to other users. */
export async function readPhotoUpload(request: FastifyRequest): Promise<Photo> {
  const {id, file} = await readFileUpload(request, idParamsSchema, MAX_PHOTO_BYTES);
  const {content} = file;
  const format = FILE_SIGNATURES.find(({signature}) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  if (!format) {
    throw new HttpError(422, 'invalid', 'file: expected a JPEG or PNG image');
  }
  return {id, content, contentType: format.contentType};
}
