import { describe, expect, it } from 'vitest';
import { findProductsByStyleCode, products } from '../../src/modules/market-index';
import { loadSeedCatalog } from '../../src/modules/market-index/catalog-seeding';
import { listSeedProducts } from '../../src/modules/market-index/catalog/seed-products';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { database } = server.dependencies;
const collector = await server.createAccount();

describe('the catalog', () => {
  it('loads its seed products once', async () => {
    const productCount = await database.$count(products);
    await loadSeedCatalog(database);
    expect(await database.$count(products)).toBe(productCount);
  });

  it.each([
    [{ search: 'herm' }, ['Hermès']],
    [{ search: 'ysl' }, ['Saint Laurent']],
    [{ search: 'role', category: 'sneakers' as const }, []],
  ])('lists for %j the brands %j', async (query, brands) => {
    expect(await collector.call('listBrands', { query })).toEqual({ brands });
  });

  it("lists a brand's models by prefix", async () => {
    const { models } = await collector.call('listModels', {
      query: { brand: 'hermes', search: 'birk' },
    });
    expect(models.slice(0, 2)).toEqual(['Birkin 25', 'Birkin 30']);
  });

  it("lists a brand's own best-covered models first", async () => {
    const { models } = await collector.call('listModels', {
      query: { brand: 'Nike', category: 'sneakers' },
    });
    expect(models.slice(0, 3)).toEqual(['Dunk Low', 'SB Dunk Low', 'Air Force 1 Low']);
  });

  it('lists every colorway of the largest model', async () => {
    const query = { brand: 'Jordan', model: 'Air Jordan 1 High' };
    const seedColorways = listSeedProducts()
      .filter(({ model }) => model === query.model)
      .map(({ colorway }) => colorway);
    const response = await collector.call('searchProducts', { query });
    expect(response.products.map(({ colorway }) => colorway)).toEqual(seedColorways);
  });

  it("lists a sub-brand's models without its parent's", async () => {
    const { models } = await collector.call('listModels', {
      query: { brand: 'Jordan', search: 'dunk' },
    });
    expect(models).toEqual([]);
  });

  it.each([
    [{ search: 'dunk low pan' }, 'Panda'],
    [{ search: 'dd1391100' }, 'Panda'],
    [{ brand: 'Nike', model: 'Dunk Low', colors: 'white,orange' }, 'Syracuse'],
  ])('finds for %j the colorway %s first', async (query, colorway) => {
    expect((await collector.call('searchProducts', { query })).products[0]?.colorway).toBe(
      colorway,
    );
  });

  it('treats a wildcard in a search as no letter', async () => {
    expect(
      await collector.call('searchProducts', {
        query: { search: 'p%a', brand: 'Rolex', model: 'Submariner' },
      }),
    ).toEqual({ products: [] });
  });

  it('finds a product by any spelling of its style code', async () => {
    expect(await findProductsByStyleCode(database, 'dd1391 100', 'Nike')).toMatchObject([
      { colorway: 'Panda' },
    ]);
  });
});
