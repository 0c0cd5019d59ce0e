import {
  PIECE_DEFAULTS,
  pieceFieldsSchema,
  type Category,
  type Condition,
  type PieceChanges,
  type PieceFields,
} from '@worthrobe/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatAmountInput, parseAmountField } from '../../money/amount-input';

const OPTIONAL_TEXT_FIELDS = [
  'brand',
  'model',
  'colorway',
  'styleCode',
  'barcode',
  'serialNumber',
  'size',
  'sourceUrl',
] as const;
type OptionalTextField = (typeof OPTIONAL_TEXT_FIELDS)[number];

export interface PieceFormValues
  extends
    Record<OptionalTextField, string>,
    Pick<
      PieceFields,
      'closetId' | 'list' | 'status' | 'name' | 'currency' | 'purchaseDate' | 'notes' | 'photoKeys'
    > {
  category: Category | null;
  condition: Condition | null;
  price: string;
  /** Null until the owner corrects the converted value. */
  usdValue: string | null;
}

export type PieceForm = UseFormReturn<PieceFormValues, unknown, PieceFields>;

function mapOptionalText<Value>(
  getValue: (name: OptionalTextField) => Value,
): Record<OptionalTextField, Value> {
  const entries = OPTIONAL_TEXT_FIELDS.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<OptionalTextField, Value>;
}

export function createPieceFormValues(
  fields: PieceChanges & Pick<PieceFields, 'closetId'>,
): PieceFormValues {
  const currency = fields.currency ?? PIECE_DEFAULTS.currency;
  return {
    ...mapOptionalText((name) => fields[name] ?? ''),
    closetId: fields.closetId,
    list: fields.list ?? PIECE_DEFAULTS.list,
    status: fields.status ?? PIECE_DEFAULTS.status,
    name: fields.name ?? '',
    category: fields.category ?? null,
    // No default: new against used decides which prices are exact matches.
    condition: fields.condition ?? null,
    price: formatAmountInput(fields.purchasePriceCents ?? null, currency),
    currency,
    usdValue: formatAmountInput(fields.paidUsdOverrideCents ?? null, 'USD') || null,
    purchaseDate: fields.purchaseDate ?? null,
    notes: fields.notes ?? '',
    photoKeys: fields.photoKeys ?? [],
  };
}

const SELECTION_MESSAGES: Record<string, string> = {
  category: 'Choose a category.',
  condition: 'Choose a condition.',
};

interface DateLimits {
  today: string;
  saleDate: string | null;
}

function getPurchaseDateError(date: string | null, { today, saleDate }: DateLimits): string | null {
  if (date === null) return null;
  if (date > today) return "The purchase date can't be in the future.";
  return saleDate !== null && date > saleDate ? "The purchase date can't be after the sale." : null;
}

/** Converts the typed text and validates it with the contract, reporting every error at once. */
export function createPieceFormSchema(
  dateLimits: DateLimits,
): z.ZodType<PieceFields, PieceFormValues> {
  return z.custom<PieceFormValues>().transform(({ price, usdValue, ...values }, context) => {
    const purchasePriceCents = parseAmountField(context, 'price', price, values.currency);
    const isConverted = values.currency !== 'USD' && purchasePriceCents !== null;
    const result = pieceFieldsSchema.safeParse({
      ...values,
      ...mapOptionalText((name) => values[name].trim() || null),
      purchasePriceCents,
      paidUsdOverrideCents: isConverted
        ? parseAmountField(context, 'usdValue', usdValue ?? '', 'USD')
        : null,
    });

    const dateError = getPurchaseDateError(values.purchaseDate, dateLimits);
    if (dateError) context.addIssue({ code: 'custom', path: ['purchaseDate'], message: dateError });
    for (const { path, message } of result.error?.issues ?? []) {
      const selectionMessage = SELECTION_MESSAGES[String(path[0])];
      context.addIssue({ code: 'custom', path, message: selectionMessage ?? message });
    }
    return result.data ?? z.NEVER;
  });
}
