import { resolveBrand } from '../product-matching';
import { listDeclaredTitles, removeSiteName } from './declared-titles';
import { getMarkupValue } from './markup/page-markup';
import { getElementText, listVisibleLines } from './page';
import type { PageContext } from './page-context';
import { createSimilarityScorer, toComparisonKey } from './text-similarity';

const SUBTITLE_WINDOW_LENGTH = 120;
const MIN_HEADING_SIMILARITY = 0.3;
const MIN_HEADING_SHARE = 0.6;
const MIN_DISTINCT_KEY_LENGTH = 30;

function compareKeyLengths(left: string, right: string): number {
  return toComparisonKey(left).length - toComparisonKey(right).length;
}

/** Titles that the page shows as the heading together with a line beside it. */
function listExtendedTitles(
  { page, heading }: PageContext,
  titles: string[],
  headingKey: string,
): string[] {
  if (!heading) return [];
  const afterLength = heading.end - heading.start + SUBTITLE_WINDOW_LENGTH;
  const shownKey = listVisibleLines(page, heading.start, SUBTITLE_WINDOW_LENGTH, afterLength)
    .map(({ text }) => toComparisonKey(text))
    .join('');
  return titles.filter((title) => {
    const key = toComparisonKey(title);
    return key !== headingKey && key.includes(headingKey) && shownKey.includes(key);
  });
}

/** A heading can also hold labels and buttons, which a title inside it leaves out. */
function listTitlesInHeading(titles: string[], headingKey: string): string[] {
  return titles
    .filter((title) => {
      const key = toComparisonKey(title);
      const isMostOfHeading =
        key.length > Math.min(MIN_HEADING_SHARE * headingKey.length, MIN_DISTINCT_KEY_LENGTH);
      return isMostOfHeading && headingKey.includes(key) && !/(?:…|\.\.\.)$/.test(title);
    })
    .sort(compareKeyLengths);
}

/** Designer shops often put the brand alone in the heading or the title. */
function isOnlyBrand({ markup }: PageContext, text: string): boolean {
  const brand = resolveBrand(text);
  const brandNames = [
    getMarkupValue(markup, 'brand') ?? '',
    ...(brand ? [brand.name, ...brand.aliases] : []),
  ];
  return brandNames.map(toComparisonKey).includes(toComparisonKey(text));
}

/** The name that the page shows is preferred: markup and meta tags are written for search engines. */
export function selectTitle(context: PageContext): string {
  const { page, markup, heading } = context;
  const markupName = removeSiteName(page, getMarkupValue(markup, 'name') ?? '');
  const statedTitles = [markupName, ...listDeclaredTitles(page)].filter(Boolean);
  const headingText = heading ? getElementText(page, heading) : '';
  const headingKey = toComparisonKey(headingText);
  const isHeadingTrusted =
    markupName === '' ||
    createSimilarityScorer(statedTitles)(headingText) >= MIN_HEADING_SIMILARITY;

  const titles = [
    ...listExtendedTitles(context, statedTitles, headingKey),
    ...(isHeadingTrusted ? [...listTitlesInHeading(statedTitles, headingKey), headingText] : []),
    ...statedTitles,
  ].filter(Boolean);
  return titles.find((title) => !isOnlyBrand(context, title)) ?? titles[0] ?? '';
}
