/**
 * For work that no user waits for and that its next trigger repeats. Its failure must not fail the
 * check, save or download that triggered it, each of which reports a storage error itself.
 */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(() => {});
}
