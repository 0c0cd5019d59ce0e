import { formatPlainAmount } from '@worthrobe/valuation';
import type { Page } from '../page';
import { findSiteRule } from '../site-rules';
import {
  isJsonObject,
  parseJson,
  toObjects,
  toText,
  walkObjects,
  type JsonObject,
} from './json-values';
import type { MarkupProduct } from './markup-product';

/** Finds `pattern`'s first group in the first inline script that contains `marker`. */
function findInScripts(page: Page, marker: string, pattern: RegExp): string | undefined {
  const script = page.scripts.find(({ source }) => source.includes(marker));
  return script && pattern.exec(script.source)?.[1];
}

/** Shopify's analytics data, present under every theme. Its prices are in hundredths. */
function readShopifyProduct(page: Page): MarkupProduct | undefined {
  const data = parseJson(findInScripts(page, 'var meta = {', /var meta = (\{.*\});/) ?? '');
  if (!isJsonObject(data) || !isJsonObject(data.product)) return undefined;

  const currency = findInScripts(page, 'Shopify.currency =', /"active":"([A-Z]{3})"/);
  const variants = toObjects(data.product.variants);
  const selected = variants.find(({ id }) => toText(id) === page.url.searchParams.get('variant'));
  const offers = (selected ? [selected] : variants).flatMap(({ price }) =>
    typeof price === 'number' ? [{ amount: formatPlainAmount(Math.round(price)), currency }] : [],
  );
  return {
    brand: toText(data.product.vendor),
    category: toText(data.product.type),
    sku: toText((selected ?? variants[0])?.sku),
    size: toText(selected?.public_title)
      ?.split(' / ')
      .find((option) => /^(?:(?:US|UK|EU) ?)?\d[\d.]*\s?[MW]?$|^X*[SML]$/i.test(option)),
    offers,
    isVariantSelected: selected !== undefined,
  };
}

/** A lot page of Christie's, whose header is rendered from this data in the browser. */
function readChristiesLot(page: Page): MarkupProduct | undefined {
  const source = findInScripts(page, 'chrComponents.lotHeader', /lotHeader\w* = (\{.*\});/);
  const header = parseJson(source ?? '');
  const [lot] =
    isJsonObject(header) && isJsonObject(header.data) ? toObjects(header.data.lots) : [];
  if (!lot) return undefined;

  const amount = toText(lot.price_realised_txt);
  return {
    name: toText(lot.title_primary_txt),
    offers: amount === undefined ? [] : [{ amount }],
    isSold: amount !== undefined,
    saleDate: toText(lot.end_date),
  };
}

function readStateRecord(record: JsonObject, page: Page): MarkupProduct {
  const soldPrice = record.sold === true ? (record.soldPrice ?? record.sold_price) : undefined;
  const price = soldPrice ?? record.price;
  const money = isJsonObject(price) ? price : { amount: price };
  // Shops store whole numbers in minor units as often as in major units.
  const isUnitKnown =
    findSiteRule(page.url)?.hasMajorUnitData ?? !/^\d+$/.test(toText(money.amount) ?? '');
  const amount = isUnitKnown ? toText(money.amount) : undefined;
  const currency = toText(
    money.currencyCode ?? money.currency_code ?? money.currency ?? record.currency,
  );
  return {
    name: toText(record.title ?? record.name),
    brand: toText(record.brand ?? record.designers ?? record.designer),
    size: toText(record.size),
    condition: toText(record.condition),
    offers: amount === undefined ? [] : [{ amount, currency }],
    isSold: typeof soldPrice === 'number',
    saleDate: toText(record.soldAt ?? record.sold_at),
  };
}

/** The record in a Next.js page's data whose id or slug is in the URL. */
function readNextDataProduct(page: Page): MarkupProduct | undefined {
  const script = page.scripts.find(({ id }) => id === '__NEXT_DATA__');
  const segments = page.url.pathname.split('/');
  const words = segments.flatMap((segment) => segment.split(/[-_.]/));
  const urlIds = new Set([...segments, ...words].filter((id) => id.length > 4));
  const isInUrl = (value: unknown): boolean => urlIds.has(toText(value) ?? '');

  let record: JsonObject | undefined;
  walkObjects(parseJson(script?.source ?? ''), (node) => {
    const isListing = 'price' in node && typeof (node.title ?? node.name) === 'string';
    if (isListing && (isInUrl(node.id) || isInUrl(node.slug))) record ??= node;
    return record === undefined;
  });
  return record && readStateRecord(record, page);
}

/** Data that a page embeds for its own scripts. */
export function readEmbeddedProduct(page: Page): MarkupProduct | undefined {
  return readShopifyProduct(page) ?? readChristiesLot(page) ?? readNextDataProduct(page);
}
