import { isDeepStrictEqual } from 'node:util';
import type { Piece } from '@worthrobe/contract';
import { computeClosetTotals, hasUnconfirmedPrice, isApproximate } from '@worthrobe/valuation';
import { and, eq, gte, inArray, isNull } from 'drizzle-orm';
import { splitIntoBatches, type Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { pieces } from '../pieces/tables';
import { users } from '../users/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import { pieceValuePeriods, valueSnapshots, type PieceValuePeriodRow } from './tables';

const WRITE_BATCH_SIZE = 2000;

export type SnapshotPiece = Pick<Piece, 'id' | 'list' | 'estimate' | 'paidUsd'>;
type PeriodValues = Omit<PieceValuePeriodRow, 'startDate' | 'endDate'>;

function toPeriodValues(closetId: string, piece: SnapshotPiece): PeriodValues[] {
  const { id: pieceId, list, estimate } = piece;
  if (list === 'sold' || typeof estimate?.valueCents !== 'number') return [];
  const paidUsd = list === 'owned' ? piece.paidUsd : null;
  return [
    {
      closetId,
      pieceId,
      estimateCents: estimate.valueCents,
      paidCents: paidUsd?.cents ?? null,
      isPaidApproximate: isApproximate(paidUsd),
      confidence: estimate.confidence,
      hasUnconfirmedPrice: hasUnconfirmedPrice(estimate),
    },
  ];
}

function toSnapshotRow(
  closetId: string,
  date: string,
  closetPieces: readonly SnapshotPiece[],
): typeof valueSnapshots.$inferInsert {
  const totals = computeClosetTotals(closetPieces);
  const hasValue = totals.valuedCount > 0;
  return {
    closetId,
    date,
    totalEstimateCents: hasValue ? totals.totalEstimateCents : null,
    totalPaidCents: hasValue ? totals.totalPaidCents : null,
    isPaidApproximate: totals.isPaidApproximate,
    pieceCount: totals.pieceCount,
    valuedCount: totals.valuedCount,
    limitedCount: totals.limitedCount,
    unconfirmedCount: totals.unconfirmedCount,
  };
}

/**
 * Stores the closet's snapshot for `date`, which must be later than its other snapshots.
 * A closet that has no estimate and had none before gets no snapshot, so that its first
 * estimate can still be recorded on the same day.
 */
export async function insertSnapshot(
  executor: Executor,
  closetId: string,
  date: string,
  closetPieces: readonly SnapshotPiece[],
): Promise<void> {
  const isOpenPeriod = and(
    eq(pieceValuePeriods.closetId, closetId),
    isNull(pieceValuePeriods.endDate),
  );
  const openPeriods = await executor.select().from(pieceValuePeriods).where(isOpenPeriod);
  const currentValues = closetPieces.flatMap((piece) => toPeriodValues(closetId, piece));
  if (openPeriods.length === 0 && currentValues.length === 0) return;

  const newValuesByPieceId = new Map(currentValues.map((values) => [values.pieceId, values]));
  const endedPieceIds: string[] = [];
  for (const { startDate: _startDate, endDate: _endDate, ...openValues } of openPeriods) {
    if (isDeepStrictEqual(openValues, newValuesByPieceId.get(openValues.pieceId))) {
      newValuesByPieceId.delete(openValues.pieceId);
    } else {
      endedPieceIds.push(openValues.pieceId);
    }
  }

  await executor.insert(valueSnapshots).values(toSnapshotRow(closetId, date, closetPieces));
  for (const pieceIds of splitIntoBatches(endedPieceIds, WRITE_BATCH_SIZE)) {
    await executor
      .update(pieceValuePeriods)
      .set({ endDate: date })
      .where(and(isOpenPeriod, inArray(pieceValuePeriods.pieceId, pieceIds)));
  }
  for (const batch of splitIntoBatches([...newValuesByPieceId.values()], WRITE_BATCH_SIZE)) {
    await executor
      .insert(pieceValuePeriods)
      .values(batch.map((values) => ({ ...values, startDate: date })));
  }
}

/** Writes the snapshot for the owner's current day, unless that day already has one. */
export function writeDailySnapshot(executor: Executor, closetId: string, now: Date): Promise<void> {
  return executor.transaction(async (transaction) => {
    // The lock makes concurrent refreshes take turns, so that only the first one writes.
    const [owner] = await transaction
      .select({ timeZone: users.timeZone })
      .from(closets)
      .innerJoin(users, eq(users.id, closets.ownerId))
      .where(eq(closets.id, closetId))
      .for('no key update', { of: closets });
    if (owner === undefined) return;

    // A later date exists when the owner has travelled west across midnight.
    const today = getCalendarDateInTimeZone(now, owner.timeZone);
    const existingCount = await transaction.$count(
      valueSnapshots,
      and(eq(valueSnapshots.closetId, closetId), gte(valueSnapshots.date, today)),
    );
    if (existingCount > 0) return;

    const { id, list, estimate, paidUsd } = pieces;
    const closetPieces = await transaction
      .select({ id, list, estimate, paidUsd })
      .from(pieces)
      .where(eq(pieces.closetId, closetId));
    await insertSnapshot(transaction, closetId, today, closetPieces);
  });
}
