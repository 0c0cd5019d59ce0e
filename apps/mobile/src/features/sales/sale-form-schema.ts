import type { Sale, SaleInput } from '@worthrobe/contract';
import { z } from 'zod';
import { formatAmountInput, parseAmountField } from '../money/amount-input';
import { getOwnerUsdCents } from '../pieces/piece-fields';

export interface SaleFormValues {
  price: string;
  fees: string;
  currency: string;
  saleDate: string;
  /** Null until the owner corrects the converted value. */
  usdValue: string | null;
}

export function createSaleFormValues(sale: Sale | null, today: string): SaleFormValues {
  if (sale === null)
    return { price: '', fees: '', currency: 'USD', saleDate: today, usdValue: null };
  return {
    price: formatAmountInput(sale.salePriceCents, sale.currency),
    fees: formatAmountInput(sale.feesCents || null, sale.currency),
    currency: sale.currency,
    saleDate: sale.saleDate,
    usdValue: formatAmountInput(getOwnerUsdCents(sale.netUsd), 'USD') || null,
  };
}

export function createSaleFormSchema(
  today: string,
  purchaseDate: string | null,
): z.ZodType<SaleInput, SaleFormValues> {
  return z
    .custom<SaleFormValues>()
    .transform(({ price, fees, usdValue, currency, saleDate }, context) => {
      const addError = (fieldName: keyof SaleFormValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [fieldName], message });

      if (price.trim() === '') addError('price', 'Enter the sale price.');
      if (saleDate > today) addError('saleDate', "The sale date can't be in the future.");
      if (purchaseDate !== null && saleDate < purchaseDate) {
        addError('saleDate', "The sale date can't be before the purchase.");
      }
      return {
        salePriceCents: parseAmountField(context, 'price', price, currency) ?? 0,
        feesCents: parseAmountField(context, 'fees', fees, currency) ?? 0,
        currency,
        saleDate,
        netUsdOverrideCents:
          currency === 'USD' ? null : parseAmountField(context, 'usdValue', usdValue ?? '', 'USD'),
      };
    });
}
