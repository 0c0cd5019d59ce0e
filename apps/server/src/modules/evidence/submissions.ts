import { randomUUID } from 'node:crypto';
import type { Evidence, NewSource, Source, SourceChanges } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../http/api-error';
import { getFirstRow } from '../../infrastructure/database';
import { enqueueJob } from '../../infrastructure/job-queue';
import { assertClosetWritable } from '../closets/queries';
import { getWritablePiece } from '../pieces/queries';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import type { UserWrite } from '../users/user-write';
import { refreshEvidence } from './evidence-refresh';
import { unshareListing } from './index-sharing';
import { extractSourceJob } from './jobs';
import {
  findResearchState,
  getOwnedSource,
  listSourceRows,
  saveResearchState,
  updateSourceRow,
  type PieceSource,
} from './source-queries';
import { createSourceRow, isIndexSource, listUrlHashes } from './source-rows';
import { sources } from './tables';

export const MAX_SUBMITTED_SOURCE_COUNT = 50;

function assertDateNotInFuture({ user, now }: UserWrite, { priceDate }: SourceChanges): void {
  if (priceDate && priceDate > getCalendarDateInTimeZone(now, user.timeZone)) {
    throw createFieldError('priceDate', "The date can't be in the future.");
  }
}

async function getWritableSource(write: UserWrite, sourceId: string): Promise<PieceSource> {
  const pieceSource = await getOwnedSource(write.transaction, write.user.id, sourceId);
  await assertClosetWritable(write, pieceSource.piece.closetId);
  return pieceSource;
}

export async function submitSource(
  write: UserWrite,
  pieceId: string,
  { id = randomUUID(), url, ...submitted }: NewSource,
): Promise<Source> {
  const { transaction, user, now } = write;
  const piece = await getWritablePiece(write, pieceId);
  assertDateNotInFuture(write, submitted);
  if (!URL.canParse(url)) throw createFieldError('url', 'Enter a valid link.');

  const row = createSourceRow({
    id,
    pieceId,
    url,
    submitted,
    origin: 'user',
    status: 'pending',
    createdAt: now,
  });
  const storedRows = await listSourceRows(transaction, [pieceId]);
  if (storedRows.flatMap(listUrlHashes).includes(row.urlHash)) {
    throw new ApiError('duplicate_source', `pieceId ${pieceId} already has a source with this url`);
  }
  if (storedRows.filter(({ origin }) => origin === 'user').length >= MAX_SUBMITTED_SOURCE_COUNT) {
    const message = `pieceId ${pieceId} has reached ${MAX_SUBMITTED_SOURCE_COUNT} submitted sources`;
    throw new ApiError('source_limit_reached', message);
  }

  const { rowCount } = await transaction.insert(sources).values(row).onConflictDoNothing();
  if (rowCount === 0) throw new ApiError('conflict', `sourceId ${id} already exists`);
  await enqueueJob(transaction, extractSourceJob, { ownerId: user.id, sourceId: id });

  const evidence = await refreshEvidence(write, piece);
  return getFirstRow(evidence.sources.filter((source) => source.id === id));
}

/** Editing the piece's own link turns it into a submission. */
export async function updateSource(
  write: UserWrite,
  sourceId: string,
  changes: SourceChanges,
): Promise<Evidence> {
  const { source, piece } = await getWritableSource(write, sourceId);
  if (isIndexSource(source)) {
    throw new ApiError('conflict', `sourceId ${sourceId} came from research and is not editable`);
  }
  assertDateNotInFuture(write, changes);

  await unshareListing(write, source);
  await updateSourceRow(write.transaction, sourceId, {
    submitted: { ...source.submitted, ...changes },
    origin: 'user',
    isPieceLink: false,
    status: 'pending',
    approval: null,
    rejectionReason: null,
    revision: source.revision + 1,
    // A price that was typed today was observed today.
    observedAt: changes.priceCents ? write.now : source.observedAt,
  });
  return refreshEvidence(write, piece);
}

export async function withdrawSource(write: UserWrite, sourceId: string): Promise<Evidence> {
  const { source, piece } = await getWritableSource(write, sourceId);
  if (source.origin === 'research') {
    throw new ApiError('conflict', `sourceId ${sourceId} came from research, not from the caller`);
  }
  await unshareListing(write, source);
  await write.transaction.delete(sources).where(eq(sources.id, sourceId));
  return refreshEvidence(write, piece);
}

export async function markSourceSimilar(write: UserWrite, sourceId: string): Promise<Evidence> {
  const { transaction } = write;
  const { source, piece } = await getWritableSource(write, sourceId);
  if (source.origin === 'user') {
    throw new ApiError('conflict', `sourceId ${sourceId} was submitted; edit its match instead`);
  }

  if (source.listingId === null) {
    await updateSourceRow(transaction, sourceId, { submitted: { match: 'similar' } });
  } else {
    const state = await findResearchState(transaction, piece.id);
    const similarListingIds = [...new Set(state?.similarListingIds).add(source.listingId)];
    await saveResearchState(transaction, piece.id, { similarListingIds });
  }
  return refreshEvidence(write, piece);
}
