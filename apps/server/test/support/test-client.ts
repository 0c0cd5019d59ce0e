import {
  endpoints,
  errorResponseSchema,
  type Endpoint,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
  type Endpoints,
  type ErrorResponse,
} from '@worthrobe/contract';

/** Untyped, so that a test can send invalid input. A FormData body goes as multipart. */
export interface RawRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface TestClient {
  /** Returns the response, whatever its status. */
  send(name: EndpointName, request?: RawRequest): Promise<Response>;
  /** Returns the JSON of a successful response, and throws for any other. */
  call<Name extends EndpointName>(
    name: Name,
    request?: EndpointRequest<Endpoints[Name]> & Pick<RawRequest, 'headers'>,
  ): Promise<EndpointResponse<Endpoints[Name]>>;
  /** Returns the error of a refused request, and throws for a successful one. */
  callForError(name: EndpointName, request?: RawRequest): Promise<ErrorResponse['error']>;
}

type Fetch = (path: string, init: RequestInit) => Response | Promise<Response>;

function buildPath({ path }: Endpoint, { params = {}, query = {} }: RawRequest): string {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value as string | number));
  }
  const pathname = path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return `${pathname}?${search.toString()}`;
}

export function createTestClient(
  fetchPath: Fetch,
  getAccessToken?: () => string | Promise<string>,
): TestClient {
  async function send(name: EndpointName, request: RawRequest = {}): Promise<Response> {
    const { body } = request;
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetchPath(buildPath(endpoints[name], request), {
      method: endpoints[name].method.toUpperCase(),
      headers: {
        ...(getAccessToken ? { Authorization: `Bearer ${await getAccessToken()}` } : {}),
        ...(isJson ? { 'Content-Type': 'application/json' } : {}),
        ...request.headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  return {
    send,
    async call(name, request) {
      const response = await send(name, request as RawRequest);
      if (response.ok) return (await response.json()) as never;
      throw new Error(`${name} returned ${response.status}: ${await response.text()}`);
    },
    async callForError(name, request) {
      const response = await send(name, request);
      if (response.ok) throw new Error(`${name} succeeded, but an error was expected`);
      return errorResponseSchema.parse(await response.json()).error;
    },
  };
}
