import type { ElementAttributes } from './element-attributes';

/** Separates blocks in `Page.text`. */
export const BLOCK_BREAK = '\n';
/** Separates adjacent inline text nodes in `Page.text`: U+2063, the invisible separator. */
export const INLINE_BREAK = '\u2063';

/** Deeper than real layouts, and a bound on the work for a page of unclosed tags. */
const MAX_ANCESTOR_COUNT = 128;

export interface PageElement {
  tag: string;
  attributes: ElementAttributes;
  parent: PageElement | null;
  /** The element's text is `Page.text.slice(start, end)`. */
  start: number;
  end: number;
  /** Hidden by the markup of the element or of an ancestor. */
  isHidden: boolean;
  /** The cached result of `getElementNames`. */
  names: string | undefined;
}

export interface PageScript {
  type: string;
  id: string;
  source: string;
}

/** What one pass over the HTML collects. */
export interface Page {
  url: URL;
  language: string;
  documentTitle: string;

  /** The first content of each meta name or property, keyed in lowercase. */
  meta: Map<string, string>;
  scripts: PageScript[];
  /** The body's text, hidden text included. */
  text: string;
  /** In document order. */
  elements: PageElement[];
  textNodes: TextNode[];
}

export interface TextNode {
  start: number;
  /** The count of visible characters before the node. */
  visibleStart: number;
  element: PageElement;
}

/** The visible text of one block, with the element of its first text node. */
export interface TextLine {
  text: string;
  start: number;
  element: PageElement;
}

export function normalizeWhitespace(text: string): string {
  return text.replaceAll(INLINE_BREAK, '').replace(/\s+/g, ' ').trim();
}

export function getElementText(page: Page, element: PageElement): string {
  return normalizeWhitespace(page.text.slice(element.start, element.end));
}

function findTextNodeIndex({ textNodes }: Page, offset: number): number {
  let low = 0;
  let high = textNodes.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((textNodes[middle]?.start ?? 0) <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function findElementAt(page: Page, offset: number): PageElement | undefined {
  return page.textNodes[findTextNodeIndex(page, offset)]?.element;
}

/** The count of visible characters before an offset, the measure of distance on a page. */
export function getVisibleOffset(page: Page, offset: number): number {
  const node = page.textNodes[findTextNodeIndex(page, offset)];
  if (!node) return 0;
  return node.visibleStart + (node.element.isHidden ? 0 : Math.max(0, offset - node.start));
}

/** The visible text from `beforeLength` characters before an offset to `afterLength` after it. */
export function listVisibleLines(
  page: Page,
  offset: number,
  beforeLength: number,
  afterLength: number,
): TextLine[] {
  const visibleOffset = getVisibleOffset(page, offset);
  const lines: TextLine[] = [];
  let currentLine: TextLine | undefined;
  for (const [index, { start, visibleStart, element }] of page.textNodes.entries()) {
    if (visibleStart > visibleOffset + afterLength) break;
    if (visibleStart < visibleOffset - beforeLength) continue;
    const text = page.text.slice(start, page.textNodes[index + 1]?.start);
    if (!element.isHidden) {
      if (!currentLine) lines.push((currentLine = { text: '', start, element }));
      currentLine.text += text.replaceAll(INLINE_BREAK, ' ');
    }
    if (text.includes(BLOCK_BREAK)) currentLine = undefined;
  }
  return lines.map((line) => ({ ...line, text: normalizeWhitespace(line.text) }));
}

/** The element itself, then its ancestors, the nearest first. */
export function listAncestors(element: PageElement, maxCount = MAX_ANCESTOR_COUNT): PageElement[] {
  const ancestors: PageElement[] = [];
  let current: PageElement | null = element;
  while (current && ancestors.length < maxCount) {
    ancestors.push(current);
    current = current.parent;
  }
  return ancestors;
}

/** The class, id and test id as lowercase words: `priceOld_x` gives "price old x". */
export function getElementNames(element: PageElement): string {
  const { attributes } = element;
  const testId = attributes['data-testid'] ?? attributes['data-test'] ?? attributes['data-qa'];
  element.names ??= [attributes.class, attributes.id, testId]
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[^a-z]+/gi, ' ')
    .toLowerCase();
  return element.names;
}
