import type {FileStore} from '../../src/capabilities/FileStore';

/** File names and their contents as data URIs. A Map fits. */
interface FileStorage {
  get(fileName: string): Promise<string | undefined> | string | undefined;
  set(fileName: string, dataUri: string): unknown;
  delete(fileName: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

/** Temporary URIs must be data URIs, which the photo picker's stand-ins return. */
export function createFileStoreStandIn(storage: FileStorage = new Map()): FileStore {
  return {
    async moveFile(temporaryUri, fileName) {
      await storage.set(fileName, temporaryUri);
    },
    findFileUri: async fileName => (await storage.get(fileName)) ?? null,
    async appendToForm(form, fieldName, fileName) {
      const dataUri = await storage.get(fileName);
      if (!dataUri) {
        throw new Error(`No file has fileName ${fileName}`);
      }
      const response = await fetch(dataUri);
      form.append(fieldName, await response.blob(), fileName);
    },
    listFileNames: async () => [...(await storage.keys())],
    async deleteFile(fileName) {
      await storage.delete(fileName);
    },
  };
}
