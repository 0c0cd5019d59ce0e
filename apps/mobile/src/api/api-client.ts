import {
  endpoints,
  IDEMPOTENCY_KEY_HEADER,
  type Endpoint,
  type EndpointName,
} from '@worthrobe/contract';
import type { z } from 'zod';
import type { ConnectivityStore } from '../state/connectivity-store';
import { ApiError } from './api-error';
import type { ApiClient, ApiResponse } from './api-types';
import { createAuthorizer, type AuthorizerOptions } from './authorizer';
import { sendJsonRequest, sendMultipartRequest, type HttpResponse } from './http-transport';
import { buildRequestUrl } from './request-url';
import { parseResponse } from './response-parsing';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions extends AuthorizerOptions {
  serverUrl: string;
  connectivityStore: ConnectivityStore;
}

interface RequestHead {
  method: string;
  url: string;
  headers: Record<string, string>;
}

function createAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, connectivityStore } = options;
  const authorize = createAuthorizer(options, (refreshToken) =>
    client.call('refreshSession', { body: { refreshToken } }),
  );

  async function executeRequest<Name extends EndpointName>(
    name: Name,
    request: object,
    send: (head: RequestHead) => Promise<HttpResponse>,
  ): Promise<ApiResponse<Name>> {
    if (!connectivityStore.getState().isConnected) {
      throw new ApiError('offline', `${name} was not sent: the device has no network link`);
    }

    const endpoint: Endpoint = endpoints[name];
    const sendAndParse = async (headers: Record<string, string>): Promise<ApiResponse<Name>> => {
      const url = buildRequestUrl(serverUrl, endpoint.path, request);
      const response = await send({ method: endpoint.method.toUpperCase(), url, headers });
      connectivityStore.setState({ isServerReachable: true });
      return parseResponse(response, endpoint.response as z.ZodType) as ApiResponse<Name>;
    };
    return endpoint.access === 'public'
      ? sendAndParse({})
      : authorize((accessToken) => sendAndParse(createAuthorizationHeader(accessToken)));
  }

  const client: ApiClient = {
    call: (name, request, { signal, timeoutMs = REQUEST_TIMEOUT_MS, idempotencyKey } = {}) =>
      executeRequest(name, request, (head) =>
        sendJsonRequest({
          ...head,
          headers: idempotencyKey
            ? { ...head.headers, [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }
            : head.headers,
          body: 'body' in request ? request.body : undefined,
          timeoutMs,
          signal,
        }),
      ),

    upload: (name, request, formData, { signal, onProgress } = {}) =>
      executeRequest(name, request, (head) =>
        sendMultipartRequest(
          { ...head, body: formData, timeoutMs: REQUEST_TIMEOUT_MS, signal },
          onProgress,
        ),
      ),

    buildFileSource: (name, request, accessToken) => ({
      uri: buildRequestUrl(serverUrl, endpoints[name].path, request as object),
      headers: createAuthorizationHeader(accessToken),
    }),

    async getFileSource(name, request) {
      await client.call('getCurrentUser', {});
      return authorize((accessToken) =>
        Promise.resolve(client.buildFileSource(name, request, accessToken)),
      );
    },
  };
  return client;
}
