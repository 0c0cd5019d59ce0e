import type { Dependencies } from '../../../infrastructure/dependencies';
import { listDueFetches } from '../due-fetches';
import { fetchPages, researchWithoutFetches } from '../research';
import { listOwnedPieces } from '../source-queries';

/** These run concurrently, so a batch takes about as long as its slowest piece's pages. */
export const MAX_FETCH_COUNT_PER_BATCH = 4;

/** A piece that fails keeps its previous estimate, and must not cost the others their research. */
async function researchIsolatingFailures(
  dependencies: Dependencies,
  ownerId: string,
  pieceIds: readonly string[],
): Promise<void> {
  try {
    await researchWithoutFetches(dependencies, ownerId, pieceIds);
  } catch (error) {
    if (pieceIds.length <= 1) {
      dependencies.logger.error({ error, pieceIds }, 'Research failed during a closet refresh');
      return;
    }
    for (const pieceId of pieceIds) {
      await researchIsolatingFailures(dependencies, ownerId, [pieceId]);
    }
  }
}

/**
 * Researches `pieceIds` from the start, and stops after MAX_FETCH_COUNT_PER_BATCH pieces that have
 * pages to fetch. Returns how many of `pieceIds` it covered.
 */
export async function researchBatch(
  dependencies: Dependencies,
  ownerId: string,
  pieceIds: readonly string[],
): Promise<number> {
  const { database, clock, logger } = dependencies;
  const pieces = (await listOwnedPieces(database, ownerId, pieceIds)).sort(
    (left, right) => pieceIds.indexOf(left.id) - pieceIds.indexOf(right.id),
  );
  const dueFetches = await listDueFetches(database, pieces, clock.now(), {
    maxCount: MAX_FETCH_COUNT_PER_BATCH,
  });
  await Promise.all(
    dueFetches.map((dueFetch) =>
      fetchPages(dependencies, dueFetch).catch((error: unknown) => {
        logger.error({ error, pieceId: dueFetch.piece.id }, 'Research fetch failed');
      }),
    ),
  );

  const lastFetch = dueFetches[MAX_FETCH_COUNT_PER_BATCH - 1];
  const batchIds = lastFetch
    ? pieceIds.slice(0, pieceIds.indexOf(lastFetch.piece.id) + 1)
    : pieceIds;
  await researchIsolatingFailures(dependencies, ownerId, batchIds);
  return batchIds.length;
}
