import type { ExchangeRate } from '@worthrobe/contract';
import { countDaysBetween } from '@worthrobe/valuation';
import { sql } from 'drizzle-orm';
import { splitIntoBatches, type Executor } from '../../infrastructure/database';
import { SHIPPED_RATES } from './shipped-rates';
import { exchangeRates } from './tables';
import type { DatedRate } from './usd-rates';

const INSERT_BATCH_SIZE = 5_000;

export interface RateRequest {
  currency: string;
  date: string;
}

/** Returns null for USD, for a currency with no rate, and for a pair that was not requested. */
export type RateLookup = (currency: string, date: string) => ExchangeRate | null;

/** On a tie the earlier rate wins: it was the one in force on `date`. */
function selectNearestRate(rates: readonly ExchangeRate[], date: string): ExchangeRate | null {
  const getDistance = (rate: ExchangeRate): number =>
    Math.abs(countDaysBetween(rate.rateDate, date));
  const [nearest] = rates.toSorted(
    (left, right) =>
      getDistance(left) - getDistance(right) || left.rateDate.localeCompare(right.rateDate),
  );
  return nearest ? { usdPerUnit: nearest.usdPerUnit, rateDate: nearest.rateDate } : null;
}

/** For each request, the stored rates just before and just after its date. */
async function listAdjacentRates(
  executor: Executor,
  requests: readonly RateRequest[],
): Promise<(RateRequest & ExchangeRate)[]> {
  if (requests.length === 0) return [];
  const { rows } = await executor.execute<Record<keyof (RateRequest & ExchangeRate), string>>(sql`
    select request.currency, request.date::text,
      rate.rate_date::text as "rateDate", rate.usd_per_unit::text as "usdPerUnit"
    from jsonb_to_recordset(${JSON.stringify(requests)}::jsonb) as request(currency text, date date)
    cross join lateral (
      (select * from ${exchangeRates} where currency = request.currency and rate_date <= request.date
        order by rate_date desc limit 1)
      union all
      (select * from ${exchangeRates} where currency = request.currency and rate_date > request.date
        order by rate_date limit 1)
    ) as rate`);
  return rows;
}

/** Finds the nearest rate for any number of currencies and dates in one query. */
export async function loadRateLookup(
  executor: Executor,
  requests: readonly RateRequest[],
): Promise<RateLookup> {
  const ratesByKey = new Map<string, ExchangeRate[]>();
  const distinctRequests: RateRequest[] = [];
  for (const { currency, date } of requests) {
    if (currency === 'USD' || ratesByKey.has(currency + date)) continue;
    ratesByKey.set(
      currency + date,
      SHIPPED_RATES.filter((rate) => rate.currency === currency),
    );
    distinctRequests.push({ currency, date });
  }
  // Stored rates go first, so that one replaces a shipped rate of the same date.
  for (const rate of await listAdjacentRates(executor, distinctRequests)) {
    ratesByKey.get(rate.currency + rate.date)?.unshift(rate);
  }
  return (currency, date) => selectNearestRate(ratesByKey.get(currency + date) ?? [], date);
}

export async function findNearestRate(
  executor: Executor,
  currency: string,
  date: string,
): Promise<ExchangeRate | null> {
  const getRate = await loadRateLookup(executor, [{ currency, date }]);
  return getRate(currency, date);
}

export async function saveRates(executor: Executor, rates: readonly DatedRate[]): Promise<void> {
  await executor.transaction(async (transaction) => {
    for (const batch of splitIntoBatches(rates, INSERT_BATCH_SIZE)) {
      await transaction
        .insert(exchangeRates)
        .values(batch)
        .onConflictDoUpdate({
          target: [exchangeRates.currency, exchangeRates.rateDate],
          set: { usdPerUnit: sql`excluded.usd_per_unit` },
        });
    }
  });
}
