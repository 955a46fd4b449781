import {addDuration, MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import {ApiError} from '../../api/apiClient';
import type {OutboxFailure} from '../../database/outbox';
import {convertToFailure} from '../errors';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];

/** Sending the same record again cannot change these answers. */
const PERMANENT_STATUSES = [403, 413, 422];

export function evaluateFailure(
  error: unknown,
  previousAttemptCount: number,
  now: Date,
): OutboxFailure {
  const isPermanent = error instanceof ApiError && PERMANENT_STATUSES.includes(error.status ?? 0);
  const delayMs = isPermanent ? undefined : RETRY_DELAYS_MS[previousAttemptCount];
  const {code, message} = convertToFailure(error);
  return {
    state: delayMs === undefined ? 'error' : 'pending',
    attemptCount: previousAttemptCount + 1,
    nextAttemptAt: delayMs === undefined ? null : addDuration(now, delayMs),
    errorCode: code,
    errorMessage: message,
  };
}
