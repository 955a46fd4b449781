import {VALIDATION_MESSAGES} from '@curbmark/domain/fields';
import type {FastifyError, FastifySchemaValidationError} from 'fastify';
import type {Server} from '../dependencies';

const MAX_REPORTED_ISSUES = 5;

export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function createNotFoundError(entityName: string, id: string): HttpError {
  return new HttpError(404, 'notFound', `No ${entityName} has id ${id}`);
}

export function formatIssue({
  instancePath,
  message = 'invalid',
}: Pick<FastifySchemaValidationError, 'instancePath' | 'message'>): string {
  const fieldName = instancePath.slice(1).replaceAll('/', '.') || 'body';
  return `${fieldName}: ${VALIDATION_MESSAGES[message] ?? message}`;
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error.validation) {
    const issues = error.validation.slice(0, MAX_REPORTED_ISSUES);
    return new HttpError(422, 'invalid', issues.map(formatIssue).join('; '));
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'tooLarge', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(422, 'invalid', error.message);
  }
  return new HttpError(500, 'serverError', 'Internal server error');
}

export function registerErrorHandlers(server: Server): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const {statusCode, code, message} =
      error instanceof HttpError ? error : convertToHttpError(error);
    if (statusCode >= 500) {
      request.log.error({err: error}, 'Request failed');
    }
    return reply.status(statusCode).type('application/json').send(JSON.stringify({code, message}));
  });

  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound', 'No route matches this method and path');
  });
}
