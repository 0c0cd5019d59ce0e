import { normalizeSearchText } from '@worthrobe/valuation';

export const EXCLUSION_REASONS = {
  replica: 'A replica or an imitation',
  lot: 'A lot of several items',
  parts: 'Parts, or sold for repair',
  packaging: 'Packaging or papers only',
  accessory: 'An accessory, not the piece itself',
};

export type ExclusionKind = keyof typeof EXCLUSION_REASONS;

const PACKAGING = String.raw`(?:box(?:es)?|dust ?(?:bags?|covers?)|papers|booklets?|manuals?|warranty card|hang ?tags?|receipt|packaging)`;
const ACCESSORY = String.raw`(?:straps?|watch ?bands?|(?:shoe ?)?laces|insoles?|buckle|clasp|links?|shoe trees?|crease protectors?|(?:bag |purse )?(?:organi[sz]er|insert|shaper)|key ?chain|key ?ring|bag charm|poster|sticker|winder)`;
const PART = String.raw`(?:dial|bezel|movement|crown|crystal|hands|case ?back|case|bracelet|band|rotor)`;

/** "With box and laces" and "no box" describe the piece; these phrases are ignored. */
const INCLUDED_ITEMS_PATTERN = new RegExp(
  String.raw`(?:\b(?:with|without|no|not|missing|incl|includes?|including|plus|in|on|extra|never|mit|avec|con)\b|\bw/o?|[+&])[^|()]{0,40}?\b(?:${PACKAGING}|${ACCESSORY}|replica|fake)\b(?: only\b)?`,
  'g',
);

const EXCLUSION_PATTERNS: [ExclusionKind, RegExp][] = [
  [
    'replica',
    /\b(?:replicas?|replika|reps|fake|counterfeit|knock-? ?off|dupe|bootleg|imitation|unauthori[sz]ed|super ?clone|homage|inspired|look-? ?alike|in the style of|mirror quality|aaa quality)\b|(?<![\d:])1:1(?![\d:])/,
  ],
  [
    'lot',
    /\b(?:(?<!dunk .*)lot of \d+|job ?lot|bundle|bulk|wholesale lot|(?:[2-9]|\d\d|two|three) (?:pairs|watches|bags))\b|^lot\b(?! \d)|\blot$/,
  ],
  [
    'parts',
    new RegExp(
      String.raw`\b(?:for (?:parts|repair|spares)|parts only|spare parts?|not working|(?:left|right|single) (?:shoe|foot|earring)|${PART} only|replacement ${PART}|${PART} (?:for|fits) (?!(?:men|women|ladies|sale|him|her)))`,
    ),
  ],
  [
    'packaging',
    new RegExp(
      String.raw`\b(?:${PACKAGING}(?: set)?[ (-]*only|only (?:the )?${PACKAGING}|empty\b.*\b${PACKAGING}|${PACKAGING} for (?!sale)|(?:shoe|watch|gift|storage|display|presentation) ?box|dust ?(?:bag|cover)|no (?:shoes|watch|bag))\b`,
    ),
  ],
  [
    'accessory',
    new RegExp(
      String.raw`\b(?:${ACCESSORY}[ (-]*only|${ACCESSORY} (?:for|fits|compatible)\b(?! (?:men|women|ladies|sale|him|her))|replacement\b.*\b${ACCESSORY}|compatible with|(?:shoe ?)?laces|watch ?(?:band|strap)|(?:1[6-9]|2[0-7]) ?mm\b(?!.*\bwatch\b).*\b(?:strap|buckle|clasp)|(?:bag|purse) (?:organi[sz]er|insert|shaper|charm|strap)|key ?chain|poster|sticker)\b`,
    ),
  ],
];

/** Why the title describes something other than the product itself; null when it does not. */
export function findExclusion(title: string): ExclusionKind | null {
  const text = normalizeSearchText(title).replace(INCLUDED_ITEMS_PATTERN, (phrase) =>
    phrase.endsWith('only') && phrase.startsWith('&') ? phrase : ' ',
  );
  return EXCLUSION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
