import { emitNativeEvent, eventEmitterMethods } from './emit-event';
import { phoneState, readPhoneFile, type NetworkFile, type NetworkResponse } from './phone-state';

interface FilePart {
  fieldName: string;
  uri: string;
  name: string;
  type?: string;
}

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: FilePart[] };
  responseType: 'text' | 'base64' | 'blob';
}

type IosArguments = [request: NativeRequest, onCreated: (requestId: number) => void];
type AndroidArguments = [
  method: string,
  url: string,
  requestId: number,
  headers: [string, string][],
  data: NativeRequest['data'],
  responseType: NativeRequest['responseType'],
];

const blobs = new Map<string, Buffer>();
const activeRequestIds = new Set<number>();
let lastIosRequestId = 0;

function readFilePart({ fieldName, uri, name, type }: FilePart): NetworkFile {
  if (type === undefined) {
    throw new Error('Android requires a type on a multipart file part');
  }
  return { fieldName, name, type, bytes: readPhoneFile(uri) };
}

function encodeBody(requestId: number, bytes: Buffer, { responseType }: NativeRequest): unknown {
  if (responseType !== 'blob') {
    return bytes.toString(responseType === 'base64' ? 'base64' : 'utf8');
  }
  const blobId = `response-${requestId}`;
  blobs.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length };
}

function assertOnline(): void {
  if (!phoneState.isOnline) {
    throw new Error('The Internet connection appears to be offline.');
  }
}

async function getResponse(requestId: number, native: NativeRequest): Promise<NetworkResponse> {
  // A native module never calls back in the same tick.
  await Promise.resolve();
  assertOnline();
  const { method, url, headers, data } = native;
  const files = (data.formData ?? []).map(readFilePart);
  const request = { method, url, headers, body: data.string, files };
  phoneState.requests.push(request);
  const totalBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
  if (totalBytes > 0) {
    emitNativeEvent('didSendNetworkData', [requestId, Math.ceil(totalBytes / 2), totalBytes]);
  }
  const response = await phoneState.handleRequest(request);
  assertOnline();
  return response;
}

async function performRequest(requestId: number, request: NativeRequest): Promise<void> {
  const emitEvent = (eventName: string, ...payload: unknown[]) => {
    if (activeRequestIds.has(requestId)) {
      emitNativeEvent(eventName, [requestId, ...payload]);
    }
  };
  activeRequestIds.add(requestId);
  try {
    const { status, headers = {}, body } = await getResponse(requestId, request);
    emitEvent('didReceiveNetworkResponse', status, headers, request.url);
    emitEvent('didReceiveNetworkData', encodeBody(requestId, Buffer.from(body), request));
    emitEvent('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', String(error), false);
  }
  activeRequestIds.delete(requestId);
}

export function getLastRequestId(): number | undefined {
  return [...activeRequestIds].at(-1);
}

export function abortAllRequests(): void {
  activeRequestIds.clear();
  blobs.clear();
}

export const networkingModule = {
  ...eventEmitterMethods,
  sendRequest(...args: IosArguments | AndroidArguments) {
    if (args.length === 2) {
      const [request, onCreated] = args;
      lastIosRequestId += 1;
      onCreated(lastIosRequestId);
      void performRequest(lastIosRequestId, request);
      return;
    }
    const [method, url, requestId, headerPairs, data, responseType] = args;
    const headers = Object.fromEntries(headerPairs);
    void performRequest(requestId, { method, url, headers, data, responseType });
  },
  abortRequest: (requestId: number) => activeRequestIds.delete(requestId),
};

export const fileReaderModule = {
  readAsText: async ({ blobId }: { blobId: string }) => blobs.get(blobId)?.toString('utf8') ?? '',
};
