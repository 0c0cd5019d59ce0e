import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../device';

const FILE_SCHEME = 'file://';
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/exports`;
/** The server builds a report before it sends the first byte. */
const DOWNLOAD_READ_TIMEOUT_MS = 120_000;

const getStoragePath = (relativePath: string): string => `${DocumentDirectoryPath}/${relativePath}`;

async function prepareTemporaryPath(fileName: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The library does not percent-decode a file URI. It opens Android's content:// URIs as given. */
function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export const fileSystem: FileSystem = {
  async importFile(sourceUri, relativePath) {
    const path = getStoragePath(relativePath);
    await mkdir(path.slice(0, path.lastIndexOf('/')));
    await copyFile(convertUriToPath(sourceUri), path);
  },
  hasFile: (relativePath) => exists(getStoragePath(relativePath)),
  getFileUri: (relativePath) => convertPathToUri(getStoragePath(relativePath)),
  deletePath: (relativePath) => deleteIfExists(getStoragePath(relativePath)),
  appendImagePart(formData, fieldName, relativePath) {
    // Android rejects a part without a type. The server detects the real one.
    const uri = fileSystem.getFileUri(relativePath);
    formData.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
  },
  async readBytes(uri) {
    // This encoding is Latin-1: one character for each byte.
    const text = await readFile(convertUriToPath(uri), 'ascii');
    const bytes = new Uint8Array(text.length);
    for (let index = 0; index < text.length; index++) {
      bytes[index] = text.charCodeAt(index);
    }
    return bytes;
  },
  async writeTemporaryFile(fileName, text) {
    const path = await prepareTemporaryPath(fileName);
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },
  async downloadTemporaryFile({ url, headers, fileName }) {
    const path = await prepareTemporaryPath(fileName);
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: DOWNLOAD_READ_TIMEOUT_MS,
    }).promise;
    return { statusCode, uri: convertPathToUri(path) };
  },
  clearTemporaryFiles: () => deleteIfExists(TEMPORARY_DIRECTORY),
};
