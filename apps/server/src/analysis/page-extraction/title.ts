import { getMarkupValue, type PageMarkup } from './markup/page-markup';
import { getElementText, type Page, type PageElement } from './page';
import { findNamedElements, getSiteName, type SiteRule } from './site-rules';
import { createSimilarityScorer, toComparisonKey } from './text-similarity';

const TITLE_SEPARATOR_PATTERN = /(\s+[-–—·•»:]\s+|\s*[|｜]\s*|:\s+|\.\s+|\s+(?:at|by|on|from)\s+)/;
const TITLE_CLASS_PATTERN = /(?:product|item|listing|pdp|lot)[-_]*(?:title|name)/i;
const MAX_HEADING_LENGTH = 400;
const MAX_HEADING_COUNT = 80;
const H1_BONUS = 0.3;
const MIN_HEADING_SCORE = 0.3;

function listSiteKeys(page: Page): string[] {
  return [getSiteName(page.url), page.meta.get('og:site_name') ?? '']
    .map(toComparisonKey)
    .filter((key) => key.length > 2);
}

export function isSiteName(page: Page, text: string): boolean {
  return listSiteKeys(page).includes(toComparisonKey(text));
}

/** Drops a leading or trailing part that names the site, and everything after the latter. */
export function removeSiteName(page: Page, title: string): string {
  const siteKeys = listSiteKeys(page);
  const namesSite = (part: string): boolean =>
    part.length < 40 && siteKeys.some((key) => toComparisonKey(part).startsWith(key));

  // Parts are at even indexes, with their separators between them.
  const parts = title.split(TITLE_SEPARATOR_PATTERN);
  const start = parts.length > 2 && /^\S+\.\w{2,3}$/.test(parts[0] ?? '') ? 2 : 0;
  const end = parts.findIndex((part, index) => index > start && index % 2 === 0 && namesSite(part));
  return parts.slice(start, end < 0 ? undefined : end - 1).join('');
}

function listDeclaredTitles(page: Page): string[] {
  return [page.meta.get('og:title'), page.documentTitle]
    .map((title) => removeSiteName(page, title ?? ''))
    .filter((title) => title !== '' && !isSiteName(page, title));
}

function isHeadingCandidate({ tag, attributes, isHidden, start, end }: PageElement): boolean {
  if (isHidden || end === start) return false;
  if (tag === 'h1') return true;
  if (end - start > MAX_HEADING_LENGTH) return false;
  return (
    tag === 'h2' ||
    attributes.itemprop === 'name' ||
    TITLE_CLASS_PATTERN.test(attributes.class ?? '')
  );
}

/** The element that shows the product's name. Prices and states are judged by distance from it. */
export function findHeading(
  page: Page,
  markup: PageMarkup,
  siteRule: SiteRule | undefined,
): PageElement | undefined {
  const [namedHeading] = findNamedElements(page, siteRule?.titleNames);
  if (namedHeading) return namedHeading;

  const scoreSimilarity = createSimilarityScorer([
    getMarkupValue(markup, 'name') ?? '',
    ...listDeclaredTitles(page),
  ]);
  const candidates = page.elements
    .filter(isHeadingCandidate)
    .sort((left, right) => Number(right.tag === 'h1') - Number(left.tag === 'h1'))
    .slice(0, MAX_HEADING_COUNT)
    .map((element) => {
      const text = getElementText(page, element);

      // The length breaks ties between headings that resemble no title.
      const bonus = element.tag === 'h1' ? H1_BONUS + Math.min(text.length, 100) / 2000 : 0;
      return { element, score: scoreSimilarity(text) + bonus };
    })
    .filter(({ score }) => score >= MIN_HEADING_SCORE);
  return candidates.sort((left, right) => right.score - left.score)[0]?.element;
}

export function selectTitle(
  page: Page,
  markup: PageMarkup,
  heading: PageElement | undefined,
): string {
  // Designer shops often put the brand alone in the heading or the title.
  const brandKey = toComparisonKey(getMarkupValue(markup, 'brand') ?? '');
  const isName = (text: string): boolean => ![brandKey, ''].includes(toComparisonKey(text));
  const markupName = removeSiteName(page, getMarkupValue(markup, 'name') ?? '');
  const headingText = heading ? getElementText(page, heading) : '';
  const declaredTitles = listDeclaredTitles(page);

  // A heading can also hold labels and buttons, which a declared title inside it leaves out.
  const headingKey = toComparisonKey(headingText);
  const titlesInHeading = [markupName, ...declaredTitles]
    .filter((title) => {
      const key = toComparisonKey(title);
      const isMostOfHeading = key.length > 0.6 * headingKey.length || key.length > 30;
      return isMostOfHeading && headingKey.includes(key) && !/(?:…|\.\.\.)$/.test(title);
    })
    .sort((left, right) => toComparisonKey(left).length - toComparisonKey(right).length);

  const markupKey = toComparisonKey(markupName);
  const isMarkupNameFuller = markupKey !== headingKey && markupKey.includes(headingKey);
  const isHeadingFuller =
    headingKey.includes(markupKey) && headingKey.length < 3 * markupKey.length;
  const titles = [
    ...(isMarkupNameFuller ? [] : titlesInHeading),
    ...(isHeadingFuller ? [headingText] : []),
    markupName,
    headingText,
    ...declaredTitles,
  ];
  return titles.find(isName) ?? titles.find(Boolean) ?? '';
}
