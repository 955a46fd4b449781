import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import type {PasskeyTables} from './tables';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** An answered challenge stops counting, so a team behind one IP address stays far below this. */
export const MAX_OPEN_CHALLENGES_PER_IP = 200;

export async function storeChallenge(
  {database, clock}: ServerDependencies,
  challenge: Omit<PasskeyTables['passkeyChallenges'], 'expiresAt'>,
): Promise<void> {
  const now = clock.getCurrentTime();
  await database
    .deleteFrom('passkeyChallenges')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  const {openCount} = await database
    .selectFrom('passkeyChallenges')
    .select(eb => eb.fn.countAll<number>().as('openCount'))
    .where('ipAddress', '=', challenge.ipAddress)
    .executeTakeFirstOrThrow();
  if (openCount >= MAX_OPEN_CHALLENGES_PER_IP) {
    throw new HttpError(
      429,
      'rateLimited',
      `An IP address may have ${MAX_OPEN_CHALLENGES_PER_IP} unanswered challenges`,
    );
  }
  await database
    .insertInto('passkeyChallenges')
    .values({...challenge, expiresAt: addDuration(now, CHALLENGE_LIFETIME_MS)})
    .execute();
}

/** Returns true at most once per challenge. */
export async function consumeChallenge(
  {database, clock}: ServerDependencies,
  challenge: string,
  officerId: string | null,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('officerId', 'is not distinct from', officerId)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
