import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { calendarDateSchema, currencySchema } from './primitives';

export const exchangeRateSchema = z.object({
  /** A decimal string: the USD value of one major unit of the currency. */
  usdPerUnit: z.string(),
  rateDate: calendarDateSchema,
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

/** The USD value of a purchase or sale, fixed when the amount, currency or date is saved. */
export const usdValueSchema = z.object({
  cents: z.int(),
  /** `nearest_rate` means no rate lies within a week of the date; the app shows "approx.". */
  basis: z.enum(['same_currency', 'dated_rate', 'nearest_rate', 'owner']),
  rateDate: calendarDateSchema.nullable(),
});
export type UsdValue = z.infer<typeof usdValueSchema>;

export const exchangeRateEndpoints = {
  getExchangeRate: defineEndpoint({
    method: 'get',
    path: '/exchange-rates/{currency}',
    summary: 'Get the stored USD rate nearest to a date',
    access: 'user',
    params: z.object({ currency: currencySchema }),
    query: z.object({ date: calendarDateSchema }),
    response: z.object({ rate: exchangeRateSchema.nullable() }),
  }),
};
