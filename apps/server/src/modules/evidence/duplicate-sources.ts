import { getPageUrlHash } from './source-rows';
import type { SourceRow } from './tables';

const DUPLICATE_REASON = 'This link leads to a listing that is already counted.';

/**
 * Two different links can redirect to one listing. Of a piece's own sources for a page, the oldest
 * approved one counts, or else the piece's link. `rows` is ordered oldest first.
 */
export function rejectDuplicateSources(rows: readonly SourceRow[]): SourceRow[] {
  const candidates = [
    ...rows.filter((row) => row.approval !== null),
    ...rows.filter((row) => row.origin === 'research' && row.status === 'active'),
  ].map((row) => ({ row, pageUrlHash: getPageUrlHash(row) }));

  return rows.map((row): SourceRow => {
    const pageUrlHash = candidates.find((candidate) => candidate.row === row)?.pageUrlHash;
    if (pageUrlHash === undefined) return row;
    const isFirst = candidates.find((other) => other.pageUrlHash === pageUrlHash)?.row === row;
    return isFirst
      ? { ...row, status: 'active', rejectionReason: null }
      : { ...row, status: 'rejected', rejectionReason: DUPLICATE_REASON };
  });
}
