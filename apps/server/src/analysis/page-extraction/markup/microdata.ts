import { getElementText, listAncestors, type Page, type PageElement } from '../page';
import { toArray, type JsonObject } from './json-values';

const MAX_VALUE_LENGTH = 400;

function getPropertyValue(page: Page, element: PageElement, name: string): string {
  const { content, href, src, value } = element.attributes;
  const isLink = element.tag === 'link' || name === 'url' || name === 'image';
  const attributeValue = content ?? (isLink ? (href ?? src) : value);
  if (attributeValue !== undefined) return attributeValue;
  return getElementText(page, {
    ...element,
    end: Math.min(element.end, element.start + MAX_VALUE_LENGTH),
  });
}

/** The page's top-level microdata items, in the shape that JSON-LD has. */
export function collectMicrodata(page: Page): JsonObject[] {
  const itemsByElement = new Map<PageElement, JsonObject>();
  const topLevelItems: JsonObject[] = [];

  for (const element of page.elements) {
    const { itemprop, itemtype } = element.attributes;
    if (itemprop === undefined && itemtype === undefined) continue;

    const scope = listAncestors(element).find((ancestor) => itemsByElement.has(ancestor));
    const parentItem = scope && itemsByElement.get(scope);
    const item = itemtype === undefined ? undefined : { '@type': itemtype };
    if (item) itemsByElement.set(element, item);

    if (parentItem && itemprop) {
      for (const name of itemprop.trim().split(/\s+/)) {
        const values = Object.hasOwn(parentItem, name) ? toArray(parentItem[name]) : [];
        values.push(item ?? getPropertyValue(page, element, name));
        parentItem[name] = values;
      }
    } else if (item) {
      topLevelItems.push(item);
    }
  }
  return topLevelItems;
}
