export type HttpClientErrorCode =
  'not_allowed' | 'timeout' | 'too_large' | 'too_many_redirects' | 'unreachable';

/** No response was obtained. The message holds no URL, since users' links are personal data. */
export class HttpClientError extends Error {
  constructor(
    readonly code: HttpClientErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'HttpClientError';
  }
}
