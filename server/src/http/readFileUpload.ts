import type {FastifyError, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {HttpError} from './errors';

/** Room for the boundaries, the part headers and the text fields. */
const MAX_ENVELOPE_BYTES = 16 * 1024;
const FIELD_LIMITS = {files: 1, fields: 10, fieldSize: 8 * 1024};

interface UploadedFile {
  fileName: string;
  content: Buffer;
}

interface Parts {
  fields: Map<string, unknown>;
  file?: UploadedFile;
}

function createTooLargeError(maxFileBytes: number): HttpError {
  const megabytes = maxFileBytes / 1024 / 1024;
  return new HttpError(413, 'tooLarge', `Expected one file of at most ${megabytes} MB`);
}

async function readParts(request: FastifyRequest, maxFileBytes: number): Promise<Parts> {
  const parts: Parts = {fields: new Map()};
  try {
    for await (const part of request.parts({limits: {...FIELD_LIMITS, fileSize: maxFileBytes}})) {
      if (part.type === 'file') {
        // The next part arrives only after this one has been read.
        const file = {fileName: part.filename ?? '', content: await part.toBuffer()};
        parts.file = part.fieldname === 'file' ? file : undefined;
      } else if (part.value !== '') {
        parts.fields.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    // The parser's syntax errors have no status code, and would otherwise become a 500.
    const {statusCode, message} = error as FastifyError;
    throw statusCode === 413
      ? createTooLargeError(maxFileBytes)
      : new HttpError(422, 'invalid', `body: ${message}`);
  }
  return parts;
}

/** Reads a multipart body that has the file part `file` and the text fields of `fieldsSchema`. */
export async function readFileUpload<Fields extends object>(
  request: FastifyRequest,
  fieldsSchema: z.ZodType<Fields>,
  maxFileBytes: number,
): Promise<Fields & {file: UploadedFile}> {
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_ENVELOPE_BYTES) {
    throw createTooLargeError(maxFileBytes);
  }
  const {fields, file} = await readParts(request, maxFileBytes);
  const result = fieldsSchema.safeParse(Object.fromEntries(fields));
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new HttpError(422, 'invalid', messages.join('; '));
  }
  if (!file) {
    throw new HttpError(422, 'invalid', 'file: expected a file part');
  }
  return {...result.data, file};
}
