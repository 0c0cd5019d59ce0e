import { formatPlainAmount, parsePrice, PRICE_ERROR_MESSAGES } from '@worthrobe/valuation';
import type { z } from 'zod';

type AmountResult = { cents: number | null; error?: never } | { cents: null; error: string };

/** Blank text is no amount, and not an error. */
export function parseAmount(text: string, currency: string): AmountResult {
  const result = parsePrice(text, { defaultCurrency: currency });
  if (result.status === 'empty') return { cents: null };
  if (result.status !== 'parsed')
    return { cents: null, error: PRICE_ERROR_MESSAGES[result.status] };
  if (result.currency !== currency) {
    return {
      cents: null,
      error: `That is in ${result.currency}, but the currency is ${currency}.`,
    };
  }
  return { cents: result.cents };
}

/** For a form schema's transform: returns the cents, and reports an error under `fieldName`. */
export function parseAmountField(
  context: z.RefinementCtx,
  fieldName: string,
  text: string,
  currency: string,
): number | null {
  const { cents, error } = parseAmount(text, currency);
  if (error) context.addIssue({ code: 'custom', path: [fieldName], message: error });
  return cents;
}

export function formatAmountInput(cents: number | null, currency: string): string {
  return cents === null ? '' : formatPlainAmount(cents, currency);
}
