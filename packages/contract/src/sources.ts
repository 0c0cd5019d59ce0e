import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { linkErrorCodeSchema } from './errors';
import { estimateSchema } from './estimates';
import { exchangeRateSchema } from './exchange-rates';
import { pieceParamsSchema } from './pieces';
import {
  calendarDateSchema,
  centsSchema,
  conditionSchema,
  currencySchema,
  httpUrlSchema,
  idSchema,
  matchSchema,
  priceTypeSchema,
  timestampSchema,
} from './primitives';

export const sourceStatusSchema = z.enum(['active', 'pending', 'rejected']);
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const sourceSchema = z.object({
  id: idSchema,
  pieceId: idSchema,
  url: z.string(),
  domain: z.string(),
  title: z.string(),
  priceCents: z.int().nullable(),
  currency: z.string(),
  /** Null without a price or an exchange rate; such a source is listed and not counted. */
  priceUsdCents: z.int().nullable(),
  exchangeRate: exchangeRateSchema.nullable(),
  priceType: priceTypeSchema,
  priceConfirmed: z.boolean(),
  /** The day of the sale or ask; null for an imported price with no date. */
  priceDate: calendarDateSchema.nullable(),
  match: matchSchema,
  /** Why it is similar, such as "Another colorway"; under review, also why "exact" is in doubt. */
  matchReason: z.string().nullable(),
  size: z.string().nullable(),
  isOtherSize: z.boolean(),
  condition: conditionSchema.nullable(),
  origin: z.enum(['research', 'user']),
  status: sourceStatusSchema,
  rejectionReason: z.string().nullable(),
  extractionErrorCode: linkErrorCodeSchema.nullable(),
  observedAt: timestampSchema,
});
export type Source = z.infer<typeof sourceSchema>;

export const sourcePriceCentsSchema = centsSchema.refine(
  (priceCents) => priceCents !== 0,
  'Enter a price above zero.',
);

export const sourceChangesSchema = z
  .strictObject({
    priceCents: sourcePriceCentsSchema.nullable(),
    currency: currencySchema,
    priceType: priceTypeSchema,
    match: matchSchema,
    priceDate: calendarDateSchema.nullable(),
  })
  .partial();
export type SourceChanges = z.infer<typeof sourceChangesSchema>;

export const newSourceSchema = sourceChangesSchema.extend({
  id: idSchema.optional(),
  url: httpUrlSchema,
});
export type NewSource = z.infer<typeof newSourceSchema>;

export const evidenceSchema = z.object({
  sources: z.array(sourceSchema),
  estimate: estimateSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const sourceParamsSchema = z.object({ sourceId: idSchema });

export const sourceEndpoints = {
  listSources: defineEndpoint({
    method: 'get',
    path: '/pieces/{pieceId}/sources',
    summary: "List a piece's sources",
    access: 'user',
    params: pieceParamsSchema,
    response: evidenceSchema,
  }),
  researchPiece: defineEndpoint({
    method: 'post',
    path: '/pieces/{pieceId}/research',
    summary: "Run market research, recompute the estimate and write the day's first snapshot",
    access: 'user',
    params: pieceParamsSchema,
    /** `isFetching` is true while slower page fetches finish in a job. */
    response: evidenceSchema.extend({ isFetching: z.boolean() }),
  }),
  submitSource: defineEndpoint({
    method: 'post',
    path: '/pieces/{pieceId}/sources',
    summary: 'Submit a source for review',
    access: 'user',
    params: pieceParamsSchema,
    body: newSourceSchema,
    response: sourceSchema,
  }),
  updateSource: defineEndpoint({
    method: 'patch',
    path: '/sources/{sourceId}',
    summary: 'Edit a submitted source, which returns it to review',
    access: 'user',
    params: sourceParamsSchema,
    body: sourceChangesSchema,
    response: evidenceSchema,
  }),
  withdrawSource: defineEndpoint({
    method: 'delete',
    path: '/sources/{sourceId}',
    summary: 'Withdraw a submitted source',
    access: 'user',
    params: sourceParamsSchema,
    response: evidenceSchema,
  }),
  markSourceSimilar: defineEndpoint({
    method: 'post',
    path: '/sources/{sourceId}/not-my-piece',
    summary: 'Move a research source to the similar products permanently',
    access: 'user',
    params: sourceParamsSchema,
    response: evidenceSchema,
  }),
};
