import {del, get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {Keychain} from '../../src/capabilities/DeviceCapabilities';
import type {SqlExecutor} from '../../src/capabilities/SqlExecutor';
import {createSqlJsExecutor} from '../standIns/sqlExecutor';

/** sql.js lives in memory, so every committed write saves a snapshot to IndexedDB. */
export async function openBrowserDatabase(deviceName: string): Promise<SqlExecutor> {
  const key = `database:${deviceName}`;
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  const database = new Database(await get<Uint8Array>(key));
  const executor = createSqlJsExecutor(database);
  let isInTransaction = false;

  return {
    async executeSql(statement, parameters) {
      if (/^(begin|commit|rollback)/.test(statement)) {
        isInTransaction = statement.startsWith('begin');
      }
      const rows = await executor.executeSql(statement, parameters);
      // export() reopens the database, which would roll an open transaction back.
      if (!isInTransaction && !/^\s*(select|pragma)/.test(statement)) {
        await set(key, database.export());
      }
      return rows;
    },
  };
}

export function createBrowserKeychain(deviceName: string): Keychain {
  const key = `token:${deviceName}`;
  return {
    getToken: async () => (await get<string>(key)) ?? null,
    setToken: token => set(key, token),
    deleteToken: () => del(key),
  };
}
