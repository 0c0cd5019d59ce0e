import type { FileSystem } from '../../src/device';

const CACHE_NAME = 'app-storage';

interface StoredFile {
  blob: Blob;
  uri: string;
}

const createStoredFile = (blob: Blob): StoredFile => ({ blob, uri: URL.createObjectURL(blob) });

async function loadStoredFiles(cache: Cache): Promise<Map<string, StoredFile>> {
  const files = new Map<string, StoredFile>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      files.set(new URL(request.url).pathname.slice(1), createStoredFile(await response.blob()));
    }
  }
  return files;
}

/** Keeps app storage in the Cache API, and in memory for the synchronous methods. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const cache = await caches.open(CACHE_NAME);
  const files = await loadStoredFiles(cache);
  return {
    async importFile(sourceUri, relativePath) {
      const blob = await (await fetch(sourceUri)).blob();
      await cache.put(`/${relativePath}`, new Response(blob));
      files.set(relativePath, createStoredFile(blob));
    },
    hasFile: async (relativePath) => files.has(relativePath),
    getFileUri: (relativePath) => files.get(relativePath)?.uri ?? 'about:blank',
    async deletePath(relativePath) {
      for (const path of files.keys()) {
        if (`${path}/`.startsWith(`${relativePath}/`)) {
          files.delete(path);
          await cache.delete(`/${path}`);
        }
      }
    },
    appendImagePart(formData, fieldName, relativePath) {
      formData.append(fieldName, files.get(relativePath)?.blob ?? new Blob());
    },
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    writeTemporaryFile: async (_fileName, text) => URL.createObjectURL(new Blob([text])),
    async downloadTemporaryFile({ url, headers }) {
      const response = await fetch(url, { headers });
      return { statusCode: response.status, uri: URL.createObjectURL(await response.blob()) };
    },
    // Object URLs are not stored, so there is nothing to delete.
    clearTemporaryFiles: async () => {},
  };
}
