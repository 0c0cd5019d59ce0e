import type { SourceDecision } from '@worthrobe/contract';
import { describePiece } from '../../analysis/product-matching';
import type { UserWrite } from '../users/user-write';
import { refreshEvidence } from './evidence-refresh';
import { shareListing, unshareListing } from './index-sharing';
import { updateSourceRow, type PieceSource } from './source-queries';

/** `write` belongs to the piece's owner. Returns the source's new revision. */
export async function applyDecision(
  write: UserWrite,
  { source, piece }: PieceSource,
  decision: SourceDecision,
): Promise<number> {
  const revision = source.revision + 1;
  // A decided link stays with the piece when the piece's `sourceUrl` changes.
  const columns = { revision, isPieceLink: false };

  if (decision.action === 'reject') {
    await updateSourceRow(write.transaction, source.id, {
      ...columns,
      status: 'rejected',
      rejectionReason: decision.reason,
    });
  } else {
    const approval = { ...decision.values, product: describePiece(piece) };
    await updateSourceRow(write.transaction, source.id, { ...columns, status: 'active', approval });
    await shareListing(write, { ...source, approval });
  }
  await refreshEvidence(write, piece);
  return revision;
}

export async function returnToReview(
  write: UserWrite,
  { source, piece }: PieceSource,
): Promise<void> {
  await unshareListing(write, source);
  await updateSourceRow(write.transaction, source.id, {
    status: 'pending',
    approval: null,
    rejectionReason: null,
    revision: source.revision + 1,
  });
  await refreshEvidence(write, piece);
}
