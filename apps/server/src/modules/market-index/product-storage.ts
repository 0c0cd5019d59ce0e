import { and, eq, inArray, notExists } from 'drizzle-orm';
import {
  extractFeatures,
  findBrand,
  findStyleCodes,
  getWatchDescriptionKey,
  listIndexKeys,
  type ProductDescription,
  type ProductFeatures,
  removeFitSize,
  resolveBrand,
  tokenizeText,
} from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { listings, products } from './tables';
import { hashText } from './urls';

export type NewProduct = typeof products.$inferInsert;

/** A shorter code may be a model number that many products share. */
const MIN_IDENTIFYING_CODE_LENGTH = 6;

function hashIdentity(features: ProductFeatures, keepsName: boolean): string {
  const { category, brandKeys, styleCodeKey, codeKeys, dialColors, alterations, exclusion } =
    features;
  const isIdentifiedByCode =
    !keepsName && (styleCodeKey?.length ?? 0) >= MIN_IDENTIFYING_CODE_LENGTH;
  const watch = category === 'watch' ? [dialColors, getWatchDescriptionKey(features)] : [];
  // The size that is worn belongs to the listing, and so do the candidate codes that it yields.
  const identity = isIdentifiedByCode
    ? [category, brandKeys[0], codeKeys, features.barcode, watch, alterations, exclusion]
    : { ...removeFitSize(features), keepsName };
  return hashText(JSON.stringify(identity));
}

/** "Nike" and "Dunk Low" give "Nike Dunk Low"; "Jordan" and "Air Jordan 1" give "Air Jordan 1". */
function composeProductName({ brand, model, colorway }: Omit<ProductDescription, 'title'>): string {
  const modelWords = tokenizeText(model ?? '');
  const isBrandInModel = tokenizeText(brand ?? '').every((word) => modelWords.includes(word));
  return [isBrandInModel ? null : brand, model, colorway].filter(Boolean).join(' ');
}

/**
 * Listings with one code resolve to one product; watches, to one for each description. With `keepsName`, a name
 * that a person vouched for stays a product of its own, so that pieces can match it by name.
 */
export function buildProduct(description: ProductDescription, keepsName = false): NewProduct {
  const { title, model = null, colorway = null } = description;
  const features = extractFeatures(description);
  const knownBrand = description.brand ? resolveBrand(description.brand) : findBrand(title);
  const brand = knownBrand?.name ?? description.brand ?? null;
  return {
    identityHash: hashIdentity(features, keepsName),
    name: title,
    brand,
    brandKey: features.brandKeys[0] ?? null,
    model,
    colorway,
    styleCode: description.styleCode ?? findStyleCodes(title, brand)[0]?.styleCode ?? null,
    category: features.category ?? 'other',
    colors: features.colors,
    features,
    searchKeys: listIndexKeys(features),
  };
}

export function buildCatalogProduct(description: Omit<ProductDescription, 'title'>): NewProduct {
  const product = buildProduct({ ...description, title: composeProductName(description) }, true);
  const aliases = resolveBrand(product.brand ?? '')?.aliases ?? [];
  const { name, brandKey, styleCode, features } = product;
  const words = [name, brandKey, ...aliases, styleCode, features.styleCodeKey].join(' ');
  return { ...product, catalogText: ` ${tokenizeText(words).join(' ')} ` };
}

/** Inserts the products that are new, and returns every product's id by its identity hash. */
export async function saveProducts(
  executor: Executor,
  newProducts: readonly NewProduct[],
): Promise<Map<string, string>> {
  const productsByHash = new Map(
    newProducts.toReversed().map((product) => [product.identityHash, product]),
  );
  const hashes = [...productsByHash.keys()].sort();
  // A fixed order keeps concurrent imports from deadlocking.
  await executor
    .insert(products)
    .values(hashes.flatMap((hash) => productsByHash.get(hash) ?? []))
    .onConflictDoNothing();
  const rows = await executor
    .select({ id: products.id, identityHash: products.identityHash })
    .from(products)
    .where(inArray(products.identityHash, hashes))
    .for('key share');
  return new Map(rows.map(({ id, identityHash }) => [identityHash, id]));
}

/** A product that is neither seeded nor listed any more leaves the index and the catalog. */
export async function deleteProductIfUnused(executor: Executor, productId: string): Promise<void> {
  // The lock waits for a concurrent insert of a listing, which the next statement then sees.
  await executor
    .select({ id: products.id })
    .from(products)
    .where(eq(products.id, productId))
    .for('update');
  const listingQuery = executor
    .select({ id: listings.id })
    .from(listings)
    .where(eq(listings.productId, productId));
  await executor
    .delete(products)
    .where(and(eq(products.id, productId), eq(products.isSeeded, false), notExists(listingQuery)));
}
