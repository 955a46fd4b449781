import {idSchema} from '@curbmark/domain/fields';
import {MAX_PHOTO_BYTES} from '@curbmark/domain/photo';
import type {FastifyError, FastifyRequest} from 'fastify';
import {HttpError} from '../http/errors';
import type {Photo} from './tables';

/** Room for the boundaries, the part headers and the `id` field. */
const MAX_ENVELOPE_BYTES = 16 * 1024;

const MULTIPART_LIMITS = {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024};

const FILE_SIGNATURES = [
  {contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex')},
  {contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex')},
];

function createTooLargeError(): HttpError {
  return new HttpError(413, 'tooLarge', `Expected one file of at most ${MAX_PHOTO_BYTES} bytes`);
}

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const values = new Map<string, unknown>();
  try {
    for await (const part of request.parts({limits: MULTIPART_LIMITS})) {
      values.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // The parser's syntax errors have no status code, and would otherwise become a 500.
    const {statusCode, message} = error as FastifyError;
    throw statusCode === 413
      ? createTooLargeError()
      : new HttpError(422, 'invalid', `body: ${message}`);
  }
  return values;
}

/** The content type comes from the file's first bytes, because it is served back to other users. */
export async function readPhotoUpload(request: FastifyRequest): Promise<Photo> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_ENVELOPE_BYTES) {
    throw createTooLargeError();
  }
  const values = await readParts(request);
  const {data: id} = idSchema.safeParse(values.get('id'));
  if (!id) {
    throw new HttpError(422, 'invalid', 'id: expected a UUID');
  }
  const content = values.get('file');
  if (!Buffer.isBuffer(content)) {
    throw new HttpError(422, 'invalid', 'file: expected a file part');
  }
  const format = FILE_SIGNATURES.find(({signature}) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  if (!format) {
    throw new HttpError(422, 'invalid', 'file: expected a JPEG or PNG image');
  }
  return {id, content, contentType: format.contentType};
}
