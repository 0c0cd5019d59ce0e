import { getElementNames, getVisibleOffset, listAncestors } from '../page';
import { isInPeripheralBlock, listOwnAncestors, type PageContext } from '../page-context';
import { findNamedElements } from '../site-rules';
import { findPriceRole, type PriceRole } from './price-labels';
import { isNamedPrice, isSameMoney, type Money, type PriceMention } from './price-mentions';

export interface PriceCandidate extends PriceMention {
  role: PriceRole;
  isInMarkup: boolean;
  score: number;
}

/** Evidence that an amount is the product's price, on the scale of `scoreProximity` (0 to 6). */
const WEIGHTS = {
  siteRule: 10,
  inMarkup: 3.5,
  saleResult: 3,
  namedPrice: 1.5,
  namedCurrent: 1,
  bid: 1,
  noCurrencyMarker: -2,
  aboveNeighbor: -1.5,
  inProse: -2.5,
  repeatedLayout: -3,
  peripheral: -5,
  former: -8,
  other: -6,
};
const ROLE_WEIGHTS: Record<PriceRole, number> = {
  plain: 0,
  range: 0,
  bid: WEIGHTS.bid,
  sale_result: WEIGHTS.saleResult,
  former: WEIGHTS.former,
  other: WEIGHTS.other,
};
const CURRENT_NAME_PATTERN = /\b(?:sale|special|current|final|now|new|our|actual|reduced|main)\b/;
const MAX_CANDIDATE_COUNT = 120;
const MAX_NEIGHBOR_GAP = 40;
const MIN_PROSE_LENGTH = 70;
const MIN_REPEAT_COUNT = 3;

function scoreProximity({ page, heading }: PageContext, mention: PriceMention): number {
  if (!heading) return 1;
  const offset = getVisibleOffset(page, mention.start);
  const distanceBefore = getVisibleOffset(page, heading.start) - offset;
  // Prices usually follow the title, so the same distance before it counts double.
  const distance = Math.max(0, 2 * distanceBefore, offset - getVisibleOffset(page, heading.end));
  return 3.5 * Math.exp(-distance / 350) + 2.5 * Math.exp(-distance / 3000);
}

/** Equal for amounts at the same position in repeated blocks, such as product cards. */
function getLayoutKey({ element }: PriceMention): string {
  return listAncestors(element, 6)
    .map(({ tag, attributes }) => `${tag}.${attributes.class?.trim().split(' ')[0] ?? ''}`)
    .join();
}

function findRepeatedLayoutKeys(mentions: PriceMention[]): Set<string> {
  const parentsByKey = new Map<string, Set<unknown>>();
  for (const mention of mentions) {
    const key = getLayoutKey(mention);
    parentsByKey.set(key, (parentsByKey.get(key) ?? new Set()).add(mention.element.parent));
  }
  const repeated = [...parentsByKey].filter(([, parents]) => parents.size >= MIN_REPEAT_COUNT);
  return new Set(repeated.map(([key]) => key));
}

function findSiteRuleMention(
  { page, siteRule }: PageContext,
  candidates: PriceCandidate[],
): PriceCandidate | undefined {
  return findNamedElements(page, siteRule?.priceNames)
    .map(({ start, end }) =>
      candidates.find((mention) => mention.end > start && mention.start < end),
    )
    .find(Boolean);
}

/** Of two plain amounts side by side, the higher is usually the price before a discount. */
function isAboveNeighbor(candidate: PriceCandidate, candidates: PriceCandidate[]): boolean {
  return candidates.some(
    (other) =>
      other.role === 'plain' &&
      other.hasCurrencyMarker &&
      other.currency === candidate.currency &&
      other.cents < candidate.cents &&
      other.cents > candidate.cents / 5 &&
      Math.max(other.start - candidate.end, candidate.start - other.end) < MAX_NEIGHBOR_GAP,
  );
}

/** Scores each visible amount as the product's price, the best first. */
export function rankPriceCandidates(
  context: PageContext,
  mentions: PriceMention[],
  markupPrices: Money[],
): PriceCandidate[] {
  const repeatedLayoutKeys = findRepeatedLayoutKeys(mentions);

  const candidates = mentions
    .map((mention, index) => {
      const isInMarkup = markupPrices.some((price) => isSameMoney(price, mention));
      const score = scoreProximity(context, mention) + (isInMarkup ? WEIGHTS.inMarkup : 0);
      return { mention, index, isInMarkup, score };
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .sort((left, right) => left.index - right.index)
    .map(({ mention, index, isInMarkup, score }): PriceCandidate => {
      const { element } = mention;
      const ancestors = listOwnAncestors(context, element).slice(0, 4);
      const neighbors = { previous: mentions[index - 1], next: mentions[index + 1] };
      const role = findPriceRole(context.page, mention, ancestors, neighbors);
      const isNamed = isNamedPrice(element);
      const isCurrent = ancestors.some((own) => CURRENT_NAME_PATTERN.test(getElementNames(own)));
      const weights = [
        ROLE_WEIGHTS[role],
        isNamed ? WEIGHTS.namedPrice : 0,
        isNamed && isCurrent ? WEIGHTS.namedCurrent : 0,
        mention.hasCurrencyMarker ? 0 : WEIGHTS.noCurrencyMarker,
        !isNamed && element.end - element.start > MIN_PROSE_LENGTH ? WEIGHTS.inProse : 0,
        repeatedLayoutKeys.has(getLayoutKey(mention)) ? WEIGHTS.repeatedLayout : 0,
        isInPeripheralBlock(context, element) ? WEIGHTS.peripheral : 0,
      ];
      return {
        ...mention,
        role,
        isInMarkup,
        score: weights.reduce((sum, weight) => sum + weight, score),
      };
    });

  const siteRuleMention = findSiteRuleMention(context, candidates);
  if (context.siteRule?.isPriceExclusive && !siteRuleMention) return [];
  return candidates
    .map((candidate) => {
      const neighborWeight = isAboveNeighbor(candidate, candidates) ? WEIGHTS.aboveNeighbor : 0;
      const score =
        candidate === siteRuleMention
          ? Math.max(candidate.score, 2 * WEIGHTS.siteRule)
          : candidate.score + neighborWeight;
      return { ...candidate, score };
    })
    .sort((left, right) => right.score - left.score);
}
