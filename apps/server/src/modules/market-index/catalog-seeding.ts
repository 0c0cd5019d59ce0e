import { and, eq, notInArray, sql } from 'drizzle-orm';
import { type Database, splitIntoBatches } from '../../infrastructure/database';
import { listSeedProducts } from './catalog/seed-products';
import { buildCatalogProduct } from './product-storage';
import { catalogVersions, products } from './tables';
import { hashText } from './urls';

const BATCH_SIZE = 1000;

/** Loads the seed catalog once for each version of its content. */
export async function loadSeedCatalog(database: Database): Promise<void> {
  const seeds = listSeedProducts();
  await database.transaction(async (transaction) => {
    // A second process waits here for the first to commit, and then inserts nothing.
    const inserted = await transaction
      .insert(catalogVersions)
      .values({ contentHash: hashText(JSON.stringify(seeds)) })
      .onConflictDoNothing()
      .returning();
    if (inserted.length === 0) return;

    const seeded = seeds.map((seed) => ({
      ...buildCatalogProduct(seed),
      colors: seed.colors,
      isSeeded: true,
    }));
    const seededByHash = new Map(seeded.map((product) => [product.identityHash, product]));
    for (const batch of splitIntoBatches([...seededByHash.values()], BATCH_SIZE)) {
      await transaction
        .insert(products)
        .values(batch)
        .onConflictDoUpdate({
          target: products.identityHash,
          set: {
            isSeeded: true,
            colors: sql`excluded.colors`,
            catalogText: sql`excluded.catalog_text`,
          },
        });
    }
    await transaction
      .update(products)
      .set({ isSeeded: false, catalogText: null })
      .where(
        and(
          eq(products.isSeeded, true),
          notInArray(products.identityHash, [...seededByHash.keys()]),
        ),
      );
  });
}
