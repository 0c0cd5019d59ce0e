import { Agent, fetch, type Headers, type Response } from 'undici';
import type { AddressPolicy } from './address-policy';
import { HttpClientError } from './http-client-error';
import { createRestrictedLookup } from './restricted-lookup';

/** The product token that site owners name in robots.txt. */
export const USER_AGENT_TOKEN = 'WorthrobeBot';

const USER_AGENT = `Mozilla/5.0 (compatible; ${USER_AGENT_TOKEN}/1.0; product page reader)`;
const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_MAX_SIZE_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const MAX_HEADER_SIZE_BYTES = 64 * 1024;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface HttpRequestOptions {
  accept?: string;
  /** One deadline for every redirect and the body. */
  timeoutMs?: number;
  /** Counted after decompression. */
  maxSizeBytes?: number;
  /** Called with each redirect's target, before the address policy checks it. */
  onRedirect?: (url: string) => void;
}

export interface HttpResponse {
  /** The URL after redirects. */
  url: string;
  status: number;
  headers: Headers;
  body: Buffer;
}

export interface HttpClient {
  /** Resolves for every HTTP status, and rejects only with an HttpClientError. */
  get: (url: string, options?: HttpRequestOptions) => Promise<HttpResponse>;
  close: () => Promise<void>;
}

async function readBody(response: Response, maxSizeBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxSizeBytes) {
      throw new HttpClientError('too_large', `body exceeds maxSizeBytes ${maxSizeBytes}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function toHttpClientError(error: unknown, signal: AbortSignal): HttpClientError {
  if (error instanceof HttpClientError) return error;
  if (signal.aborted) return new HttpClientError('timeout', 'request exceeded timeoutMs');
  if (error instanceof Error && error.cause instanceof HttpClientError) return error.cause;
  return new HttpClientError('unreachable', 'connection failed or the response was malformed');
}

export function createHttpClient(policy: AddressPolicy): HttpClient {
  const dispatcher = new Agent({
    connect: { lookup: createRestrictedLookup(policy), autoSelectFamily: true },
    maxHeaderSize: MAX_HEADER_SIZE_BYTES,
  });

  async function fetchWithRedirects(
    initialUrl: string,
    { accept = '*/*', maxSizeBytes = DEFAULT_MAX_SIZE_BYTES, onRedirect }: HttpRequestOptions,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
    let url = new URL(initialUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      if (!policy.isUrlAllowed(url)) {
        throw new HttpClientError('not_allowed', 'URL is disallowed by the address policy');
      }
      const response = await fetch(url, {
        dispatcher,
        signal,
        redirect: 'manual',
        headers: { accept, 'accept-language': 'en-US,en;q=0.9', 'user-agent': USER_AGENT },
      });
      const { status, headers } = response;
      const location = headers.get('location');
      if (location === null || !REDIRECT_STATUSES.includes(status)) {
        return { url: url.href, status, headers, body: await readBody(response, maxSizeBytes) };
      }
      await response.body?.cancel();
      url = new URL(location, url);
      onRedirect?.(url.href);
    }
    throw new HttpClientError('too_many_redirects', `redirectCount exceeds ${MAX_REDIRECT_COUNT}`);
  }

  return {
    async get(url, options = {}) {
      const signal = AbortSignal.timeout(options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      try {
        return await fetchWithRedirects(url, options, signal);
      } catch (error) {
        throw toHttpClientError(error, signal);
      }
    },
    close: () => dispatcher.destroy(),
  };
}
