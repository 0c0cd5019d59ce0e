import {
  addDays,
  countDaysBetween,
  formatMoney,
  formatMonthAndDay,
  MONTH_ABBREVIATIONS,
} from '@worthrobe/valuation';
import type { ValueDomain } from './chart-geometry';

const MAX_VALUE_INTERVAL_COUNT = 3;
const COMPACT_UNITS = [
  { cents: 1e11, suffix: 'B' },
  { cents: 1e8, suffix: 'M' },
  { cents: 1e5, suffix: 'k' },
];

interface ValueAxis extends ValueDomain {
  ticks: { cents: number; label: string }[];
}

/** "$15k" or "$1.25M". An amount that a short form would round is written in full. */
function formatTickAmount(cents: number): string {
  const unit = COMPACT_UNITS.find((candidate) => cents >= candidate.cents);
  if (unit === undefined || cents % (unit.cents / 100) !== 0) return formatMoney(cents);
  return `$${cents / unit.cents}${unit.suffix}`;
}

/** Widens the domain to the smallest round step that needs at most three intervals. */
export function computeValueAxis({ minCents, maxCents }: ValueDomain): ValueAxis {
  for (let magnitudeCents = 100; ; magnitudeCents *= 10) {
    for (const multiple of [1, 2, 3, 5]) {
      const stepCents = multiple * magnitudeCents;
      const firstStep = Math.floor(minCents / stepCents);
      const lastStep = Math.ceil(maxCents / stepCents);
      if (lastStep - firstStep > MAX_VALUE_INTERVAL_COUNT) continue;

      const ticks = Array.from({ length: lastStep - firstStep + 1 }, (_, index) => {
        const cents = (firstStep + index) * stepCents;
        return { cents, label: formatTickAmount(cents) };
      });
      return { minCents: firstStep * stepCents, maxCents: lastStep * stepCents, ticks };
    }
  }
}

function formatTickDate(date: string, spanDayCount: number): string {
  if (spanDayCount < 120) return formatMonthAndDay(date);
  const month = `${MONTH_ABBREVIATIONS[Number(date.slice(5, 7)) - 1]}`;
  return spanDayCount < 300 ? month : `${month} ’${date.slice(2, 4)}`;
}

/** Evenly spaced dates from the first to the last. */
export function computeDateLabels(
  startDate: string,
  endDate: string,
  maxLabelCount: number,
): string[] {
  const spanDayCount = countDaysBetween(startDate, endDate);
  if (spanDayCount === 0) return [formatMonthAndDay(startDate)];

  // In a short span, labels between the ends would not fall on whole days.
  const intervalCount = spanDayCount < 12 ? 1 : maxLabelCount - 1;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayCount = Math.round((spanDayCount * index) / intervalCount);
    return formatTickDate(addDays(startDate, dayCount), spanDayCount);
  });
}
