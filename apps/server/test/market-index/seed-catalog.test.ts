import { describe, expect, it } from 'vitest';
import { findStyleCodes, matchProduct } from '../../src/analysis/product-matching';
import { listSeedProducts } from '../../src/modules/market-index/catalog/seed-products';
import {
  buildCatalogProduct,
  type NewProduct,
} from '../../src/modules/market-index/product-storage';

const seeds = listSeedProducts();
const seedProducts = seeds.map(buildCatalogProduct);
const codedProducts = seedProducts.filter((_product, index) => seeds[index]?.styleCode);

function listDuplicateNames(
  products: readonly NewProduct[],
  getKey: (product: NewProduct) => string | null,
): string[] {
  const keys = products.map(getKey);
  return products
    .filter((product, index) => keys.indexOf(getKey(product)) !== index)
    .map(({ name }) => name);
}

describe('the seed catalog', () => {
  it("writes every style code in its brand's format", () => {
    const malformed = codedProducts.filter(
      ({ styleCode, brand }) => findStyleCodes(styleCode ?? '', brand)[0]?.styleCode !== styleCode,
    );
    expect(malformed.map(({ name }) => name)).toEqual([]);
  });

  it('gives each style code to one product', () => {
    expect(listDuplicateNames(codedProducts, ({ features }) => features.styleCodeKey)).toEqual([]);
  });

  it('gives each name to one product', () => {
    expect(listDuplicateNames(seedProducts, ({ name }) => name)).toEqual([]);
  });

  it('has no two products that the index would store as one', () => {
    expect(listDuplicateNames(seedProducts, ({ identityHash }) => identityHash)).toEqual([]);
  });

  it('gives no style code a name that reads as an accessory or as packaging', () => {
    const excluded = codedProducts.filter(({ features }) => features.exclusion !== null);
    expect(excluded.map(({ name }) => name)).toEqual([]);
  });

  it('gives no style code to a name that also has releases by year', () => {
    const reissuedNames = seedProducts.flatMap(({ name }) => /^(.+) 20\d\d$/.exec(name)?.[1] ?? []);
    const ambiguous = codedProducts.filter(({ name }) => reissuedNames.includes(name));
    expect(ambiguous.map(({ name }) => name)).toEqual([]);
  });

  it("lets no name without a style code match a coded product's name exactly", () => {
    const ambiguous = seedProducts.filter(
      (product) =>
        product.styleCode === null &&
        codedProducts.some(
          ({ model, features }) =>
            model === product.model && matchProduct(product.features, features).match === 'exact',
        ),
    );
    expect(ambiguous.map(({ name }) => name)).toEqual([]);
  });

  it('offers the model alone when all of its variants have a style code', () => {
    expect(seeds.filter(({ model }) => model === 'Tank Must').at(-1)).toMatchObject({
      colorway: null,
      styleCode: null,
    });
  });
});
