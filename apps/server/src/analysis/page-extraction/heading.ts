import { listDeclaredTitles } from './declared-titles';
import { getMarkupValue, type PageMarkup } from './markup/page-markup';
import { getElementText, type Page, type PageElement } from './page';
import { findNamedElements, type SiteRule } from './site-rules';
import { createSimilarityScorer } from './text-similarity';

const TITLE_CLASS_PATTERN = /(?:product|item|listing|pdp|lot)[-_]*(?:title|name)/i;
const MAX_HEADING_LENGTH = 400;
const MAX_HEADING_COUNT = 80;
const H1_BONUS = 0.3;
const MIN_HEADING_SCORE = 0.3;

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
