import { z } from 'zod';

/** Clients branch on the code and choose their own wording; `message` is for developers. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_sign_in_code: 400,
  invalid_receipt: 400,
  too_many_photos: 400,
  unauthenticated: 401,
  forbidden: 403,
  membership_required: 403,
  closet_read_only: 403,
  closet_limit_reached: 403,
  piece_limit_reached: 403,
  source_limit_reached: 403,
  photo_quota_exceeded: 403,
  not_found: 404,
  conflict: 409,
  last_closet: 409,
  duplicate_source: 409,
  duplicate_import: 409,
  already_decided: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  photo_resolution_too_high: 413,
  unsupported_image: 415,
  corrupt_image: 422,
  link_blocked: 422,
  link_not_found: 422,
  link_not_a_product: 422,
  link_timeout: 422,
  link_unreachable: 422,
  link_not_allowed: 422,
  link_too_large: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const linkErrorCodeSchema = errorCodeSchema.extract([
  'link_blocked',
  'link_not_found',
  'link_not_a_product',
  'link_timeout',
  'link_unreachable',
  'link_not_allowed',
  'link_too_large',
]);
export type LinkErrorCode = z.infer<typeof linkErrorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    /** Only `refreshSession` sets it, with the code `unauthenticated`. */
    isAccountDeleted: z.boolean().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
