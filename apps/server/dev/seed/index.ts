import { toUtcCalendarDate } from '@worthrobe/valuation';
import { getFirstRow } from '../../src/infrastructure/database';
import type { Dependencies } from '../../src/infrastructure/dependencies';
import { reportCloset } from '../../src/modules/discover/reports-and-blocks';
import { researchPieces } from '../../src/modules/evidence/research';
import { getUserByEmail } from '../../src/modules/users/queries';
import type { SampleShop } from '../sample-shop';
import { SEED_ACCOUNTS } from './accounts';
import { seedCollection } from './closets';
import { PUBLIC_COLLECTIONS, SIGN_IN_COLLECTIONS } from './collections';
import { seedHistory } from './history';
import { seedMarketIndex } from './listings';
import { seedSubmissions } from './submissions';

/** Fills an empty database with sample accounts. Every link points at `shop`. */
export async function seedDatabase(dependencies: Dependencies, shop: SampleShop): Promise<void> {
  const { database, clock } = dependencies;
  const today = toUtcCalendarDate(clock.now());
  await seedMarketIndex(database, shop, today);

  const collections = await Promise.all(
    [...SIGN_IN_COLLECTIONS, ...PUBLIC_COLLECTIONS].map((collection) =>
      seedCollection(dependencies, collection, today),
    ),
  );
  const moderator = await getUserByEmail(database, SEED_ACCOUNTS.moderator.email);
  await seedSubmissions(dependencies, collections, { shop, moderatorId: moderator.id, today });

  for (const [index, { user, pieces }] of collections.entries()) {
    await researchPieces(
      dependencies,
      user.id,
      pieces.map((piece) => piece.id),
    );
    if (index < SIGN_IN_COLLECTIONS.length) await seedHistory(database, user.id, today);
  }

  const reporter = getFirstRow(collections.slice(-2)).user;
  const { closetId } = getFirstRow(getFirstRow(collections.slice(-1)).pieces);
  await reportCloset(dependencies, reporter, {
    closetId,
    reason: 'These look like shop photos, not their own pieces.',
  });
}
