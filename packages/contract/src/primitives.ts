import { z } from 'zod';
import { LIMITS } from './limits';

// Validation messages in this package appear beside form fields, so they are in the user's words.

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= '1800-01-01', 'Enter a date after 1800.');
export const emptyResponseSchema = z.object({});

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Use a 3-letter currency code.');

/** An amount in the ISO 4217 minor unit of its currency: $12.50 is 1250, ¥33,000 is 33000. */
export const centsSchema = z
  .int('Enter a valid amount.')
  .min(0, "A price can't be negative.")
  .max(LIMITS.maxAmountCents, 'That amount is too large.');

/** PostgreSQL rejects NUL in text and unpaired surrogates in JSON. */
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => STORABLE_TEXT_PATTERN.test(text), 'Remove the unreadable characters.');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** A pattern, because React Native's `URL` accepts invalid input and `z.url()` accepts `javascript:`. */
const HTTP_URL_PATTERN =
  /^https?:\/\/(?:[^\s/?#@:.[\]\\]+(?:\.[^\s/?#@:.[\]\\]+)*\.?|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#]\S*)?$/i;

export const httpUrlSchema = z
  .string()
  .trim()
  .max(LIMITS.maxUrlLength, { error: 'A link can have at most 2,048 characters.', abort: true })
  .refine(
    (url) => HTTP_URL_PATTERN.test(url) && STORABLE_TEXT_PATTERN.test(url),
    'Enter a full link that starts with http:// or https://.',
  );

export const pageQuerySchema = z.object({ cursor: createTextSchema(200).optional() });

/** Null on the last page. */
export const nextCursorSchema = z.string().nullable();

export const categorySchema = z.enum([
  'sneakers',
  'watch',
  'jewelry',
  'bag',
  'apparel',
  'accessory',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;

export const conditionSchema = z.enum(['new', 'like_new', 'good', 'fair', 'poor']);
export type Condition = z.infer<typeof conditionSchema>;

export const priceTypeSchema = z.enum(['ask', 'sold', 'historical', 'unknown']);
export type PriceType = z.infer<typeof priceTypeSchema>;

export const matchSchema = z.enum(['exact', 'similar']);
export type Match = z.infer<typeof matchSchema>;
