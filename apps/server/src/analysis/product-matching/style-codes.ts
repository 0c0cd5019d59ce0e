import { findBrands, resolveBrand } from './brands';
import { STYLE_CODE_FORMATS, type StyleCodeFormat } from './style-code-formats';

export interface StyleCodeMatch {
  /** In the brand's own format, such as "DZ5485-612" or "PAM01312". */
  styleCode: string;
  /** The brand family whose format it has. */
  brand: string;
  /** The position in the text as `toStyleCodeText` returns it. */
  startIndex: number;
  endIndex: number;
}

const COMPILED_FORMATS = STYLE_CODE_FORMATS.map((format) => ({
  format,
  // A code stands alone: it is no price and no part of a longer dotted or hyphenated number.
  regExp: new RegExp(
    String.raw`(?<![A-Z\d$€£¥]|\d[-.,/])${format.pattern}(?![A-Z\d]|[-.,]\d)`,
    'g',
  ),
}));

/** Uppercase, with full-width characters and typographic dashes replaced by ASCII. */
export function toStyleCodeText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[‐-―−]/g, '-');
}

export function toStyleCodeKey(codeText: string): string {
  return codeText.replace(/[^A-Z\d]/g, '');
}

function formatStyleCode(format: StyleCodeFormat, match: RegExpExecArray): string {
  const [firstPart = '', ...otherParts] = match.slice(1).filter(Boolean);
  const parts = [firstPart.padStart(format.paddedLength ?? 0, '0'), ...otherParts];
  return (format.prefix ?? '') + parts.join(format.separator ?? '');
}

/**
 * Style codes and reference numbers in a known brand format, in order of appearance. Without
 * `brandName`, the formats of the brands named in the text apply, or else the distinctive ones.
 */
export function findStyleCodes(text: string, brandName?: string | null): StyleCodeMatch[] {
  const families = brandName
    ? [resolveBrand(brandName)?.family ?? brandName]
    : findBrands(text).map((brand) => brand.family);
  const codeText = toStyleCodeText(text);

  const matches = COMPILED_FORMATS.filter(({ format }) =>
    families.length > 0 ? families.includes(format.brand) : format.isDistinctive,
  ).flatMap(({ format, regExp }) =>
    [...codeText.matchAll(regExp)].map((match) => ({
      styleCode: formatStyleCode(format, match),
      brand: format.brand,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    })),
  );
  return matches
    .filter(({ styleCode }) => /\d/.test(styleCode))
    .sort((left, right) => left.startIndex - right.startIndex || right.endIndex - left.endIndex)
    .filter((match, index, sorted) => match.startIndex >= (sorted[index - 1]?.endIndex ?? 0));
}

/** The comparison key of a style code: "PAM 1312" and "pam01312" both give "PAM01312". */
export function normalizeStyleCode(styleCode: string, brandName?: string | null): string {
  const [match] = findStyleCodes(styleCode, brandName);
  return toStyleCodeKey(match?.styleCode ?? toStyleCodeText(styleCode).replace(/^REF\b/, ''));
}
