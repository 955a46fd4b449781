import type {StaleFeed} from '@curbmark/domain/parkingSession';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';

/** Holds for a row of `api_keys` that is a stale feed. */
export function createStaleFeedCondition(now: Date): RawBuilder<boolean> {
  return sql`scope = 'feed' and revoked_at is null
    and coalesce(last_request_at, created_at) + stale_after_min * interval '1 minute' < ${now}`;
}

export function selectStaleFeeds(now: Date): RawBuilder<StaleFeed> {
  return sql`
    select name, coalesce(last_request_at, created_at) as last_active_at
    from api_keys
    where ${createStaleFeedCondition(now)}
    order by name`;
}

export async function listStaleFeeds(database: Database, now: Date): Promise<StaleFeed[]> {
  return (await selectStaleFeeds(now).execute(database)).rows;
}
