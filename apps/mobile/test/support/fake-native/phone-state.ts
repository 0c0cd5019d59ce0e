export interface NetworkFile {
  fieldName: string;
  name: string;
  type: string;
  bytes: Buffer;
}

export interface NetworkRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  files: NetworkFile[];
}

export interface NetworkResponse {
  status: number;
  headers?: Record<string, string>;
  body: string | Buffer;
}

/** A rejection is a network failure. */
export type RequestHandler = (
  request: NetworkRequest,
) => NetworkResponse | Promise<NetworkResponse>;

function createPhoneState() {
  const handleRequest: RequestHandler = ({ url }) => {
    throw new Error(`No request handler is set for ${url}`);
  };
  return {
    isOnline: true,
    handleRequest,
    /** Every request that left the phone, in order. */
    requests: [] as NetworkRequest[],
    asyncStorage: new Map<string, string>(),
    secureStorage: new Map<string, string>(),
    /** File contents by URI. */
    files: new Map<string, Buffer>(),
    clipboardText: '',
    exitAppCount: 0,
  };
}

/** What the operating system holds. It survives an app restart and is reset before each test. */
export const phoneState = createPhoneState();

export function resetPhoneState(): void {
  Object.assign(phoneState, createPhoneState());
}

export function readPhoneFile(uri: string): Buffer {
  const bytes = phoneState.files.get(uri);
  if (bytes === undefined) {
    throw new Error(`No file exists at ${uri}`);
  }
  return bytes;
}
