import type { NewSource, SourceDecision } from '@worthrobe/contract';
import type { Dependencies } from '../../src/infrastructure/dependencies';
import { extractSource } from '../../src/modules/evidence/page-fetches';
import { submitSource } from '../../src/modules/evidence/submissions';
import { decideSources } from '../../src/modules/moderation/source-decisions';
import { runUserWrite } from '../../src/modules/users/user-write';
import { createSampleListingUrl, type SampleShop } from '../sample-shop';
import type { SeededCollection } from './closets';
import { createAsk, createSale, createSampleListing, type SampleOffer } from './listings';
import { SAMPLE_PRODUCTS, type ProductKey } from './products';

interface SampleSubmission {
  productKey: ProductKey;
  offer: SampleOffer;
  /** The site blocks the server, so the submitter typed the price. */
  isBlocked?: boolean;
  typed?: Omit<NewSource, 'url'>;
  decision?: 'approve_as_similar' | { rejectionReason: string };
}

const SPEEDMASTER_HESALITE = {
  title: 'Omega Speedmaster Moonwatch Hesalite (sample)',
  styleCode: '310.30.42.50.01.001',
};

/** Every owner of a product submits its entries, each with a listing of their own. */
const SUBMISSIONS: SampleSubmission[] = [
  { productKey: 'speedmaster', offer: createSale(0.97, 4) },
  { productKey: 'speedmaster', offer: createSale(0.93, 9), isBlocked: true },
  {
    productKey: 'speedmaster',
    offer: { ...createAsk(0.92, 0), ...SPEEDMASTER_HESALITE },
    decision: 'approve_as_similar',
  },
  {
    productKey: 'speedmaster',
    offer: { ...createAsk(0.08, 0), title: 'Steel bracelet for Omega Speedmaster (sample)' },
    decision: { rejectionReason: 'This listing is for the bracelet only.' },
  },
  { productKey: 'dayDate', offer: createSale(0.96, 6) },
  {
    productKey: 'dayDate',
    offer: createAsk(1.08, 0),
    typed: { priceCents: 4_900_000, currency: 'USD' },
  },
  { productKey: 'dunkSyracuse', offer: createSale(1.03, 2) },
  { productKey: 'birkin', offer: { ...createAsk(0.9, 0), currency: 'EUR' } },
];

function createDecision(
  sourceId: string,
  decision: NonNullable<SampleSubmission['decision']>,
  { priceCents, priceDate }: { priceCents: number; priceDate: string },
): SourceDecision {
  const target = { sourceId, revision: 0 };
  if (decision !== 'approve_as_similar') {
    return { ...target, action: 'reject', reason: decision.rejectionReason };
  }
  const price = { priceCents, priceDate, currency: 'USD', priceType: 'ask' } as const;
  return {
    ...target,
    action: 'approve',
    values: { ...price, match: 'similar', isPriceSeen: false },
  };
}

/** Goes through the real submission, extraction and moderation code, against the sample shop. */
export async function seedSubmissions(
  dependencies: Dependencies,
  collections: readonly SeededCollection[],
  { shop, moderatorId, today }: { shop: SampleShop; moderatorId: string; today: string },
): Promise<void> {
  const ownedPieces = collections.flatMap(({ user, pieces }) =>
    pieces.filter(({ list }) => list === 'owned').map((piece) => ({ piece, ownerId: user.id })),
  );
  for (const { productKey, offer, isBlocked, typed, decision } of SUBMISSIONS) {
    const owners = ownedPieces.filter(({ piece }) => piece.productKey === productKey);
    for (const [ownerIndex, { piece, ownerId }] of owners.entries()) {
      const ownOffer = { ...offer, ratio: offer.ratio * (1 + 0.03 * ownerIndex) };
      const listing = createSampleListing(SAMPLE_PRODUCTS[productKey], ownOffer, today);
      const { priceCents, currency, saleDate: priceDate } = listing;
      const newSource: NewSource = isBlocked
        ? {
            url: `${shop.origin}/members/omega-speedmaster-moonwatch-sample?lot=${ownerIndex + 1}`,
            ...{ priceCents, currency, priceDate, priceType: 'sold', match: 'exact' },
          }
        : { url: createSampleListingUrl(shop.origin, listing), ...typed };

      const source = await runUserWrite(dependencies, ownerId, (write) =>
        submitSource(write, piece.id, newSource),
      );
      await extractSource(dependencies, { ownerId, sourceId: source.id });
      if (decision) {
        await decideSources(dependencies, moderatorId, [
          createDecision(source.id, decision, { priceCents, priceDate: today }),
        ]);
      }
    }
  }
}
