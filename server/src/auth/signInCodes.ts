import {pbkdf2, randomInt} from 'node:crypto';
import {promisify} from 'node:util';
import {CODE_LIFETIME_MIN, SIGN_IN_CODE_LENGTH} from '@curbmark/domain/auth';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';

const MAX_FAILED_ATTEMPTS = 5;
const REQUEST_WINDOW_MIN = 15;
const MAX_REQUESTS_PER_WINDOW = 5;
const HASH_ITERATIONS = 50_000;

/** A code has only 20 bits, so its hash is slow and salted with the address. */
async function hashCode(email: string, code: string): Promise<string> {
  const hash = await promisify(pbkdf2)(code, email, HASH_ITERATIONS, 32, 'sha256');
  return hash.toString('hex');
}

/** Replaces the code for `email`. The limit is per address, so a team can share one IP address. */
export async function createSignInCode(
  database: Database,
  email: string,
  now: Date,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeColumns = {
    codeHash: await hashCode(email, code),
    expiresAt: addDuration(now, CODE_LIFETIME_MIN * MINUTE_MS),
    failedAttemptCount: 0,
  };
  const windowStartedAt = now.toISOString();

  await database
    .updateTable('signInCodes')
    .set({requestCount: 0, windowStartedAt})
    .where('email', '=', email)
    .where('windowStartedAt', '<=', addDuration(now, -REQUEST_WINDOW_MIN * MINUTE_MS))
    .execute();
  const storedRow = await database
    .insertInto('signInCodes')
    .values({email, ...codeColumns, requestCount: 1, windowStartedAt})
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet({...codeColumns, requestCount: sql`sign_in_codes.request_count + 1`})
        .where('signInCodes.requestCount', '<', MAX_REQUESTS_PER_WINDOW),
    )
    .returning('email')
    .executeTakeFirst();
  if (!storedRow) {
    throw new HttpError(
      429,
      'rateLimited',
      `An address may request ${MAX_REQUESTS_PER_WINDOW} codes in ${REQUEST_WINDOW_MIN} minutes`,
    );
  }
  return code;
}

/** Returns true at most once per code. One statement counts and checks, so attempts cannot race. */
export async function consumeSignInCode(
  database: Database,
  {email, code}: {email: string; code: string},
  now: Date,
): Promise<boolean> {
  const codeHash = await hashCode(email, code);
  const updatedRow = await database
    .updateTable('signInCodes')
    .set({
      codeHash: sql`nullif(code_hash, ${codeHash})`,
      failedAttemptCount: sql`failed_attempt_count + (code_hash <> ${codeHash})::integer`,
      // The owner of the address has proved it, so the request limit starts again.
      requestCount: sql`case when code_hash = ${codeHash} then 0 else request_count end`,
    })
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', now.toISOString())
    .where('failedAttemptCount', '<', MAX_FAILED_ATTEMPTS)
    .returning('codeHash')
    .executeTakeFirst();
  return updatedRow?.codeHash === null;
}
