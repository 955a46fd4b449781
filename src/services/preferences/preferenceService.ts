import {defineStoredValue} from '../../database/appState';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import type {ServiceContext} from '../ServiceContext';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es';
  isSoundEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  isSoundEnabled: true,
};

const storedPreferences = defineStoredValue('preferences', DEFAULT_PREFERENCES);

export interface PreferenceService {
  preferences: ReadonlyObservable<Preferences>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function loadPreferenceService({
  database,
}: ServiceContext): Promise<PreferenceService> {
  const preferences = createObservable(await storedPreferences.readValue(database));
  return {
    preferences,
    async updatePreferences(changes) {
      preferences.setValue({...preferences.getValue(), ...changes});
      await storedPreferences.writeValue(database, preferences.getValue());
    },
  };
}
