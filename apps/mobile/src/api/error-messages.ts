import { LIMITS } from '@worthrobe/contract';
import { ApiError, type ApiErrorCode } from './api-error';

export const NEEDS_CONNECTION_MESSAGE = 'Needs a connection';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';
const MAX_PHOTO_SIZE_MEGABYTES = LIMITS.maxPhotoSizeBytes / 2 ** 20;

const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  offline: NEEDS_CONNECTION_MESSAGE,
  timeout: 'The server took too long to answer. Check your connection and try again.',
  cancelled: 'Cancelled.',
  invalid_response: "The server's answer couldn't be read. Try again, or update the app.",
  missing_file: 'That photo is no longer on this phone. Add it again.',
  invalid_request: "Some details weren't accepted. Check them and try again.",
  invalid_sign_in_code: 'That code is wrong or has expired. Check it, or request a new one.',
  invalid_receipt: "That purchase couldn't be verified. Try Restore.",
  too_many_photos: `A piece can have up to ${LIMITS.maxPhotosPerPiece} photos.`,
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: "Your account can't do that.",
  membership_required: 'This is part of the membership.',
  closet_read_only: 'This closet is read-only without a membership.',
  closet_limit_reached: "You've reached the number of closets your plan allows.",
  piece_limit_reached: "You've reached the number of pieces an account can hold.",
  source_limit_reached: "You've reached the limit on submitted sources. Withdraw one first.",
  photo_quota_exceeded: 'Your photo storage is full. Remove some photos first.',
  not_found: 'This is no longer available. It may have been deleted.',
  conflict: 'This was changed somewhere else. Check it and try again.',
  last_closet: "Your only closet can't be deleted.",
  duplicate_source: 'That link is already a source for this piece.',
  duplicate_import: "You've already imported this file.",
  already_decided: 'Another moderator has already decided this.',
  payload_too_large: "That's too much to send at once.",
  photo_too_large: `A photo can be at most ${MAX_PHOTO_SIZE_MEGABYTES} MB.`,
  photo_resolution_too_high: "That photo's resolution is too high. Choose a smaller one.",
  unsupported_image: "That file isn't a JPEG or HEIC photo.",
  corrupt_image: "That photo is damaged and can't be opened.",
  link_blocked: "That site doesn't let Worthrobe read its pages.",
  link_not_found: 'That page no longer exists.',
  link_not_a_product: "That page doesn't show a single product.",
  link_timeout: 'That site took too long to answer.',
  link_unreachable: "That site couldn't be reached.",
  link_not_allowed: 'Only links to public websites can be read.',
  link_too_large: 'That page is too large to read.',
  rate_limited: 'Too many tries. Wait a moment, then try again.',
  internal_error: 'Something went wrong on the server. Try again.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
};

/** The user's wording for any error. A field's validation message is already in that wording. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERIC_MESSAGE;
  return error.fields[0]?.message ?? MESSAGE_BY_ERROR_CODE[error.code];
}
