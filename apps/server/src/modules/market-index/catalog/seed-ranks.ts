import { listSeedProducts } from './seed-products';

type RankedProduct = Record<'brand' | 'model' | 'colorway', string | null>;

function getRankKey({ brand, model, colorway }: RankedProduct): string {
  return `${brand}|${model}|${colorway}`;
}

/** Every model's best-known product, then every model's second, so no model fills a result. */
function buildRanks(): Map<string, number> {
  let indexInModel = 0;
  const ranked = listSeedProducts()
    .map((seed, index, seeds) => {
      indexInModel = seed.model === seeds[index - 1]?.model ? indexInModel + 1 : 0;
      return { seed, indexInModel };
    })
    .sort((left, right) => left.indexInModel - right.indexInModel);
  return new Map(ranked.map(({ seed }, rank) => [getRankKey(seed), rank]));
}

const RANKS = buildRanks();

/** Lower is better known. A product that is not in the seed catalog ranks last. */
export function getSeedRank(product: RankedProduct): number {
  return RANKS.get(getRankKey(product)) ?? RANKS.size;
}
