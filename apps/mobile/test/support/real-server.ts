import type { NetworkRequest, NetworkResponse } from './fake-native/phone-state';
import { nodeGlobals } from './node-globals';
import {
  fetchJson,
  signInAccount,
  type AccountOptions,
  type ServerAccount,
} from './server-account';
import type { ServerUrls } from './server-process';

/** Starts the run's shared server on first use. */
export function getServerUrls(): Promise<ServerUrls> {
  return fetchJson(String(process.env.SERVER_LAUNCHER_URL));
}

export async function createServerAccount(options?: AccountOptions): Promise<ServerAccount> {
  return signInAccount(await getServerUrls(), options);
}

function encodeMultipartBody({ files }: NetworkRequest): FormData {
  const formData = new nodeGlobals.FormData();
  for (const { fieldName, name, type, bytes } of files) {
    formData.append(fieldName, new nodeGlobals.Blob([new Uint8Array(bytes)], { type }), name);
  }
  return formData;
}

/** Does the native networking module's part: sends the request to the server, and nowhere else. */
export async function forwardRequest(
  serverUrl: string,
  request: NetworkRequest,
): Promise<NetworkResponse> {
  const { url, method, headers } = request;
  if (!url.startsWith(`${serverUrl}/`)) {
    throw new Error(`url ${url} is outside serverUrl ${serverUrl}`);
  }
  const body = request.files.length > 0 ? encodeMultipartBody(request) : request.body;
  const response = await nodeGlobals.fetch(url, { method, headers, body });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  };
}
