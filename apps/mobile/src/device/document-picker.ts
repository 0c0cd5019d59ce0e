export interface PickedDocument {
  uri: string;
  fileName: string;
  fileSizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}
