import type {Database} from './schema';

/** Runs the queries of `callback` on one snapshot, so that a commit between two of them is unseen. */
export function readInSnapshot<Result>(
  database: Database,
  callback: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(callback);
}
