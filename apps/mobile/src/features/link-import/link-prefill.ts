import {
  LIMITS,
  type ExtractedListing,
  type PieceChanges,
  type UrlSuggestion,
} from '@worthrobe/contract';

/** Cuts a long title at a word boundary. */
function shortenName(title: string): string {
  if (title.length <= LIMITS.maxPieceNameLength) return title;
  const head = title.slice(0, LIMITS.maxPieceNameLength + 1);
  const wholeWords = head.replace(/[\s,;:|/–-]*\s\S*$/, '');
  return wholeWords.slice(0, LIMITS.maxPieceNameLength).replace(/[\ud800-\udbff]$/, '');
}

/** The listed price is left out: only the owner knows what they paid. */
export function createListingPrefill(
  sourceUrl: string,
  listing: ExtractedListing,
  photoKey: string | null,
): PieceChanges {
  const { brand, styleCode, barcode, colorway, size, category, condition } = listing;
  return {
    sourceUrl,
    name: shortenName(listing.title),
    brand,
    styleCode,
    barcode,
    colorway,
    size,
    photoKeys: photoKey === null ? [] : [photoKey],
    ...(category === null ? {} : { category }),
    ...(condition === null ? {} : { condition }),
  };
}

export function createSuggestionPrefill(
  sourceUrl: string,
  suggestion: UrlSuggestion,
): PieceChanges {
  const { name, brand, category, styleCode } = suggestion;
  return {
    sourceUrl,
    brand,
    styleCode,
    ...(name === null ? {} : { name }),
    ...(category === null ? {} : { category }),
  };
}
