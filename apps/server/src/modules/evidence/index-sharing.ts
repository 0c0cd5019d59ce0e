import { and, eq, ne, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { splitIntoBatches } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { enqueueJob } from '../../infrastructure/job-queue';
import { removeApprovedListing, saveApprovedListing } from '../market-index';
import { researchPiecesJob } from '../pieces/jobs';
import { pieces } from '../pieces/tables';
import type { UserWrite } from '../users/user-write';
import { deriveSourceRow } from './evidence-refresh';
import { propagateListingJob } from './jobs';
import { describeListing } from './source-match';
import { findResearchState, updateSourceRow } from './source-queries';
import { researchStates, sources, type Approval, type SourceRow } from './tables';

const PIECES_PER_JOB = 100;

/** Adds an approved source to the market index, where it serves every owner of the product. */
export async function shareListing(
  write: UserWrite,
  source: SourceRow & { approval: Approval },
): Promise<void> {
  const { transaction } = write;
  const { product, match, priceCents, currency } = source.approval;
  const { priceType, priceDate, priceConfirmed } = deriveSourceRow(write, source, product);
  const listingId = await saveApprovedListing(transaction, {
    listing: {
      ...describeListing(source),
      url: source.url,
      imageUrl: source.extracted?.imageUrl,
      observedAt: source.observedAt,
      priceCents,
      currency,
      priceType,
      priceDate,
      priceConfirmed,
    },
    confirmedProduct: match === 'exact' ? product : null,
  });
  await updateSourceRow(transaction, source.id, { listingId });
  await enqueueJob(transaction, propagateListingJob, { listingId, pieceId: source.pieceId });
}

/** Takes a source's listing out of the index, unless another approved source supports it. */
export async function unshareListing({ transaction }: UserWrite, source: SourceRow): Promise<void> {
  const { listingId, pieceId } = source;
  if (listingId === null) return;

  await updateSourceRow(transaction, source.id, { listingId: null });
  const supportCount = await transaction.$count(
    sources,
    and(eq(sources.listingId, listingId), eq(sources.origin, 'user')),
  );
  if (supportCount > 0) return;
  await removeApprovedListing(transaction, listingId);
  await enqueueJob(transaction, propagateListingJob, { listingId, pieceId });
}

/** Enqueues research for the other pieces of the product and for those that use the listing. */
export async function propagateListing(
  { database }: Dependencies,
  { listingId, pieceId }: { listingId: string; pieceId: string },
): Promise<void> {
  const productKeys = (await findResearchState(database, pieceId))?.productKeys ?? [];
  const sharesProductKey = sql`${researchStates.productKeys} && ${sql.param(productKeys)}::text[]`;
  const columns = { id: pieces.id, ownerId: pieces.ownerId };
  const listingPieces = database
    .select(columns)
    .from(sources)
    .innerJoin(pieces, eq(pieces.id, sources.pieceId))
    .where(and(eq(sources.listingId, listingId), ne(pieces.id, pieceId)));
  const productPieces = database
    .select(columns)
    .from(researchStates)
    .innerJoin(pieces, eq(pieces.id, researchStates.pieceId))
    .where(and(sharesProductKey, ne(pieces.id, pieceId)));

  const pieceIdsByOwner = new Map<string, string[]>();
  for (const { id, ownerId } of await union(listingPieces, productPieces)) {
    pieceIdsByOwner.set(ownerId, [...(pieceIdsByOwner.get(ownerId) ?? []), id]);
  }
  for (const [ownerId, ownedIds] of pieceIdsByOwner) {
    for (const pieceIds of splitIntoBatches(ownedIds, PIECES_PER_JOB)) {
      await enqueueJob(database, researchPiecesJob, { ownerId, pieceIds });
    }
  }
}
