import { and, eq, notInArray, sql } from 'drizzle-orm';
import { type Database, splitIntoBatches } from '../../infrastructure/database';
import { listSeedProducts } from './catalog/seed-products';
import { buildCatalogProduct, deleteProductIfUnused } from './product-storage';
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
    const retired = await transaction
      .update(products)
      .set({ isSeeded: false, catalogText: null })
      .where(
        and(
          eq(products.isSeeded, true),
          notInArray(products.identityHash, [...seededByHash.keys()]),
        ),
      )
      .returning({ id: products.id });
    // A retired product's name would otherwise still imply its style code.
    for (const { id } of retired) await deleteProductIfUnused(transaction, id);
  });
}
