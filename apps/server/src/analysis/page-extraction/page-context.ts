import type { PageMarkup } from './markup/page-markup';
import { getElementNames, listAncestors, type Page, type PageElement } from './page';
import type { SiteRule } from './site-rules';

/** What every step after parsing works from. */
export interface PageContext {
  page: Page;
  markup: PageMarkup;
  siteRule: SiteRule | undefined;
  heading: PageElement | undefined;
}

const PERIPHERAL_TAGS = new Set(['nav', 'footer', 'header', 'dialog', 'option']);
const PERIPHERAL_NAME_PATTERN =
  /\b(?:related|recommend\w*|recs|similar|upsell\w*|cross ?sell\w*|recently|also|sponsored|suggest\w*|carousel|swiper|slick|tile|product card|item card|mini ?cart|cart drawer|footer|reviews|announcement|breadcrumbs?)\b/;

function isPeripheral(element: PageElement): boolean {
  const { href = '' } = element.attributes;
  if (element.tag === 'a') return /^(?!#|javascript:)./.test(href);
  return PERIPHERAL_TAGS.has(element.tag) || PERIPHERAL_NAME_PATTERN.test(getElementNames(element));
}

/** The element and those of its ancestors that do not also contain the heading. */
export function listOwnAncestors({ heading }: PageContext, element: PageElement): PageElement[] {
  const sharedAncestors = new Set(heading ? listAncestors(heading) : []);
  return listAncestors(element).filter((ancestor) => !sharedAncestors.has(ancestor));
}

/** Whether the element belongs to navigation, a link or another product's card. */
export function isInPeripheralBlock(context: PageContext, element: PageElement): boolean {
  return listOwnAncestors(context, element).some(isPeripheral);
}
