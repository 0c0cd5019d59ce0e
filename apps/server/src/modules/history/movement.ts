import type { ValueMovement } from '@worthrobe/contract';
import { and, eq, gt, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { pieceValuePeriods as periods } from './tables';

function selectPart(cents: SQL, condition: SQL): { cents: SQL<number>; pieceCount: SQL<number> } {
  return {
    cents: sql`coalesce(sum(${cents}) filter (where ${condition}), 0)`.mapWith(Number),
    pieceCount: sql`count(distinct piece_id) filter (where ${condition})`.mapWith(Number),
  };
}

/**
 * Sums each piece's change from every snapshot to the next, so the parts add up to the change of
 * the total. A piece that was added at $100 and rose to $120 is $100 added and $20 of market moves.
 */
export async function computeMovement(
  executor: Executor,
  closetId: string,
  { startDate, endDate }: { startDate: string; endDate: string },
): Promise<ValueMovement> {
  const countedPeriods = and(
    eq(periods.closetId, closetId),
    isNotNull(periods.paidCents),
    lte(periods.startDate, endDate),
    or(isNull(periods.endDate), gt(periods.endDate, startDate)),
  );
  // One row for each piece and day on which one of its periods began or ended.
  const transitions = sql`(
    select ${periods.pieceId} as piece_id, max(old_cents) as old_cents, max(new_cents) as new_cents
    from ${periods}, lateral (
      values (${periods.startDate}, null::bigint, ${periods.estimateCents}),
             (${periods.endDate}, ${periods.estimateCents}, null::bigint)
    ) as boundary (date, old_cents, new_cents)
    where ${countedPeriods} and boundary.date > ${startDate} and boundary.date <= ${endDate}
    group by ${periods.pieceId}, boundary.date
  ) as transitions`;

  const rows = await executor
    .select({
      market: selectPart(sql`new_cents - old_cents`, sql`new_cents <> old_cents`),
      added: selectPart(sql`new_cents`, sql`old_cents is null`),
      removed: selectPart(sql`-old_cents`, sql`new_cents is null`),
    })
    .from(transitions);
  return { startDate, endDate, ...getFirstRow(rows) };
}
