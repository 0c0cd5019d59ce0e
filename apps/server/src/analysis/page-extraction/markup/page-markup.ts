import type { Page } from '../page';
import { readEmbeddedProduct } from './embedded-product';
import { parseLenientJson } from './json-values';
import type { MarkupProduct } from './markup-product';
import { readMetaProduct } from './meta-product';
import { collectMicrodata } from './microdata';
import { readSchemaGraph } from './schema-graph';

export interface PageMarkup {
  /** The page's product as each kind of markup describes it, the most reliable first. */
  products: MarkupProduct[];
  /** Markup other than meta tags describes one main product. */
  hasMainProduct: boolean;
  schemaTypes: Set<string>;
}

export function readPageMarkup(page: Page): PageMarkup {
  const jsonLdRoots = page.scripts
    .filter(({ type }) => type.includes('ld+json'))
    .map(({ source }) => parseLenientJson(source));
  const jsonLd = readSchemaGraph(jsonLdRoots, page);
  const microdata = readSchemaGraph(collectMicrodata(page), page);
  const products = [jsonLd.mainProduct, microdata.mainProduct, readEmbeddedProduct(page)].filter(
    (product) => product !== undefined,
  );
  return {
    products: [...products, readMetaProduct(page)],
    hasMainProduct: products.length > 0,
    schemaTypes: new Set([...jsonLd.types, ...microdata.types]),
  };
}

/** The first value that any markup gives for a field. */
export function getMarkupValue<Field extends keyof MarkupProduct>(
  markup: PageMarkup,
  field: Field,
): MarkupProduct[Field] | undefined {
  return markup.products.map((product) => product[field]).find(Boolean);
}
