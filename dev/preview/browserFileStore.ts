import {createStore, del, get, keys, set} from 'idb-keyval';
import type {FileStore} from '../../src/capabilities/FileStore';
import {createFileStoreStandIn} from '../standIns/fileStore';

export function createBrowserFileStore(deviceName: string): FileStore {
  const store = createStore(`files:${deviceName}`, 'files');
  return createFileStoreStandIn({
    get: fileName => get<string>(fileName, store),
    set: (fileName, dataUri) => set(fileName, dataUri, store),
    delete: fileName => del(fileName, store),
    keys: () => keys<string>(store),
  });
}
