import type { UsdValue } from '@worthrobe/contract';
import { computeUsdValue, toLocalCalendarDate } from '@worthrobe/valuation';
import { useApiQuery } from '../../sync';

export interface Payment {
  cents: number | null;
  currency: string;
  date: string | null;
}

export interface UsdConversion {
  /** What the server stores unless the owner corrects it. */
  usdValue: UsdValue | null;
  status: 'not_needed' | 'converted' | 'loading' | 'unavailable' | 'no_rate';
}

/** A saved payment keeps its USD value for as long as its amount, currency and date do not change. */
export function useUsdConversion(
  payment: Payment,
  saved: (Payment & { usdValue: UsdValue | null }) | null,
): UsdConversion {
  const { cents, currency, date } = payment;
  const isUnchanged = saved?.cents === cents && saved.currency === currency && saved.date === date;
  const fixedValue = isUnchanged && saved.usdValue?.rateDate ? saved.usdValue : null;
  const needsRate = currency !== 'USD' && cents !== null && cents !== 0;
  const rateQuery = useApiQuery(
    'getExchangeRate',
    { params: { currency }, query: { date: date ?? toLocalCalendarDate(new Date()) } },
    { enabled: needsRate && fixedValue === null },
  );

  if (cents === null) return { usdValue: null, status: 'not_needed' };
  const usdValue =
    fixedValue ??
    computeUsdValue(
      { cents, currency, date, usdOverrideCents: null },
      rateQuery.data?.rate ?? null,
    );
  if (!needsRate) return { usdValue, status: 'not_needed' };
  if (usdValue !== null) return { usdValue, status: 'converted' };
  if (rateQuery.isSuccess) return { usdValue, status: 'no_rate' };
  return { usdValue, status: rateQuery.isError ? 'unavailable' : 'loading' };
}
