import type { Category } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';

export const EXCLUSION_REASONS = {
  replica: 'A replica or an imitation',
  lot: 'A lot of several items',
  parts: 'Parts, or sold for repair',
  packaging: 'Packaging or papers only',
  accessory: 'An accessory, not the piece itself',
};

export type ExclusionKind = keyof typeof EXCLUSION_REASONS;

function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(String.raw`\b${joinAlternatives(...alternatives)}(?!\w)`);
}

const PACKAGING = joinAlternatives(
  'box(?:es)?|dust ?(?:bags?|covers?)|packaging',
  'papers|booklets?|manuals?|warranty card|hang ?tags?|receipt',
);
const ACCESSORY = joinAlternatives(
  'straps?|(?:watch ?)?bands?|buckle|clasp|links?|winder',
  '(?:shoe ?)?laces|insoles?|shoe trees?|crease protectors?',
  'organi[sz]er|insert|shaper|key ?chain|key ?ring|bag charm',
);
const PART = '(?:dial|bezel|movement|crown|crystal|hands|case ?back|case|bracelet|rotor)';
const FOR_PRODUCT = String.raw`(?:for|fits)(?! (?:men|women|ladies|sale|him|her|\d))`;

/** "With box and laces", "no box" and "not a replica" describe the piece itself. */
const INCLUDED_ITEMS_PATTERN = new RegExp(
  joinAlternatives(
    String.raw`(?:\b(?:(?<!compatible )with|without|no|missing|incl|includes?|including|plus|in|on|extra|comes|mit|avec|con)\b|\bw/o?)(?:[^|()]{0,25}?\b(?:${PACKAGING}|${ACCESSORY})\b)+(?: only\b)?`,
    String.raw`\bbox(?:\W+|\W+and\W+)pap+ers\b(?! only)`,
    String.raw`\b(?:pairs?|sets?) of (?:shoe ?)?laces\b(?! (?:for|only))`,
    String.raw`[+&] ?(?:\w+ ){0,2}(?:${PACKAGING}|${ACCESSORY})\b(?! only)`,
    String.raw`\b(?:${PACKAGING}|${ACCESSORY}) included\b`,
    String.raw`\b(?:not|no|never) (?:a )?(?:replica|fake|reps)\b`,
  ),
  'g',
);

const EXCLUSION_PATTERNS: Record<ExclusionKind, RegExp> = {
  replica: matchWords(
    'replicas?|replika|reps|fake|counterfeit|knock-? ?off|dupe|bootleg|imitation|unauthori[sz]ed',
    'super ?clone|inspired|look-? ?alike|in the style of|(?:mirror|aaa|ua) quality|(?<!:)1:1',
    'homage(?! to)',
  ),
  lot: matchWords(
    String.raw`(?<!dunk .*)lot of \d+|job ?lot|bundle|(?:bulk|wholesale) lot|^lot(?! \d)|lot$`,
    String.raw`(?<!(?:size|sz|us|uk|jordan|force) )(?:[2-9]|two|three) ?x? (?:pairs|watches|bags)`,
  ),
  parts: matchWords(
    'for (?:parts|repair|spares)|parts only|spare parts?|not working|bezel insert',
    '(?:left|right|single) (?:shoe|foot|earring)',
    `${PART} only|replacement ${PART}|${PART} ${FOR_PRODUCT}`,
  ),
  packaging: matchWords(
    `${PACKAGING}(?: set)?[ (-]*only|only (?:the )?${PACKAGING}|${PACKAGING} ${FOR_PRODUCT}`,
    `empty .*${PACKAGING}|no (?:shoes|watch|bag)|dust ?(?:bag|cover)`,
    String.raw`(?:shoe|(?<!(?:men'?s|ladies) )watch|gift|storage|display|presentation) ?box`,
  ),
  accessory: matchWords(
    `${ACCESSORY}[ (-]*only|${ACCESSORY} ${FOR_PRODUCT}|replacement .*${ACCESSORY}`,
    '(?:shoe ?)?laces|insoles|watch ?(?:band|strap)|key ?chain|poster|sticker',
    '(?:bag|purse) (?:organi[sz]er|insert|shaper|charm|strap)|compatible with|to match',
    // The width of a strap, where no case is described.
    '(?<!case.*)(?:1[6-9]|2[0-6]) ?mm(?!.*(?:watch|case|dial)).* (?:strap|buckle|clasp)',
  ),
};

/** Words that sellers use of the piece and not of its box or strap. */
const PRODUCT_SIGN_PATTERN = matchWords(
  'watch|chronograph|automatic|automatik|quartz|dial|case|steel|gold|titanium|full ?set|papers|papiere|unworn',
  String.raw`[2-5]\d(?:[.,]\d)? ?mm|(?:19|20)\d\d|size|sz|us|uk|eu|ds|nib|shoes|sneakers`,
);

/** "Jordan 1 Chicago box": the title ends in the thing that is for sale. */
function findFinalNoun(text: string, category: Category | null): ExclusionKind | null {
  const noun = /\b(box|strap|band|buckle|clasp|links?)\W*$/.exec(text)?.[1];
  // "Box" is also a leather and a bag model, and a band is also a ring.
  const isApplicable =
    category === 'sneakers' || category === 'watch' || (category === 'bag' && noun === 'strap');
  if (noun === undefined || !isApplicable || PRODUCT_SIGN_PATTERN.test(text)) return null;
  return noun === 'box' ? 'packaging' : 'accessory';
}

/** Why the title describes something other than the product itself; null when it does not. */
export function findExclusion(title: string, category: Category | null): ExclusionKind | null {
  const text = normalizeSearchText(title).replace(INCLUDED_ITEMS_PATTERN, ' ');
  const kinds = Object.keys(EXCLUSION_PATTERNS) as ExclusionKind[];
  return kinds.find((kind) => EXCLUSION_PATTERNS[kind].test(text)) ?? findFinalNoun(text, category);
}
