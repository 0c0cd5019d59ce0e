import type { ClosetHistory, HistoryRange, PieceValue } from '@worthrobe/contract';
import { addDays } from '@worthrobe/valuation';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { pieces } from '../pieces/tables';
import { computeMovement } from './movement';
import { pieceValuePeriods as periods, valueSnapshots, type PieceValuePeriodRow } from './tables';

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

/** Another user may once have used the same piece id. */
const getPiecePeriodsQuery = definePreparedQuery((executor) => {
  const { date } = valueSnapshots;
  const isInPeriod = and(
    eq(valueSnapshots.closetId, periods.closetId),
    gte(date, periods.startDate),
    lt(date, sql`coalesce(${periods.endDate}, 'infinity')`),
  );
  const dates = sql<
    string[]
  >`to_json(array(select ${date} from ${valueSnapshots} where ${isInPeriod}))`;
  const currentOwnerId = executor
    .select({ ownerId: pieces.ownerId })
    .from(pieces)
    .where(eq(pieces.id, sql.placeholder('pieceId')));
  return executor
    .select({ period: periods, dates })
    .from(periods)
    .innerJoin(closets, eq(closets.id, periods.closetId))
    .where(
      and(
        eq(periods.pieceId, sql.placeholder('pieceId')),
        eq(closets.ownerId, sql.placeholder('ownerId')),
        eq(closets.ownerId, currentOwnerId),
      ),
    )
    .orderBy(periods.startDate)
    .prepare('select_piece_periods');
});

/**
 * Follows the piece through the owner's closets. On a day in two of them, the later period wins.
 * Empty for a piece that is deleted or another user's.
 */
export async function listPieceValues(
  executor: Executor,
  ownerId: string,
  pieceId: string,
): Promise<PieceValue[]> {
  const rows = await getPiecePeriodsQuery(executor).execute({ ownerId, pieceId });
  const periodsByDate = new Map<string, PieceValuePeriodRow>();
  for (const { period, dates } of rows) for (const date of dates) periodsByDate.set(date, period);

  const days = [...periodsByDate].sort(([left], [right]) => (left < right ? -1 : 1));
  const values: PieceValue[] = [];
  for (const [dayIndex, [date, period]] of days.entries()) {
    const {
      endDate,
      estimateCents,
      paidCents,
      isPaidApproximate,
      confidence,
      hasUnconfirmedPrice,
    } = period;
    values.push({
      date,
      estimateCents,
      paidCents,
      isPaidApproximate,
      confidence,
      hasUnconfirmedPrice,
    });
    const nextDate = days[dayIndex + 1]?.[0] ?? '';
    if (endDate !== null && nextDate > endDate) values.push({ ...NO_VALUE, date: endDate });
  }
  return values;
}
