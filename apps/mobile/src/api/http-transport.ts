import { ApiError } from './api-error';

interface HttpRequest<Body> {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Body;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text: string;
}

function createCancellationError(): ApiError {
  return new ApiError('cancelled', 'The request was aborted by its signal');
}

function createNetworkError(): ApiError {
  return new ApiError('offline', 'The request failed before a response arrived');
}

/** `timeoutMs` limits the whole exchange, including the response body. */
export async function sendJsonRequest(request: HttpRequest<unknown>): Promise<HttpResponse> {
  const { method, url, headers, body, timeoutMs, signal } = request;
  if (signal?.aborted) throw createCancellationError();

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method,
      headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    if (signal?.aborted) throw createCancellationError();
    if (controller.signal.aborted) throw new ApiError('timeout', `Exceeded timeoutMs ${timeoutMs}`);
    throw createNetworkError();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * Uses XMLHttpRequest because fetch reports no upload progress.
 * `timeoutMs` is an idle timeout: every progress event restarts it.
 */
export function sendMultipartRequest(
  request: HttpRequest<FormData>,
  onProgress?: (fraction: number) => void,
): Promise<HttpResponse> {
  const { method, url, headers, body, timeoutMs, signal } = request;
  if (signal?.aborted) return Promise.reject(createCancellationError());

  const xhr = new XMLHttpRequest();
  const abortRequest = (): void => xhr.abort();
  let idleTimer: ReturnType<typeof setTimeout>;
  const restartIdleTimer = (): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, timeoutMs);
  };

  return new Promise<HttpResponse>((resolve, reject) => {
    xhr.upload.addEventListener('progress', (event) => {
      restartIdleTimer();
      if (event.total > 0) onProgress?.(event.loaded / event.total);
    });
    xhr.addEventListener('load', () => resolve({ status: xhr.status, text: xhr.responseText }));
    xhr.addEventListener('error', () => reject(createNetworkError()));
    xhr.addEventListener('timeout', () => reject(createNetworkError()));
    xhr.addEventListener('abort', () =>
      reject(
        signal?.aborted
          ? createCancellationError()
          : new ApiError('timeout', `No upload progress within timeoutMs ${timeoutMs}`),
      ),
    );
    signal?.addEventListener('abort', abortRequest);

    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    restartIdleTimer();
    xhr.send(body);
  }).finally(() => {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  });
}
