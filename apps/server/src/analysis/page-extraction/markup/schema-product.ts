import { isJsonObject, toArray, toObjects, toText, type JsonObject } from './json-values';
import type { MarkupOffer, MarkupProduct } from './markup-product';
import { selectVariants } from './variant-selection';

const BARCODE_PROPERTIES = ['gtin', 'gtin13', 'gtin12', 'gtin14', 'gtin8'];
const REFERENCE_PRICE_TYPE_PATTERN = /ListPrice|Strikethrough|MSRP|SRP|Installment/i;

/** Replaces `{ "@id": ... }` with the node of the graph that has that id. */
export type NodeResolver = (value: unknown) => JsonObject[];

function toMarkupOffers(offer: JsonObject): MarkupOffer[] {
  const specifications = toObjects(offer.priceSpecification).filter(
    ({ priceType, validForMemberTier }) =>
      !validForMemberTier && !REFERENCE_PRICE_TYPE_PATTERN.test(toText(priceType) ?? ''),
  );
  return [offer, ...specifications].flatMap((node) => {
    const amount = toText(node.price) ?? toText(node.lowPrice) ?? toText(node.minPrice);
    const currency = toText(node.priceCurrency ?? offer.priceCurrency ?? offer.currency);
    return amount === undefined ? [] : [{ amount, currency }];
  });
}

function countAmounts(offers: JsonObject[]): number {
  return new Set(offers.flatMap(toMarkupOffers).map(({ amount }) => amount)).size;
}

function isPriceRange({ lowPrice, highPrice }: JsonObject): boolean {
  const high = Number(toText(highPrice));
  return high > Number(toText(lowPrice));
}

function getImageUrl(images: JsonObject[], value: unknown): string | undefined {
  const [first] = toArray(value).flat();
  return toText(isJsonObject(first) ? (images[0]?.contentUrl ?? images[0]?.url) : first);
}

/** A property's value when every node that has the property agrees on it. */
function getSharedText(nodes: JsonObject[], property: string): string | undefined {
  const values = new Set(nodes.map((node) => toText(node[property])).filter(Boolean));
  return values.size === 1 ? [...values][0] : undefined;
}

/** Reads a schema.org Product or ProductGroup, from JSON-LD or microdata. */
export function readSchemaProduct(
  product: JsonObject,
  pageUrl: URL,
  resolve: NodeResolver,
): MarkupProduct {
  const listOffers = (node: JsonObject): JsonObject[] => resolve(node.offers ?? node.Offers);
  const allVariants = resolve(product.hasVariant).filter((node) => listOffers(node).length > 0);
  const variants = selectVariants(allVariants, pageUrl, (node) => toText(listOffers(node)[0]?.url));
  const isGroupNarrowed = variants.length < allVariants.length;

  const topLevelOffers = [...(isGroupNarrowed ? [] : [product]), ...variants].flatMap(listOffers);
  const allOffers = topLevelOffers.flatMap((offer) => [offer, ...listOffers(offer)]);
  const offers = selectVariants(allOffers, pageUrl);
  const getText = (property: string): string | undefined =>
    getSharedText(variants, property) ??
    toText(product[property]) ??
    getSharedText(offers, property);
  const image =
    (isGroupNarrowed ? variants[0]?.image : product.image) ?? product.image ?? variants[0]?.image;

  return {
    name: toText(product.name) ?? toText(variants[0]?.name),
    brand:
      toText(resolve(product.brand)) ??
      getText('brand') ??
      toText(product.Brand ?? product.manufacturer),
    imageUrl: getImageUrl(resolve(image), image),
    sku: getText('sku'),
    manufacturerCode: getText('mpn'),
    barcode: BARCODE_PROPERTIES.map(getText).find(Boolean),
    color: getText('color'),
    size: getText('size'),
    condition: getText('itemCondition'),
    category: toText(product.category),
    availability: getSharedText(offers, 'availability'),
    offers: [...offers, product].flatMap(toMarkupOffers),
    isPriceRange: offers.some(isPriceRange),
    isVariantSelected: isGroupNarrowed || countAmounts(offers) < countAmounts(allOffers),
  };
}
