import { getDomainWithoutSuffix } from 'tldts';
import type { Page, PageElement } from './page';

/** What generic extraction cannot decide on a marketplace. Names are ids, classes or test ids. */
export interface SiteRule {
  /** Every listing's path matches; any other page of the site is no product. */
  listingPath: RegExp;
  /** Elements that hold the listing's price, the preferred one first. */
  priceNames?: string[];
  titleNames?: string[];
  brandNames?: string[];
  /** Each listing is one item sold through the site, so a bare "Sold" is a completed sale. */
  isPeerToPeer?: boolean;
  /** On a peer-to-peer site, the markup's availability that only a purchase causes. */
  soldAvailability?: RegExp;
  /** Any listing can sell by offer, and its page does not say whether it did. */
  hasPrivateOffers?: boolean;
  /** The site's embedded data gives prices in dollars, not cents. */
  hasMajorUnitData?: boolean;
}

/** By registrable domain without its suffix, so that one rule covers every country's site. */
const SITE_RULES: Record<string, SiteRule> = {
  ebay: {
    listingPath: /^\/(?:itm|p)\//,
    priceNames: [
      'x-price-primary',
      'x-item-condensed-card__price',
      'prcIsum_bidPrice',
      'prcIsum',
      'mm-saleDscPrc',
      'vi-VR-cvipPrice',
      'display-price',
    ],
    isPeerToPeer: true,
  },
  amazon: {
    listingPath: /\/(?:dp|gp\/product|gp\/aw\/d)\//,
    priceNames: [
      'priceToPay',
      'apexPriceToPay',
      'priceblock_dealprice',
      'priceblock_saleprice',
      'priceblock_ourprice',
      'price_inside_buybox',
      'corePrice_feature_div',
      'buyNewSection',
      'newBuyBoxPrice',
    ],
    titleNames: ['productTitle'],
    brandNames: ['bylineInfo'],
  },
  chrono24: { listingPath: /--id\d+\.htm/ },
  etsy: { listingPath: /\/listing\/\d+/ },
  vinted: { listingPath: /\/(?:items\/|.*\/)\d+/, priceNames: ['item-price'], isPeerToPeer: true },
  mercari: {
    listingPath: /\/(?:items?|shops\/product)\//,
    isPeerToPeer: true,
    soldAvailability: /SoldOut/,
  },
  grailed: { listingPath: /^\/listings\/\d+/, isPeerToPeer: true, hasMajorUnitData: true },
  poshmark: { listingPath: /^\/listing\//, isPeerToPeer: true, hasPrivateOffers: true },
  // Not peer-to-peer in this sense: Depop advises sellers to mark items as sold while they are away.
  depop: { listingPath: /\/products\// },
  vestiairecollective: { listingPath: /-\d+\.shtml/ },
  christies: { listingPath: /\/lot(?:finder)?\/|\/s\/.+\/\d+/i },
  liveauctioneers: { listingPath: /\/(?:item|price-result)\// },
};

const rulesByDomain = new Map(Object.entries(SITE_RULES));

export function getSiteName(url: URL): string {
  return getDomainWithoutSuffix(url.hostname, { allowPrivateDomains: true }) ?? '';
}

export function findSiteRule(url: URL): SiteRule | undefined {
  return rulesByDomain.get(getSiteName(url));
}

/** Visible elements with text that have one of the names, in the order of the names. */
export function findNamedElements(page: Page, names: readonly string[] = []): PageElement[] {
  if (names.length === 0) return [];
  const pattern = new RegExp(`(?:^|\\s)(${names.join('|')})(?:\\s|$)`);
  const matches = page.elements.flatMap((element) => {
    const { id = '', class: className = '', 'data-testid': testId = '' } = element.attributes;
    if (element.isHidden || element.start === element.end) return [];
    const name = (pattern.exec(id) ?? pattern.exec(className) ?? pattern.exec(testId))?.[1];
    return name === undefined ? [] : [{ element, rank: names.indexOf(name) }];
  });
  return matches.sort((left, right) => left.rank - right.rank).map(({ element }) => element);
}
