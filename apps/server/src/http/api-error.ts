import type { ErrorCode, ErrorResponse } from '@worthrobe/contract';

interface ApiErrorDetails {
  fields?: ErrorResponse['error']['fields'];
  isAccountDeleted?: boolean;
  retryAfterSeconds?: number;
}

/** An expected refusal. `message` is for developers and goes to the caller, not to the log. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** `userMessage` appears beside the form field at `path`. */
export function createFieldError(path: string, userMessage: string): ApiError {
  return new ApiError('invalid_request', `${path} is invalid`, {
    fields: [{ path, message: userMessage }],
  });
}
