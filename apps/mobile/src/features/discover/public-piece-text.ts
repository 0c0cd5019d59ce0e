import type { PublicPiece } from '@worthrobe/contract';
import {
  computeProfit,
  formatMoney,
  formatRecentDate,
  toLocalCalendarDate,
  type Profit,
} from '@worthrobe/valuation';
import { APPROXIMATE_LABEL } from '../pieces/piece-text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAY_COUNT = 30;

/** "now", "5m", "2h", "3d", and a date after 30 days. */
export function formatAge(timestamp: string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
  if (minuteCount < 1) return 'now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}m`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}h`;

  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount}d`
    : formatRecentDate(toLocalCalendarDate(new Date(timestamp)), toLocalCalendarDate(now));
}

export function describePublicPaid({ paid }: PublicPiece): string | null {
  if (paid === null) return null;
  if (paid.usdCents === 0) return 'Gift';
  const amount = formatMoney(paid.usdCents);
  return paid.isApproximate ? `Paid ${APPROXIMATE_LABEL} ${amount}` : `Paid ${amount}`;
}

export function computePublicProfit({ paid, estimate }: PublicPiece): Profit | null {
  const valueCents = estimate?.valueCents ?? null;
  return paid === null || valueCents === null ? null : computeProfit(paid.usdCents, valueCents);
}
