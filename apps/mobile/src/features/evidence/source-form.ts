import {
  calendarDateSchema,
  currencySchema,
  httpUrlSchema,
  matchSchema,
  priceTypeSchema,
  sourcePriceCentsSchema,
  type NewSource,
  type Source,
} from '@worthrobe/contract';
import { z } from 'zod';
import { formatAmountInput, parseAmountField } from '../money/amount-input';

const fieldsSchema = z.object({
  url: httpUrlSchema,
  price: z.string(),
  currency: currencySchema,
  /** Null leaves the choice to the page and the moderator. */
  priceType: priceTypeSchema.nullable(),
  match: matchSchema.nullable(),
  priceDate: calendarDateSchema.nullable(),
});
export type SourceFormValues = z.input<typeof fieldsSchema>;

/** The output holds only what was entered, so that the server suggests the rest. */
export const sourceFormSchema = fieldsSchema.transform((values, context): NewSource => {
  const { url, price, currency, priceType, match, priceDate } = values;
  const priceCents = parseAmountField(context, 'price', price, currency);
  const message = sourcePriceCentsSchema.nullable().safeParse(priceCents).error?.issues[0]?.message;
  if (message) context.addIssue({ code: 'custom', path: ['price'], message });
  return {
    url,
    ...(priceCents === null ? {} : { priceCents, currency }),
    ...(priceType === null ? {} : { priceType }),
    ...(match === null ? {} : { match }),
    ...(priceDate === null ? {} : { priceDate }),
  };
});

export const BLANK_SOURCE_VALUES: SourceFormValues = {
  url: '',
  price: '',
  currency: 'USD',
  priceType: null,
  match: null,
  priceDate: null,
};

export function toSourceFormValues(
  source: Pick<Source, 'url' | 'priceCents' | 'currency' | 'priceType' | 'match' | 'priceDate'>,
): SourceFormValues {
  return {
    url: source.url,
    price: formatAmountInput(source.priceCents, source.currency),
    currency: source.currency,
    priceType: source.priceType === 'unknown' ? null : source.priceType,
    // An unread link is similar only for lack of details; nobody has chosen that.
    match: source.priceCents === null ? null : source.match,
    priceDate: source.priceDate,
  };
}
