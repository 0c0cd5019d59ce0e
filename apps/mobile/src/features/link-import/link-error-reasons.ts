import { linkErrorCodeSchema, type LinkErrorCode } from '@worthrobe/contract';
import { ApiError, describeError } from '../../api';

/** A page that cannot be read is a result and not an error, and has the same wording as one. */
export const LINK_ERROR_REASONS = Object.fromEntries(
  linkErrorCodeSchema.options.map((code) => [code, describeError(new ApiError(code, code))]),
) as Record<LinkErrorCode, string>;
