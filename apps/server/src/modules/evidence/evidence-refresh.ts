import { isDeepStrictEqual } from 'node:util';
import type { Estimate, Evidence } from '@worthrobe/contract';
import { computeEstimate } from '@worthrobe/valuation';
import { inArray } from 'drizzle-orm';
import { describePiece, getIdentityHint } from '../../analysis/product-matching';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { loadRateLookup } from '../exchange-rates/queries';
import { createIndexReader, type IndexReader } from '../market-index';
import { updatePieceRow } from '../pieces/queries';
import type { PieceRow } from '../pieces/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import type { UserWrite } from '../users/user-write';
import { convertPrice } from './source-price';
import {
  listResearchStates,
  listSourceRows,
  saveResearchState,
  toSource,
  updateSourceRow,
} from './source-queries';
import { deriveStateChanges, selectSourceRows, type StoredResearch } from './source-selection';
import { sources, type SourceRow } from './tables';

interface RefreshedEvidence {
  rows: SourceRow[];
  estimate: Estimate;
  hasChanged: boolean;
}

/** Returns whether any row was written. */
async function saveSourceRows(
  executor: Executor,
  storedRows: readonly SourceRow[],
  nextRows: readonly SourceRow[],
): Promise<boolean> {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const removedIds = [...storedById.keys()].filter((id) => !nextRows.some((row) => row.id === id));
  const addedRows = nextRows.filter((row) => !storedById.has(row.id));
  const changedRows = nextRows.filter(
    (row) => !isDeepStrictEqual(row, storedById.get(row.id) ?? row),
  );

  if (removedIds.length > 0) await executor.delete(sources).where(inArray(sources.id, removedIds));
  if (addedRows.length > 0) await executor.insert(sources).values(addedRows);
  for (const row of changedRows) await updateSourceRow(executor, row.id, row);
  return removedIds.length + addedRows.length + changedRows.length > 0;
}

function computePieceEstimate(piece: PieceRow, rows: readonly SourceRow[], now: Date): Estimate {
  const estimate = computeEstimate(rows, now.toISOString());
  const needsHint = estimate.exactCount === 0 && piece.status !== 'pending_identification';
  const identityHint = needsHint ? getIdentityHint(describePiece(piece)) : null;
  return identityHint === null ? estimate : { ...estimate, identityHint };
}

async function loadStoredResearch(
  executor: Executor,
  pieces: readonly PieceRow[],
): Promise<StoredResearch[]> {
  const pieceIds = pieces.map((piece) => piece.id);
  const rows = await listSourceRows(executor, pieceIds);
  const statesByPieceId = await listResearchStates(executor, pieceIds);
  return pieces.map((piece) => ({
    piece,
    storedRows: rows.filter((row) => row.pieceId === piece.id),
    state: statesByPieceId.get(piece.id),
  }));
}

/** Writes the sources and the research state that changed. The caller saves the estimate. */
async function refreshSources(
  write: UserWrite,
  indexReader: IndexReader,
  research: StoredResearch,
): Promise<RefreshedEvidence> {
  const { transaction, user, now } = write;
  const { piece, storedRows } = research;
  const stateChanges = deriveStateChanges(research);
  if (Object.keys(stateChanges).length > 0) {
    await saveResearchState(transaction, piece.id, stateChanges);
  }

  const today = getCalendarDateInTimeZone(now, user.timeZone);
  const selectedRows = await selectSourceRows(write, indexReader, research, today);
  const getRate = await loadRateLookup(
    transaction,
    selectedRows.map(({ currency }) => ({ currency, date: today })),
  );
  const rows = selectedRows.map((row) => ({ ...row, ...convertPrice(row, getRate, today) }));

  const haveSourcesChanged = await saveSourceRows(transaction, storedRows, rows);
  const estimate = computePieceEstimate(piece, rows, now);
  const hasChanged =
    haveSourcesChanged ||
    !isDeepStrictEqual({ ...piece.estimate, computedAt: estimate.computedAt }, estimate);
  return { rows, estimate, hasChanged };
}

/** Selects the piece's sources again, recomputes its estimate and marks it for the next sync. */
export async function refreshEvidence(write: UserWrite, piece: PieceRow): Promise<Evidence> {
  const { transaction } = write;
  const research = getFirstRow(await loadStoredResearch(transaction, [piece]));
  const { rows, estimate } = await refreshSources(write, createIndexReader(transaction), research);
  await updatePieceRow(write, piece.id, { estimate });
  return { sources: rows.map(toSource), estimate };
}

/** Like `refreshEvidence`, but a piece whose evidence is the same is not written. */
export async function refreshChangedEvidence(
  write: UserWrite,
  pieces: readonly PieceRow[],
): Promise<void> {
  const indexReader = createIndexReader(write.transaction);
  for (const research of await loadStoredResearch(write.transaction, pieces)) {
    const { estimate, hasChanged } = await refreshSources(write, indexReader, research);
    if (hasChanged) await updatePieceRow(write, research.piece.id, { estimate });
  }
}
