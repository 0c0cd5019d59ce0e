import { getElementNames, getVisibleOffset, listAncestors, type PageElement } from '../page';
import { isInPeripheralBlock, listOwnAncestors, type PageContext } from '../page-context';
import { findNamedElements } from '../site-rules';
import { findPriceRole, type PriceRole } from './price-labels';
import { isNamedPrice, isSameMoney, type Money, type PriceMention } from './price-mentions';

export interface PriceCandidate extends PriceMention {
  role: PriceRole;
  isInMarkup: boolean;
  /** In navigation, a link or another product's card. */
  isPeripheral: boolean;
  score: number;
}

/** Evidence that an amount is the product's price, on the scale of `scoreProximity` (0 to 6). */
const WEIGHTS = {
  inMarkup: 3.5,
  namedPrice: 1.5,
  namedCurrent: 1,
  aboveNeighbor: -1.5,
  noCurrencyMarker: -2,
  inProse: -2.5,
  inTitle: -3,
  variantOption: -3,
  repeatedLayout: -4,
  peripheral: -5,
};
const ROLE_WEIGHTS: Record<PriceRole, number> = {
  sale_result: 3,
  labeled: 1,
  bid: 1,
  plain: 0,
  range: 0,
  named_former: -1,
  other: -6,
  former: -8,
};
const SITE_RULE_SCORE = 20;
const CURRENT_NAME_PATTERN = /\b(?:sale|special|current|final|now|new|our|actual|reduced|main)\b/;
const MAX_CANDIDATE_COUNT = 60;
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
  const amountsByKey = new Map<string, Map<unknown, number>>();
  for (const mention of mentions) {
    const key = getLayoutKey(mention);
    const amountsByParent = amountsByKey.get(key) ?? new Map<unknown, number>();
    amountsByKey.set(key, amountsByParent.set(mention.element.parent, mention.cents));
  }
  const repeated = [...amountsByKey].filter(
    ([, amounts]) => amounts.size >= MIN_REPEAT_COUNT && new Set(amounts.values()).size > 1,
  );
  return new Set(repeated.map(([key]) => key));
}

function findSiteRuleCandidate(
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
      (other.role === 'plain' || other.role === 'labeled') &&
      other.hasCurrencyMarker &&
      other.currency === candidate.currency &&
      other.cents < candidate.cents &&
      other.cents > candidate.cents / 5 &&
      Math.max(other.start - candidate.end, candidate.start - other.end) < MAX_NEIGHBOR_GAP,
  );
}

/** Sellers write retail prices into titles. */
function isPartOfTitle({ heading }: PageContext, { start, element }: PriceMention): boolean {
  const isInHeading = heading !== undefined && start >= heading.start && start < heading.end;
  return isInHeading && !isNamedPrice(element, 1);
}

function isVariantOption(element: PageElement): boolean {
  return (
    element.tag === 'label' || /\b(?:swatch\w*|radio|checkbox)\b/.test(getElementNames(element))
  );
}

function listWeights(mention: PriceMention, ancestors: PageElement[]): number[] {
  const { element } = mention;
  const isNamed = isNamedPrice(element, 4);
  const isCurrent = ancestors.some((own) => CURRENT_NAME_PATTERN.test(getElementNames(own)));
  return [
    isNamed ? WEIGHTS.namedPrice : 0,
    isNamed && isCurrent ? WEIGHTS.namedCurrent : 0,
    mention.hasCurrencyMarker ? 0 : WEIGHTS.noCurrencyMarker,
    !isNamed && element.end - element.start > MIN_PROSE_LENGTH ? WEIGHTS.inProse : 0,

    ancestors.some(isVariantOption) ? WEIGHTS.variantOption : 0,
  ];
}

function scoreMentions(
  context: PageContext,
  mentions: PriceMention[],
  markupPrices: Money[],
): PriceCandidate[] {
  const repeatedLayoutKeys = findRepeatedLayoutKeys(mentions);
  const shortlist = mentions
    .map((mention, index) => {
      const isInMarkup = markupPrices.some((price) => isSameMoney(price, mention));
      const baseScore = scoreProximity(context, mention) + (isInMarkup ? WEIGHTS.inMarkup : 0);
      return { mention, index, isInMarkup, baseScore };
    })
    .sort((left, right) => right.baseScore - left.baseScore)
    .slice(0, MAX_CANDIDATE_COUNT)
    .sort((left, right) => left.index - right.index);

  return shortlist.map(({ mention, index, isInMarkup, baseScore }) => {
    const ancestors = listOwnAncestors(context, mention.element).slice(0, 4);
    const surroundings = {
      ancestors,
      isInMarkup,
      previous: mentions[index - 1],
      next: mentions[index + 1],
    };
    const role = findPriceRole(context.page, mention, surroundings);
    const isPeripheral = isInPeripheralBlock(context, mention.element);
    const score = [
      ROLE_WEIGHTS[role],
      repeatedLayoutKeys.has(getLayoutKey(mention)) ? WEIGHTS.repeatedLayout : 0,
      isPeripheral ? WEIGHTS.peripheral : 0,
      isPartOfTitle(context, mention) ? WEIGHTS.inTitle : 0,
      ...listWeights(mention, ancestors),
    ].reduce((sum, weight) => sum + weight, baseScore);
    return { ...mention, role, isInMarkup, isPeripheral, score };
  });
}

/** Scores each visible amount as the product's price, the best first. */
export function rankPriceCandidates(
  context: PageContext,
  mentions: PriceMention[],
  markupPrices: Money[],
): PriceCandidate[] {
  const candidates = scoreMentions(context, mentions, markupPrices);
  const siteRuleCandidate = findSiteRuleCandidate(context, candidates);

  const aboveNeighbor = candidates.filter((candidate) => isAboveNeighbor(candidate, candidates));
  const discounted = aboveNeighbor.filter(
    ({ role, isPeripheral }) => !isPeripheral && (role === 'former' || role === 'named_former'),
  );

  function getFinalScore(candidate: PriceCandidate): number {
    if (candidate === siteRuleCandidate) return SITE_RULE_SCORE;
    // An amount shown once as the price before a discount is that wherever else it appears.
    const isDiscounted = discounted.some(
      (former) => former === candidate || (former.isInMarkup && isSameMoney(former, candidate)),
    );
    if (isDiscounted) return candidate.score + ROLE_WEIGHTS.former;
    return candidate.score + (aboveNeighbor.includes(candidate) ? WEIGHTS.aboveNeighbor : 0);
  }
  return candidates
    .map((candidate) => ({ ...candidate, score: getFinalScore(candidate) }))
    .sort((left, right) => right.score - left.score);
}
