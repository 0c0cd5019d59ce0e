import type {
  EndpointName,
  EndpointRequest,
  EndpointResponse,
  Endpoints,
} from '@worthrobe/contract';

type EndpointNameWith<Shape> = {
  [Name in EndpointName]: Endpoints[Name] extends Shape ? Name : never;
}[EndpointName];

type FileEndpointName = EndpointNameWith<{ response: { mediaType: string } }>;
type UploadEndpointName = EndpointNameWith<{ fileFieldName: string }>;
export type JsonEndpointName = Exclude<EndpointName, FileEndpointName | UploadEndpointName>;

export type ApiRequest<Name extends EndpointName> = EndpointRequest<Endpoints[Name]>;
export type ApiResponse<Name extends EndpointName> = EndpointResponse<Endpoints[Name]>;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  idempotencyKey?: string;
}

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** What an image view or a download needs in order to fetch a file itself. */
interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ApiClient {
  call<Name extends JsonEndpointName>(
    name: Name,
    request: ApiRequest<Name>,
    options?: CallOptions,
  ): Promise<ApiResponse<Name>>;
  upload<Name extends UploadEndpointName>(
    name: Name,
    request: ApiRequest<Name>,
    formData: FormData,
    options?: UploadOptions,
  ): Promise<ApiResponse<Name>>;
  buildFileSource<Name extends FileEndpointName>(
    name: Name,
    request: ApiRequest<Name>,
    accessToken: string,
  ): FileSource;
  /** Confirms the access token first, because a native download cannot refresh it. */
  getFileSource<Name extends FileEndpointName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<FileSource>;
}
