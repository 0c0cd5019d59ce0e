import type { Category } from '@worthrobe/contract';
import {
  findBrandMentions,
  findBrands,
  findColors,
  findSize,
  findStyleCodes,
  getBrandKey,
  inferCategory,
  resolveBrand,
  tokenizeText,
} from '../../product-matching';
import { getTrustedText, type Passage } from './passages';

/** Wording of labels, dials and shops that is no product name. */
const BOILERPLATE_PATTERN =
  /[$€£¥%@©®]|\.com|www|\b(?:made|swiss|since|est|paris|london|milano|roma|gen[eè]ve|new york|italy|france|inc|ltd|spa|trademarks?|chronometer|certified|automatic|quartz|authenticity|shop|store|follow|search|view|more|all|home|by|from|the brand|size|collection|module|model|serial|stainless|water|product)\b/i;
const TITLE_END_PATTERN = /\s+(?:[|(–—]|-\s|(?:size|sz|us|uk|eu|ref|new with|pre-owned)\b).*$/i;
const EDITION_WORD_PATTERN = /^(?:retro|og|sp|se|prm|qs|wmns|(?:wo)?men['’]?s|shoes?|sneakers?)$/i;
const COLOR_LINE_PATTERN = /^(?:colou?r(?:way)?:? )?([\p{L} ]{3,}(?:[/-] ?[\p{L} ]{3,})+)$/iu;
const WATCH_WORDING_PATTERN = /\b(?:swiss|automatic|quartz|chronometer|water resistant)\b/i;
const SIZE_SYSTEMS = ['US', 'UK', 'EU', ''];

function toTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/\b\p{L}{3,}\b/gu, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

function listTrustedTexts(passages: readonly Passage[]): string[] {
  return passages.flatMap(({ line }) => getTrustedText(line) ?? []);
}

/** A title continues on the next line when that has the same type size. */
function getTitleText({ line, lineBelow }: Passage): string | null {
  const text = getTrustedText(line);
  const textBelow = getTrustedText(lineBelow);
  const isContinued =
    lineBelow !== null &&
    textBelow !== null &&
    Math.abs(lineBelow.height - line.height) < line.height * 0.25 &&
    !BOILERPLATE_PATTERN.test(textBelow) &&
    !COLOR_LINE_PATTERN.test(textBelow);
  return text !== null && isContinued ? `${text} ${textBelow}` : text;
}

/** The words of a title up to its size or style code. */
function splitTitle(text: string, brandName: string): string[] {
  const [styleCode] = findStyleCodes(text, brandName);
  return text
    .slice(0, styleCode?.startIndex)
    .replace(TITLE_END_PATTERN, '')
    .replace(/["“”‘]|(?<=^|\s)'|['’](?=\s|$)/g, '')
    .split(' ')
    .filter((word) => /[\p{L}\d&]/u.test(word));
}

/** The name of a product that the catalog lacks: the words after the brand, or the line under it. */
export function findPrintedModel(passages: readonly Passage[], brandName: string): string | null {
  const models = passages.flatMap((passage) => {
    const text = getTrustedText(passage.line) ?? '';
    const [firstBrand] = findBrands(text);
    if (!firstBrand || getBrandKey(firstBrand.name) !== getBrandKey(brandName)) return [];
    const [mention] = findBrandMentions(tokenizeText(text));
    if (mention?.startIndex !== 0) return [];

    const isBrandAlone = tokenizeText(text).length === mention.endIndex;
    const title = isBrandAlone
      ? `${text} ${getTrustedText(passage.lineBelow) ?? ''}`
      : getTitleText(passage);
    const words = splitTitle(title ?? '', brandName);
    // A sub-brand is part of the model's name, as in "Air Jordan 1".
    const brandTokenCount = firstBrand.name === firstBrand.family ? mention.endIndex : 0;
    const modelWords = words.filter(
      (_, index) => tokenizeText(words.slice(0, index + 1).join(' ')).length > brandTokenCount,
    );
    const model = modelWords.join(' ');
    const hasOwnWords = tokenizeText(words.join(' '))
      .slice(mention.endIndex)
      .some((token) => /^(?:[a-z]{3,}|\d{1,2})$/.test(token));
    const isName = /^[\p{Lu}\d]/u.test(model) && !BOILERPLATE_PATTERN.test(model);
    return hasOwnWords && isName ? [toTitleCase(model)] : [];
  });
  return models[0] ?? null;
}

/** The words that follow a sneaker's model in its title, or else a box label's line of colors. */
export function findPrintedColorway(
  passages: readonly Passage[],
  brandName: string,
  title: { model: string; passage: Passage } | null,
): string | null {
  const words = splitTitle((title && getTitleText(title.passage)) ?? '', brandName);
  const lastModelToken = tokenizeText(title?.model ?? '').at(-1);
  const modelEndIndex = words.findIndex((word) => tokenizeText(word).at(-1) === lastModelToken);
  const rest = words
    .slice(modelEndIndex + 1)
    .filter((word) => !EDITION_WORD_PATTERN.test(word))
    .join(' ');
  if (modelEndIndex >= 0 && /^\p{L}{3}/u.test(rest) && !BOILERPLATE_PATTERN.test(rest))
    return toTitleCase(rest);

  const colorLine = listTrustedTexts(passages)
    .flatMap((text) => COLOR_LINE_PATTERN.exec(text)?.[1] ?? [])
    .find((text) => text.includes('/') && findColors(text).length > 0);
  return colorLine === undefined ? null : toTitleCase(colorLine);
}

/** A shop's size picker shows many sizes of one system, and then none of them is the piece's. */
export function findPrintedSize(passages: readonly Passage[], category: Category): string | null {
  const sizes = new Set(
    listTrustedTexts(passages).flatMap((text) => findSize(text, category) ?? []),
  );
  const [preferred] = SIZE_SYSTEMS.map((system) =>
    [...sizes].filter((size) => size.startsWith(system)),
  ).filter((group) => group.length > 0);
  const hasSeveralInOneLine = listTrustedTexts(passages).some((text) =>
    /\b(US|UK|EU) ?\d.*\b\1 ?\d/i.test(text),
  );
  return preferred?.length === 1 && !hasSeveralInOneLine ? (preferred[0] ?? null) : null;
}

export function inferPrintedCategory(
  passages: readonly Passage[],
  brandName: string | null,
  model: string | null,
): Category {
  const categories = (brandName === null ? null : resolveBrand(brandName))?.categories ?? [];
  const hasWatchWording = listTrustedTexts(passages).some((text) =>
    WATCH_WORDING_PATTERN.test(text),
  );
  if (hasWatchWording && categories.includes('watch')) return 'watch';
  return inferCategory(model ?? '', brandName) ?? categories[0] ?? 'other';
}
