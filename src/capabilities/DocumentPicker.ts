export interface PickedDocument {
  fileName: string;
  appendToForm(form: FormData, fieldName: string): void;
  /** Deletes the app's temporary copy. It never rejects. */
  releaseDocument(): Promise<void>;
}

export type DocumentPickResult =
  {kind: 'picked'; document: PickedDocument} | {kind: 'cancelled' | 'tooLarge' | 'unreadable'};

export interface DocumentPicker {
  pickDocument(maxByteCount: number): Promise<DocumentPickResult>;
}
