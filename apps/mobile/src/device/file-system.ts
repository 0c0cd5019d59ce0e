export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** FormData, whose file parts have a different type on each platform. */
export interface MultipartBody {
  append(fieldName: string, value: unknown): void;
}

/** App storage is addressed by relative path, because iOS moves it on every app update. */
export interface FileSystem {
  /** Copies `sourceUri` into app storage, creating the parent directory. */
  importFile(sourceUri: string, relativePath: string): Promise<void>;
  hasFile(relativePath: string): Promise<boolean>;
  getFileUri(relativePath: string): string;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deletePath(relativePath: string): Promise<void>;
  /** Adds a stored image to a multipart request body. */
  appendImagePart(formData: MultipartBody, fieldName: string, relativePath: string): void;
  /** Reads a picked document. The caller decodes it, so it can reject an unknown encoding. */
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes UTF-8 text to the cache directory and returns its URI, for sharing. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Downloads to the cache directory. `uri` is valid only when `statusCode` is 200. */
  downloadTemporaryFile(download: FileDownload): Promise<{ statusCode: number; uri: string }>;
  /** Deletes every file that `writeTemporaryFile` or `downloadTemporaryFile` created. */
  clearTemporaryFiles(): Promise<void>;
}
