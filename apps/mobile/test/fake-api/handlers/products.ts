import { randomUUID } from 'node:crypto';
import type { CatalogProduct, Category } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';

const PRODUCT_ROWS: [Category, string, string, string][] = [
  ['sneakers', 'Nike', 'Dunk Low', 'Panda'],
  ['sneakers', 'Nike', 'Dunk Low', 'Syracuse'],
  ['sneakers', 'adidas', 'Samba OG', 'Cloud White'],
  ['watch', 'Omega', 'Speedmaster Moonwatch', 'Black'],
];

const PRODUCTS: CatalogProduct[] = PRODUCT_ROWS.map(([category, brand, model, colorway]) => ({
  id: randomUUID(),
  name: `${model} ${colorway}`,
  category,
  brand,
  model,
  colorway,
  styleCode: null,
  colors: [],
}));

type Filter = Partial<Record<'category' | 'brand' | 'model' | 'search', string>>;

function findProducts({ category, brand, model, search = '' }: Filter): CatalogProduct[] {
  return PRODUCTS.filter(
    (product) =>
      product.category === (category ?? product.category) &&
      product.brand === (brand ?? product.brand) &&
      product.model === (model ?? product.model) &&
      `${product.brand} ${product.name}`.toLowerCase().includes(search.toLowerCase()),
  );
}

function listValues(field: 'brand' | 'model', filter: Filter): string[] {
  return [...new Set(findProducts(filter).flatMap((product) => product[field] ?? []))];
}

export const productsHandlers: FakeHandlers = {
  listBrands: ({ query }) => ({ brands: listValues('brand', query) }),
  listModels: ({ query }) => ({ models: listValues('model', query) }),
  searchProducts: ({ query }) => ({ products: findProducts(query) }),
};
