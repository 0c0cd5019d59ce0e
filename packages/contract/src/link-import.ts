import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { linkErrorCodeSchema } from './errors';
import {
  calendarDateSchema,
  categorySchema,
  conditionSchema,
  httpUrlSchema,
  idSchema,
} from './primitives';

export const extractedListingSchema = z.object({
  title: z.string(),
  brand: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** `priceCents` and `currency` are both set or both null. */
  priceCents: z.int().nullable(),
  currency: z.string().nullable(),
  priceConfirmed: z.boolean(),
  styleCode: z.string().nullable(),
  barcode: z.string().nullable(),
  colorway: z.string().nullable(),
  size: z.string().nullable(),
  condition: conditionSchema.nullable(),
  category: categorySchema.nullable(),
  state: z.enum(['ask', 'sold', 'ended']),
  saleDate: calendarDateSchema.nullable(),
});
export type ExtractedListing = z.infer<typeof extractedListingSchema>;

/** What the URL alone says about the product. */
export const urlSuggestionSchema = z.object({
  name: z.string().nullable(),
  brand: z.string().nullable(),
  category: categorySchema.nullable(),
  styleCode: z.string().nullable(),
});
export type UrlSuggestion = z.infer<typeof urlSuggestionSchema>;

export const linkExtractionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('extracted'),
    listing: extractedListingSchema,
    photoKey: idSchema.nullable(),
  }),
  z.object({
    status: z.literal('failed'),
    errorCode: linkErrorCodeSchema,
    suggestion: urlSuggestionSchema,
  }),
]);
export type LinkExtraction = z.infer<typeof linkExtractionSchema>;

export const linkImportEndpoints = {
  extractLink: defineEndpoint({
    method: 'post',
    path: '/link/extract',
    summary: 'Extract the listing on a product page',
    access: 'user',
    body: z.object({
      url: httpUrlSchema,
      /** Store the listing's image as one of the caller's photos. */
      storeImage: z.boolean().default(true),
    }),
    response: linkExtractionSchema,
  }),
};
