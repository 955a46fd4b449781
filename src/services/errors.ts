import {ApiError} from '../api/apiClient';
import {StorageError} from '../database/dialect';

/** A rule refused an operation. `code` is a key under `errors` in the translations. */
export class ServiceError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** The serializable form of an error. */
export interface Failure {
  code: string;
  message: string;
}

/** A mutation's `unwrap()` rejects with a Failure instead of an Error. */
function isFailure(value: unknown): value is Failure {
  return value instanceof Object && !(value instanceof Error) && 'code' in value;
}

export function convertToFailure(error: unknown): Failure {
  if (isFailure(error)) {
    return error;
  }
  if (error instanceof ApiError || error instanceof StorageError || error instanceof ServiceError) {
    return {code: error.code, message: error.message};
  }
  return {code: 'unexpected', message: String(error)};
}
