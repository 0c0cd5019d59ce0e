export interface SharedFile {
  uri: string;
  mimeType: string;
  fileName: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
