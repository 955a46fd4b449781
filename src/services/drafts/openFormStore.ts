import {addDuration, HOUR_MS} from '@curbmark/domain/time';
import {defineStoredValue} from '../../database/appState';
import {runInBackground} from '../runInBackground';
import type {ServiceContext} from '../ServiceContext';

/** After this long, the record in an edit form is likely to be out of date. */
const MAX_AGE_MS = 12 * HOUR_MS;

interface Route {
  key: string;
  name: string;
  params?: object;
}

export interface OpenForm {
  /** The routes between the first screen and the form, from the bottom of the stack. */
  parentRoutes: Route[];
  route: Route;
  editedValues: Record<string, unknown>;
}

type StoredForm = OpenForm & {officerId: string; expiresAt: string};

const storedOpenForm = defineStoredValue<StoredForm | null>('openForm', null);

/** Holds the Admin form that has unsaved changes, because Android may end the process at any time. */
export interface OpenFormStore {
  /** Null if the form has expired or belongs to another user. */
  getOpenForm(): OpenForm | null;
  setOpenForm(form: OpenForm): void;
  clearOpenForm(): void;
}

export async function loadOpenFormStore({
  clock,
  database,
  sessionStore,
}: ServiceContext): Promise<OpenFormStore> {
  let currentForm = await storedOpenForm.readValue(database);

  function getOfficerId(): string | undefined {
    return sessionStore.session.getValue()?.officer.id;
  }

  function writeForm(form: StoredForm | null): void {
    currentForm = form;
    runInBackground(storedOpenForm.writeValue(database, form));
  }

  return {
    getOpenForm() {
      if (!currentForm || currentForm.officerId !== getOfficerId()) {
        return null;
      }
      return clock.getCurrentTime() < new Date(currentForm.expiresAt) ? currentForm : null;
    },
    setOpenForm(form) {
      const officerId = getOfficerId();
      if (officerId) {
        writeForm({...form, officerId, expiresAt: addDuration(clock.getCurrentTime(), MAX_AGE_MS)});
      }
    },
    clearOpenForm: () => writeForm(null),
  };
}
