import {zoneInputSchema} from '@curbmark/domain/reference';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {createNotFoundError, HttpError} from '../http/errors';

const MAX_LISTED_CODES = 100;

interface UnmappedZoneCode {
  feedId: string;
  zoneCode: string;
  sessionCount: number;
}

/** Returns the most used codes that no zone lists in its `feedCodes`. */
export function listUnmappedZoneCodes(database: Database): Promise<UnmappedZoneCode[]> {
  return database
    .selectFrom('sessions')
    .select(['feedId', 'zoneCode', database.fn.countAll<number>().as('sessionCount')])
    .where('zoneId', 'is', null)
    .where('cancelled', '=', false)
    .groupBy(['feedId', 'zoneCode'])
    .orderBy('sessionCount', 'desc')
    .orderBy('zoneCode')
    .limit(MAX_LISTED_CODES)
    .execute();
}

/** Adds `zoneCode` to a zone without replacing the zone, which could undo another user's edit. */
export function addFeedCode(database: Database, zoneId: string, zoneCode: string): Promise<void> {
  return runReferenceTransaction(database, async transaction => {
    const zone = await transaction
      .selectFrom('zones')
      .select('feedCodes')
      .where('id', '=', zoneId)
      .executeTakeFirstOrThrow(() => createNotFoundError('zone', zoneId));
    const feedCodes = [...new Set([...zone.feedCodes, zoneCode])];
    if (!zoneInputSchema.shape.feedCodes.safeParse(feedCodes).success) {
      throw new HttpError(
        422,
        'invalid',
        `feedCodes: a zone cannot list ${feedCodes.length} codes`,
      );
    }
    await transaction.updateTable('zones').set({feedCodes}).where('id', '=', zoneId).execute();
  });
}
