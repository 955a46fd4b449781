import type {Database} from './schema';

export interface AppStateTable {
  key: string;
  value: string;
}

export interface StoredValue<Value> {
  readValue(database: Database): Promise<Value>;
  writeValue(database: Database, value: Value): Promise<void>;
}

/** Declares one JSON value in the `appState` table. `key` is part of the storage format. */
export function defineStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return {
    async readValue(database) {
      const row = await database
        .selectFrom('appState')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? JSON.parse(row.value) : defaultValue;
    },
    async writeValue(database, value) {
      await database
        .replaceInto('appState')
        .values({key, value: JSON.stringify(value)})
        .execute();
    },
  };
}
