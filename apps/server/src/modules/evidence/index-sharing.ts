import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { splitIntoBatches } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { enqueueJob } from '../../infrastructure/job-queue';
import { removeApprovedListing, saveApprovedListing } from '../market-index';
import { researchPiecesJob } from '../pieces/jobs';
import { pieces } from '../pieces/tables';
import type { UserWrite } from '../users/user-write';
import { propagateListingJob } from './jobs';
import { describeListing } from './source-match';
import { findResearchState, updateSourceRow } from './source-queries';
import { getPageUrlHash } from './source-rows';
import { deriveSourceRow } from './source-selection';
import { researchStates, sources, type Approval, type SourceRow } from './tables';

const PIECES_PER_JOB = 100;

type ApprovedSource = SourceRow & { approval: Approval };

/** Serializes the index writes for one page, which different owners' transactions can make. */
async function lockPage({ transaction }: UserWrite, source: SourceRow): Promise<void> {
  const lockName = `listing ${getPageUrlHash(source)}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${lockName}))`);
}

function saveListing(write: UserWrite, source: ApprovedSource): Promise<string> {
  const { product, match, priceCents, currency } = source.approval;
  const { priceType, priceDate, priceConfirmed } = deriveSourceRow(write, source, product);
  return saveApprovedListing(write.transaction, {
    listing: {
      ...describeListing(source),
      url: source.redirectUrl ?? source.url,
      imageUrl: source.extracted?.imageUrl,
      observedAt: source.observedAt,
      priceCents,
      currency,
      priceType,
      priceDate,
      priceConfirmed,
    },
    // The moderator does not see the piece's barcode, so the approval does not cover it.
    confirmedProduct: match === 'exact' ? { ...product, barcode: null } : null,
  });
}

/** Of the approvals of one page, an exact one comes first, because only it names the product. */
async function findPreferredSource(
  { transaction }: UserWrite,
  listingId: string,
): Promise<ApprovedSource | null> {
  const [source] = await transaction
    .select()
    .from(sources)
    .where(and(eq(sources.listingId, listingId), eq(sources.origin, 'user')))
    .orderBy(desc(sql`${sources.approval}->>'match' = 'exact'`), desc(sources.observedAt))
    .limit(1);
  return source?.approval ? { ...source, approval: source.approval } : null;
}

/** Adds an approved source to the market index, where it serves every owner of the product. */
export async function shareListing(write: UserWrite, source: ApprovedSource): Promise<void> {
  const { transaction } = write;
  await lockPage(write, source);
  const listingId = await saveListing(write, source);
  await updateSourceRow(transaction, source.id, { listingId });
  if (source.approval.match === 'similar') {
    const preferredSource = await findPreferredSource(write, listingId);
    if (preferredSource?.approval.match === 'exact') await saveListing(write, preferredSource);
  }
  await enqueueJob(transaction, propagateListingJob, { listingId, pieceId: source.pieceId });
}

/** Takes a source's listing out of the index, or restores another approval of the same page. */
export async function unshareListing(write: UserWrite, source: SourceRow): Promise<void> {
  const { transaction } = write;
  const { listingId, pieceId } = source;
  if (listingId === null) return;

  await lockPage(write, source);
  await updateSourceRow(transaction, source.id, { listingId: null });
  const otherSource = await findPreferredSource(write, listingId);
  if (otherSource) {
    await saveListing(write, otherSource);
  } else {
    await removeApprovedListing(transaction, listingId);
  }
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
    const ownedIds = pieceIdsByOwner.get(ownerId) ?? [];
    ownedIds.push(id);
    pieceIdsByOwner.set(ownerId, ownedIds);
  }
  for (const [ownerId, ownedIds] of pieceIdsByOwner) {
    for (const pieceIds of splitIntoBatches(ownedIds, PIECES_PER_JOB)) {
      await enqueueJob(database, researchPiecesJob, { ownerId, pieceIds });
    }
  }
}
