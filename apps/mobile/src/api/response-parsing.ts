import { errorResponseSchema } from '@worthrobe/contract';
import type { z } from 'zod';
import { AccountDeletedError, ApiError } from './api-error';
import type { HttpResponse } from './http-transport';
import { parseJson } from './parse-json';

/** What a reverse proxy answers, without our error body, while the server restarts. */
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

/** Returns the validated body of a successful response, and throws an ApiError for any other. */
export function parseResponse({ status, text }: HttpResponse, schema: z.ZodType): unknown {
  if (status < 300) {
    const body = parseJson(text, schema);
    if (body !== undefined) return body;
  }

  const error = parseJson(text, errorResponseSchema)?.error;
  if (error?.isAccountDeleted) throw new AccountDeletedError(error.message);
  if (error !== undefined) throw new ApiError(error.code, error.message, error.fields);
  throw new ApiError(
    GATEWAY_ERROR_STATUSES.includes(status) ? 'service_unavailable' : 'invalid_response',
    `The body of a response with status ${status} does not match the contract`,
  );
}
