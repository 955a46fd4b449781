/** A private directory of JPEG files that the system never clears. */
export interface FileStore {
  moveFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Resolves to a URI that `Image` can show, or to null when the file does not exist. */
  findFileUri(fileName: string): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}
