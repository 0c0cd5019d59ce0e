import type { ErrorCode, ErrorResponse } from '@worthrobe/contract';

/** Failures that the client detects, in addition to the codes that the server sends. */
type ClientErrorCode = 'offline' | 'timeout' | 'cancelled' | 'invalid_response' | 'missing_file';

export type ApiErrorCode = ErrorCode | ClientErrorCode;
export type FieldError = NonNullable<ErrorResponse['error']['fields']>[number];

/** `message` is for developers; show `describeError(error)` to users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields: FieldError[] = [],
  ) {
    super(message);
  }
}

/** The server confirmed that the session ended because its account was deleted. */
export class AccountDeletedError extends ApiError {
  constructor(message: string) {
    super('unauthenticated', message);
  }
}

export function hasErrorCode(error: unknown, ...errorCodes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.code);
}

/** No response arrived, so the server may or may not have handled the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout');
}
