export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Hands files and text to other apps. */
export interface ShareSheet {
  /**
   * Streams a response to a file that can be shared, and resolves to the HTTP status. Rejects when
   * the response does not arrive in full.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Resolves when the user has chosen an app or closed the sheet, as does `shareText`. */
  shareFile(fileName: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
