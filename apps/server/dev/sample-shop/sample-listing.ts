import { categorySchema, conditionSchema } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';
import { z } from 'zod';

const hexColorSchema = z.string().regex(/^#[\da-f]{6}$/i);

const sampleListingSchema = z.object({
  title: z.string(),
  brand: z.string(),
  category: categorySchema,
  styleCode: z.string().nullish(),
  colorway: z.string().nullish(),
  size: z.string().nullish(),
  condition: conditionSchema.nullish(),
  priceCents: z.int(),
  currency: z.string().length(3),
  state: z.enum(['ask', 'sold', 'ended']),
  saleDate: z.iso.date().nullish(),
  /** The page then shows an accepted best offer, so its price is extracted as unconfirmed. */
  isBestOffer: z.boolean().optional(),
  colors: z.tuple([hexColorSchema, hexColorSchema, hexColorSchema]).readonly().optional(),
});
export type SampleListing = z.infer<typeof sampleListingSchema>;

/** The URL of a page that shows `listing`. It carries the listing, so the shop stores nothing. */
export function createSampleListingUrl(origin: string, listing: SampleListing): string {
  const slug = normalizeSearchText(listing.title).replace(/[^a-z\d]+/g, '-');
  const token = Buffer.from(JSON.stringify(listing)).toString('base64url');
  return `${origin}/archive/${token}/${slug}`;
}

export function decodeSampleListing(token: string): SampleListing | undefined {
  try {
    return sampleListingSchema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
