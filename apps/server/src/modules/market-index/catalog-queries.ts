import type { CatalogProduct, Category } from '@worthrobe/contract';
import {
  and,
  arrayContains,
  asc,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  like,
  type SQL,
} from 'drizzle-orm';
import {
  BRANDS,
  getBrandKey,
  normalizeBarcode,
  normalizeStyleCode,
  resolveBrand,
  toBarcodeSearchKey,
  toCodeSearchKey,
  tokenizeText,
} from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { getSeedRank } from './catalog/seed-ranks';
import { type ProductRow, products } from './tables';

export interface CatalogFilter {
  search?: string;
  category?: Category;
  brand?: string | null;
  model?: string;
}

const DEFAULT_RESULT_COUNT = 50;
/** More than any seeded model has, so that browsing a model reaches each of its colorways. */
const MODEL_RESULT_COUNT = 300;
/** More than the seed catalog holds, so that the alphabet cuts off no seeded product. */
const MAX_SCANNED_PRODUCT_COUNT = 2000;
const MAX_IDENTIFIED_PRODUCT_COUNT = 20;

function toCatalogProduct(row: ProductRow): CatalogProduct {
  const { id, name, brand, model, colorway, styleCode, category, colors } = row;
  return { id, name, brand, model, colorway, styleCode, category, colors };
}

/** A parent brand covers its sub-brands; a sub-brand covers the products that name it. */
function filterByBrand(brand: string): SQL | undefined {
  const knownBrand = resolveBrand(brand);
  const subBrandWords =
    knownBrand?.name === knownBrand?.family ? [] : tokenizeText(knownBrand?.name ?? '');
  return and(eq(products.brandKey, getBrandKey(brand)), ...subBrandWords.map(startsAnyWord));
}

/** Tokens hold only letters, digits and ".", so they need no escaping in a pattern. */
function startsAnyWord(token: string): SQL {
  return like(products.catalogText, `% ${token}%`);
}

function buildCatalogCondition({ search, category, brand }: CatalogFilter): SQL | undefined {
  return and(
    isNotNull(products.catalogText),
    category ? eq(products.category, category) : undefined,
    brand ? filterByBrand(brand) : undefined,
    ...tokenizeText(search ?? '').map(startsAnyWord),
  );
}

