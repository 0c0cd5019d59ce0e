import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listings, products } from '../../src/modules/market-index';
import { loadSeedCatalog } from '../../src/modules/market-index/catalog-seeding';
import { listSeedProducts } from '../../src/modules/market-index/catalog/seed-products';
import { buildCatalogProduct } from '../../src/modules/market-index/product-storage';
import { catalogVersions } from '../../src/modules/market-index/tables';
import { startTestServer } from '../support/test-server';
import { createTestIndex } from './test-index';

const server = await startTestServer();
const { database } = server.dependencies;
const { importRows } = createTestIndex(server);
const collector = await server.createAccount();

/** Release 1.0.0 gave the 2019 release's code to the name that all releases share. */
const RETIRED_SEED = {
  brand: 'Jordan',
  model: 'Air Jordan 4',
  colorway: 'Bred',
  styleCode: '308497-060',
  category: 'sneakers' as const,
};

/** Leaves the database as an earlier catalog with `RETIRED_SEED` would, and returns that row's id. */
async function insertRetiredSeed(): Promise<string> {
  await database.delete(catalogVersions);
  const [row] = await database
    .insert(products)
    .values({ ...buildCatalogProduct(RETIRED_SEED), isSeeded: true })
    .returning({ id: products.id });
  return row!.id;
}

describe('an upgrade of the seed catalog', () => {
  it('leaves exactly the current products', async () => {
    await database.delete(products).where(eq(products.model, 'Dunk Low'));
    await insertRetiredSeed();

    await loadSeedCatalog(database);

    expect(await database.$count(products)).toBe(listSeedProducts().length);
  });

  it("keeps a retired product's listings", async () => {
    const productId = await insertRetiredSeed();
    await importRows({});
    await database.update(listings).set({ productId });

    await loadSeedCatalog(database);

    expect(await database.$count(listings, eq(listings.productId, productId))).toBe(1);
  });

  it('does not change a piece that was picked from a retired product', async () => {
    await insertRetiredSeed();
    await collector.createPiece({ ...RETIRED_SEED, name: 'Air Jordan 4 Bred' });
    const { pieces } = await collector.call('pullChanges', { query: {} });

    await loadSeedCatalog(database);

    expect((await collector.call('pullChanges', { query: {} })).pieces).toEqual(pieces);
  });
});
