import type { Category, Condition } from '@worthrobe/contract';
import { normalizeSearchText } from './search-text';

/** The first matching pattern decides, so "like new" and "worn once" precede "new" and "worn". */
const CONDITION_PATTERNS: readonly (readonly [Condition, RegExp])[] = [
  [
    'poor',
    /\b(poor|bad|damaged|broken|beat(ers?)?|incomplete|for parts|not working|heavily (used|worn))\b/,
  ],
  [
    'like_new',
    /\b((like|as|near|almost|nearly) new|new with (defects|imperfections)|vv?nds|nds|pads|mint|pristine|excellent|euc|worn once|tried on|open box)\b/,
  ],
  ['fair', /\b(fair|acceptable|satisfactory|well (used|worn))\b/],
  [
    'new',
    /^(?!(used|worn)\b|.*\b(not new|pre ?owned)\b).*\b(new|dead ?stock|ds|dswt|b?nib|b?nwt|b?nwot|nwb|nos|unworn|unused|(never|not) (been )?(worn|used)|sealed)\b/,
  ],
  ['good', /\b(good|great|used|worn|pre ?(owned|loved)|second ?hand|v?guc|refurbished)\b/],
];

/** Ordered so that the head noun decides: a "watch chain" is rare, a "chain bag" is common. */
const CATEGORY_PATTERNS: readonly (readonly [Category, RegExp])[] = [
  ['sneakers', /\b(sneakers?|trainers?|kicks|shoes?|footwear)\b/],
  ['watch', /\b((wrist)?watch(es)?|timepieces?|chronographs?)\b/],
  ['bag', /\b((hand)?bags?|purses?|totes?|clutch(es)?|backpacks?|satchels?|crossbody|luggage)\b/],
  [
    'jewelry',
    /\b(jewell?e?ry|(ear)?rings?|necklaces?|bracelets?|bangles?|pendants?|brooch(es)?)\b/,
  ],
  [
    'apparel',
    /\b(apparel|cloth(es|ing)|(outer|street|knit)wear|ready to wear|jackets?|coats?|blazers?|(sweat)?shirts?|tees?|tops?|hoodies?|sweaters?|pullovers?|dress(es)?|skirts?|jeans|pants|trousers|shorts|(jump|swim|track)?suits?|vests?|cardigans?|blouses?|leggings|swim(wear)?|one pieces?|matching sets?)\b/,
  ],
  [
    'accessory',
    /\b(accessor(y|ies)|belts?|scar(f|ves)|(sun)?glasses|eyewear|hats?|caps?|wallets?|gloves|ties?)\b/,
  ],
  ['other', /\b(other|misc(ellaneous)?|collectibles?|boots?|heels|sandals)\b/],
];

function findFirstMatch<Value>(
  text: string,
  patterns: readonly (readonly [Value, RegExp])[],
): Value | null {
  const words = normalizeSearchText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Parses a condition field ("DS", "Pre-Owned", "like_new"); not meant for titles. */
export function parseCondition(text: string): Condition | null {
  return findFirstMatch(text, CONDITION_PATTERNS);
}

/** Parses a category field ("handbag", "Watches"). */
export function parseCategory(text: string): Category | null {
  return findFirstMatch(text, CATEGORY_PATTERNS);
}
