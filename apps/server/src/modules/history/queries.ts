import type { ClosetHistory, HistoryRange, PieceValue } from '@worthrobe/contract';
import { addDays } from '@worthrobe/valuation';
import { and, desc, eq, gte, isNull, lt, or } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { computeMovement } from './movement';
import { pieceValuePeriods as periods, valueSnapshots } from './tables';

type RangeSummary = ClosetHistory['ranges'][HistoryRange];

export async function getClosetHistory(
  executor: Executor,
  closetId: string,
  today: string,
): Promise<ClosetHistory> {
  const snapshots = await executor
    .select()
    .from(valueSnapshots)
    .where(eq(valueSnapshots.closetId, closetId))
    .orderBy(valueSnapshots.date);
  const endDate = snapshots.at(-1)?.date;

  async function summarizeRange(dayCount?: number): Promise<RangeSummary> {
    const earliestDate = dayCount === undefined ? '' : addDays(today, -dayCount);
    const startDate = snapshots.find((snapshot) => snapshot.date >= earliestDate)?.date ?? null;
    if (startDate === null || endDate === undefined || startDate === endDate) {
      return { startDate, movement: null };
    }
    return {
      startDate,
      movement: await computeMovement(executor, closetId, { startDate, endDate }),
    };
  }

  return {
    snapshots,
    ranges: {
      '1M': await summarizeRange(30),
      '6M': await summarizeRange(183),
      '1Y': await summarizeRange(365),
      All: await summarizeRange(),
    },
  };
}

const NO_VALUE = {
  estimateCents: null,
  paidCents: null,
  isPaidApproximate: false,
  confidence: 'none',
  hasUnconfirmedPrice: false,
} as const;

/** Follows the piece through the owner's closets. Another user may once have used the same id. */
export async function listPieceValues(
  executor: Executor,
  ownerId: string,
  pieceId: string,
): Promise<PieceValue[]> {
  const { endDate, estimateCents, paidCents, isPaidApproximate, confidence, hasUnconfirmedPrice } =
    periods;
  const { date } = valueSnapshots;
  const rows = await executor
    .selectDistinctOn([date], {
      date,
      endDate,
      estimateCents,
      paidCents,
      isPaidApproximate,
      confidence,
      hasUnconfirmedPrice,
    })
    .from(periods)
    .innerJoin(
      valueSnapshots,
      and(
        eq(valueSnapshots.closetId, periods.closetId),
        gte(date, periods.startDate),
        or(isNull(endDate), lt(date, endDate)),
      ),
    )
    .innerJoin(closets, eq(closets.id, periods.closetId))
    .where(and(eq(periods.pieceId, pieceId), eq(closets.ownerId, ownerId)))
    .orderBy(date, desc(periods.startDate));

  return rows.flatMap(({ endDate: periodEndDate, ...value }, rowIndex): PieceValue[] => {
    const nextDate = rows[rowIndex + 1]?.date;
    const isFollowedByGap = periodEndDate !== null && (nextDate ?? '') > periodEndDate;
    return isFollowedByGap ? [value, { ...NO_VALUE, date: periodEndDate }] : [value];
  });
}
