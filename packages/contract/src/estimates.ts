import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from './primitives';

export const confidenceSchema = z.enum(['good', 'limited', 'none']);
export type Confidence = z.infer<typeof confidenceSchema>;

/** Describes the prices that the median and the range cover. */
export const estimateBasisSchema = z.object({
  kind: z.enum(['exact_sales', 'exact_prices', 'similar_prices']),
  saleCount: z.int(),
  askCount: z.int(),
  historicalCount: z.int(),
  unknownTypeCount: z.int(),
  unconfirmedCount: z.int(),
  otherSizeCount: z.int(),
  /** The dates are null when no price has a known date. */
  earliestDate: calendarDateSchema.nullable(),
  medianDate: calendarDateSchema.nullable(),
  latestDate: calendarDateSchema.nullable(),
});
export type EstimateBasis = z.infer<typeof estimateBasisSchema>;

/** Amounts are USD cents. The range is null with fewer than two prices. */
export const estimateSchema = z.object({
  valueCents: z.int().nullable(),
  lowCents: z.int().nullable(),
  highCents: z.int().nullable(),
  confidence: confidenceSchema,
  exactCount: z.int(),
  similarCount: z.int(),
  basis: estimateBasisSchema.nullable(),
  /** What the owner can add when the piece's details are too vague for an exact match. */
  identityHint: z.string().optional(),
  computedAt: timestampSchema,
});
export type Estimate = z.infer<typeof estimateSchema>;
