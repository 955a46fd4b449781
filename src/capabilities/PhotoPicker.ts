/** Each URI names a temporary JPEG file that is upright and already resized for upload. */
export interface PhotoPicker {
  /** Opens the camera app. Resolves to null when the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Opens the gallery. Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the result of a `takePhoto` call during which Android ended the process, if any. */
  recoverPhoto(): Promise<string | null>;
}