/** Keeps the first of the products that share a style code or a name. */
function removeDuplicates(rows: readonly ProductRow[]): ProductRow[] {
  const seenKeys = new Set<string>();
  return rows.filter(({ brandKey, features, name }) => {
    const key = `${brandKey} ${features.styleCodeKey ?? tokenizeText(name).join(' ')}`;
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

async function listCatalogRows(executor: Executor, filter: CatalogFilter): Promise<ProductRow[]> {
  const rows = await executor
    .select()
    .from(products)
    .where(
      and(
        buildCatalogCondition(filter),
        filter.model ? eq(products.model, filter.model) : undefined,
      ),
    )
    .orderBy(desc(products.isSeeded), asc(products.name))
    .limit(MAX_SCANNED_PRODUCT_COUNT);
  return removeDuplicates(rows);
}

/** A dominant color in common counts most, and colors that the photo lacks count against. */
function scoreColors(productColors: readonly string[], colors: readonly string[]): number {
  const sharedCount = productColors.filter((color) => colors.includes(color)).length;
  if (sharedCount === 0) return 0;
  const unionCount = productColors.length + colors.length - sharedCount;
  return sharedCount / unionCount + (productColors[0] === colors[0] ? 0.25 : 0);
}

/** Every word of `search` must start a word of the product's name, brand or style code. */
export async function searchProducts(
  executor: Executor,
  query: CatalogFilter & { colors?: readonly string[]; limit?: number },
): Promise<CatalogProduct[]> {
  const { colors = [], limit = query.model ? MODEL_RESULT_COUNT : DEFAULT_RESULT_COUNT } = query;
  const searchWords = tokenizeText(query.search ?? '');
  const countWholeWords = ({ catalogText }: ProductRow): number =>
    searchWords.filter((word) => catalogText?.includes(` ${word} `)).length;
  return (await listCatalogRows(executor, query))
    .sort(
      (left, right) =>
        countWholeWords(right) - countWholeWords(left) ||
        scoreColors(right.colors, colors) - scoreColors(left.colors, colors) ||
        getSeedRank(left) - getSeedRank(right),
    )
    .slice(0, limit)
    .map(toCatalogProduct);
}

function hasSearchWords(text: string, search: string | undefined): boolean {
  const words = tokenizeText(text);
  return tokenizeText(search ?? '').every((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
}

/** Brands with catalog products first, the best covered first; then the other known brands. */
export async function listBrands(
  executor: Executor,
  { search, category }: CatalogFilter,
): Promise<string[]> {
  const rows = await executor
    .select({ brand: products.brand })
    .from(products)
    .where(buildCatalogCondition({ category }))
    .groupBy(products.brand)
    .orderBy(desc(count()), asc(products.brand));
  const knownBrands = BRANDS.filter(({ categories }) => !category || categories.includes(category));
  const names = [
    ...rows.flatMap(({ brand }) => brand ?? []),
    ...knownBrands.map(({ name }) => name),
  ];
  return [...new Set(names)].filter((name) =>
    [name, ...(resolveBrand(name)?.aliases ?? [])].some((spelling) =>
      hasSearchWords(spelling, search),
    ),
  );
}

/** The brand's own models before its sub-brands', and the best covered first. */
export async function listModels(
  executor: Executor,
  { search, category, brand }: CatalogFilter,
): Promise<string[]> {
  const rows = await executor
    .select({ brand: products.brand, model: products.model, productCount: count() })
    .from(products)
    .where(buildCatalogCondition({ category, brand }))
    .groupBy(products.brand, products.model);
  const brandName = resolveBrand(brand ?? '')?.name;
  const collator = new Intl.Collator('en', { numeric: true });
  const models = rows
    .sort(
      (left, right) =>
        Number(right.brand === brandName) - Number(left.brand === brandName) ||
        right.productCount - left.productCount ||
        collator.compare(left.model ?? '', right.model ?? ''),
    )
    .flatMap(({ model }) => model ?? []);
  return [...new Set(models)].filter((model) => hasSearchWords(model, search));
}

/** Catalog products first. Products that only listings describe have no model or colorway. */
async function findByKey(
  executor: Executor,
  searchKey: string,
  isMatch: (row: ProductRow) => boolean,
): Promise<CatalogProduct[]> {
  const rows = await executor
    .select()
    .from(products)
    .where(arrayContains(products.searchKeys, [searchKey]))
    .orderBy(desc(products.isSeeded), asc(products.catalogText), asc(products.name))
    .limit(MAX_IDENTIFIED_PRODUCT_COUNT);
  const matches = rows.filter((row) => row.features.exclusion === null && isMatch(row));
  return removeDuplicates(matches).map(toCatalogProduct);
}

export async function findProductsByBarcode(
  executor: Executor,
  barcode: string,
): Promise<CatalogProduct[]> {
  const gtin = normalizeBarcode(barcode);
  return gtin === null ? [] : findByKey(executor, toBarcodeSearchKey(gtin), () => true);
}

export function findProductsByStyleCode(
  executor: Executor,
  styleCode: string,
  brandName?: string | null,
): Promise<CatalogProduct[]> {
  const styleCodeKey = normalizeStyleCode(styleCode, brandName);
  return findByKey(
    executor,
    toCodeSearchKey(styleCodeKey),
    ({ features, brandKey }) =>
      features.styleCodeKey === styleCodeKey && (!brandName || brandKey === getBrandKey(brandName)),
  );
}

export async function getProductsByIds(
  executor: Executor,
  ids: readonly string[],
): Promise<CatalogProduct[]> {
  const rows = await executor.select().from(products).where(inArray(products.id, ids));
  return rows.map(toCatalogProduct);
}
