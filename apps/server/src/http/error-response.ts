import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@worthrobe/contract';
import { ApiError } from './api-error';

/** A lost connection or a full disk, as Node and PostgreSQL (classes 08, 53 and 57) report it. */
const OUTAGE_CODE_PATTERN = /^(ECONN\w+|ENOTFOUND|ETIMEDOUT|EPIPE|ENOSPC|(08|53|57)\w{3})$/;
/** pg gives these errors no code. */
const OUTAGE_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && OUTAGE_CODE_PATTERN.test(String(error.code))) ||
    OUTAGE_MESSAGE_PATTERN.test(error.message) ||
    isOutage(error.cause)
  );
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return isOutage(error)
    ? new ApiError('service_unavailable', 'The database or the storage is unavailable')
    : new ApiError('internal_error', 'The request failed; its X-Request-Id locates the log entry');
}

export function createErrorResponse({ errorCode, message, details }: ApiError): Response {
  const { fields, isAccountDeleted, retryAfterSeconds } = details;
  const body: ErrorResponse = { error: { code: errorCode, message, fields, isAccountDeleted } };
  return Response.json(body, {
    status: HTTP_STATUS_BY_ERROR_CODE[errorCode],
    headers: retryAfterSeconds === undefined ? {} : { 'Retry-After': String(retryAfterSeconds) },
  });
}
