import type { Page } from '../page';
import { createSimilarityScorer } from '../text-similarity';
import { toArray, toObjects, toText, walkObjects, type JsonObject } from './json-values';
import type { MarkupProduct } from './markup-product';
import { readSchemaProduct } from './schema-product';

const PRODUCT_TYPE_PATTERN = /^(?:(?:individual|some)?products?(?:group|model)?|book|vehicle|car)$/;
const CONTAINER_TYPE_PATTERN =
  /page|website|list|catalog|organization|store|business|application|service/;
/** Products under these properties are other products, or parts of the main one. */
const SECONDARY_PROPERTY_PATTERN =
  /^(?:itemListElement|isRelatedTo|isSimilarTo|isAccessoryOrSparePartFor|itemReviewed|hasOfferCatalog|makesOffer)$/;
const MAX_PRODUCT_COUNT = 200;
/** Among several products, the main one must resemble the page's title this much. */
const MIN_TITLE_SIMILARITY = 0.45;

export interface SchemaGraph {
  mainProduct: MarkupProduct | undefined;
  /** In lowercase, without the schema.org prefix. */
  types: Set<string>;
}

function listTypes(node: JsonObject): string[] {
  return toArray(node['@type']).map((type) =>
    String(toText(type))
      .replace(/^.*[/:]/, '')
      .toLowerCase(),
  );
}

/** Auction houses and galleries offer things of other types, such as VisualArtwork. */
function isProductNode(node: JsonObject, types: string[]): boolean {
  if (types.some((type) => PRODUCT_TYPE_PATTERN.test(type))) return true;
  const isOffered = node.offers !== undefined && node.name !== undefined;
  return isOffered && !types.some((type) => CONTAINER_TYPE_PATTERN.test(type));
}

function selectMainProduct(products: MarkupProduct[], page: Page): MarkupProduct | undefined {
  const names = new Set(products.map(({ name }) => name).filter(Boolean));
  const scoreSimilarity = createSimilarityScorer([
    page.documentTitle,
    page.meta.get('og:title') ?? '',
  ]);
  const ranked = products
    .map((product) => ({
      product,
      similarity: scoreSimilarity(product.name ?? ''),
      offerBonus: product.offers.length > 0 ? 0.3 : 0,
    }))
    .filter(({ similarity }) => names.size <= 1 || similarity >= MIN_TITLE_SIMILARITY)
    .sort((left, right) => right.similarity + right.offerBonus - left.similarity - left.offerBonus);
  return ranked[0]?.product;
}

/** Finds the page's own product among the schema.org nodes of JSON-LD or microdata. */
export function readSchemaGraph(roots: unknown[], page: Page): SchemaGraph {
  const types = new Set<string>();
  const nodesById = new Map<unknown, JsonObject>();
  const productNodes: JsonObject[] = [];

  walkObjects(roots, (node, key) => {
    if (SECONDARY_PROPERTY_PATTERN.test(key)) return false;
    const nodeTypes = listTypes(node);
    for (const type of nodeTypes) types.add(type);
    if (node['@id'] !== undefined && nodeTypes.length > 0) nodesById.set(node['@id'], node);
    const isProduct = isProductNode(node, nodeTypes);
    if (isProduct) productNodes.push(node);
    return !isProduct;
  });

  const resolve = (value: unknown): JsonObject[] =>
    toObjects(value).map((node) => ({ ...nodesById.get(node['@id']), ...node }));
  const products = productNodes
    .slice(0, MAX_PRODUCT_COUNT)
    .map((node) => readSchemaProduct(node, page.url, resolve));
  return { mainProduct: selectMainProduct(products, page), types };
}
