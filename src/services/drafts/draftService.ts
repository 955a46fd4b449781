import {plateSchema} from '@curbmark/domain/plate';
import {
  deleteDraft,
  findLatestDraft,
  isDraftSubmitted,
  upsertDraft,
  type Draft,
  type StoredDraft,
} from '../../database/drafts';
import type {ServiceContext} from '../ServiceContext';

/** Calls take effect in the order in which they are made. */
export interface DraftService {
  /** While the plate is invalid nothing is stored, so this then deletes an earlier version. */
  saveDraft(draft: Draft): Promise<void>;
  discardDraft(id: string): Promise<void>;
  findLatestDraft(officerId: string): Promise<StoredDraft | null>;
}

export function createDraftService(context: ServiceContext): DraftService {
  const {changes, clock, database, sessionStore} = context;
  return {
    async saveDraft(draft) {
      const {officer} = sessionStore.requireSession();
      const updatedAt = clock.getCurrentTime().toISOString();
      await database.transaction().execute(async transaction => {
        if (!plateSchema.safeParse(draft.values.plate).success) {
          await deleteDraft(transaction, draft.values.id);
        } else if (!(await isDraftSubmitted(transaction, draft))) {
          await upsertDraft(transaction, officer.id, {...draft, updatedAt});
        }
      });
      changes.emitEvent(['drafts']);
    },
    async discardDraft(id) {
      await database.transaction().execute(transaction => deleteDraft(transaction, id));
      changes.emitEvent(['drafts']);
    },
    findLatestDraft: officerId => findLatestDraft(database, officerId),
  };
}
