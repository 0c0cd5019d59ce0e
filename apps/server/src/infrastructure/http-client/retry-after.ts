import type { HttpResponse } from './http-client';

/** The seconds to wait, from a Retry-After header that holds either seconds or an HTTP date. */
export function parseRetryAfter({ headers }: HttpResponse, now: Date): number | null {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - now.getTime()) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : null;
}
