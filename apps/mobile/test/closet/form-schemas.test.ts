import type { z } from 'zod';
import {
  createPieceFormSchema,
  createPieceFormValues,
  type PieceFormValues,
} from '../../src/features/pieces/form/piece-form-schema';
import { getChangedFields, getPieceFields } from '../../src/features/pieces/piece-fields';
import {
  createSaleFormSchema,
  createSaleFormValues,
  type SaleFormValues,
} from '../../src/features/sales/sale-form-schema';
import { buildPiece } from '../fake-api/fixtures';

const TODAY = '2026-03-10';
const SAVED_FIELDS = getPieceFields(buildPiece());

function getMessages(result: z.ZodSafeParseResult<unknown>) {
  return Object.fromEntries(
    result.error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
}

function parsePieceForm(values: Partial<PieceFormValues>, saleDate: string | null = null) {
  const schema = createPieceFormSchema({ today: TODAY, saleDate });
  return schema.safeParse({ ...createPieceFormValues(SAVED_FIELDS), ...values });
}

function parseSaleForm(values: Partial<SaleFormValues>) {
  const schema = createSaleFormSchema(TODAY, '2022-02-14');
  return schema.safeParse({ ...createSaleFormValues(null, TODAY), price: '150', ...values });
}

describe('the piece form', () => {
  it.each([
    ['', 'USD', null],
    ['0', 'USD', 0],
    ['1,250.50', 'USD', 125_050],
    ['12,5', 'EUR', 1250],
    ['33000', 'JPY', 33_000],
    ['30,000,000', 'USD', 3_000_000_000],
  ])('parses the price %j in %s as %j', (price, currency, expected) => {
    expect(parsePieceForm({ price, currency }).data?.purchasePriceCents).toBe(expected);
  });

  it.each<[Partial<PieceFormValues>, Record<string, string>]>([
    [{ price: '-5' }, { price: "A price can't be negative." }],
    [{ price: 'lots' }, { price: 'Enter an amount, like 1250.50.' }],
    [{ price: '€200' }, { price: 'That is in EUR, but the currency is USD.' }],
    [{ name: '  ' }, { name: 'Enter a name.' }],
    [{ notes: 'x'.repeat(501) }, { notes: 'Use at most 500 characters.' }],
    [{ condition: null }, { condition: 'Choose a condition.' }],
    [
      { sourceUrl: 'notaurl' },
      { sourceUrl: 'Enter a full link that starts with http:// or https://.' },
    ],
    [{ purchaseDate: '2026-03-11' }, { purchaseDate: "The purchase date can't be in the future." }],
  ])('rejects invalid input, case %#', (values, expected) => {
    expect(getMessages(parsePieceForm(values))).toEqual(expected);
  });

  it('rejects a purchase after the sale', () => {
    expect(getMessages(parsePieceForm({ purchaseDate: '2024-01-02' }, '2024-01-01'))).toEqual({
      purchaseDate: "The purchase date can't be after the sale.",
    });
  });

  it('reports every error at once', () => {
    const messages = getMessages(parsePieceForm({ name: '', price: '-1', category: null }));

    expect(Object.keys(messages).sort()).toEqual(['category', 'name', 'price']);
  });

  it('ignores a USD correction on a USD price', () => {
    expect(parsePieceForm({ price: '200', usdValue: '230' }).data?.paidUsdOverrideCents).toBeNull();
  });

  it('changes nothing when a piece is saved as it was loaded', () => {
    const fields = {
      ...SAVED_FIELDS,
      purchasePriceCents: 1_226_050,
      currency: 'KWD',
      paidUsdOverrideCents: 0,
      brand: 'Hermès',
    };

    expect(parsePieceForm(createPieceFormValues(fields)).data).toEqual(fields);
  });
});

describe('getChangedFields', () => {
  const before = {
    ...SAVED_FIELDS,
    purchasePriceCents: 200,
    currency: 'EUR',
    paidUsdOverrideCents: 230,
  };

  it('returns only the fields that differ', () => {
    expect(getChangedFields(before, { ...before, photoKeys: [], notes: 'Boxed' })).toEqual({
      notes: 'Boxed',
    });
  });

  it('sends a new amount with its currency and its USD correction', () => {
    expect(getChangedFields(before, { ...before, purchasePriceCents: 210 })).toEqual({
      purchasePriceCents: 210,
      currency: 'EUR',
      paidUsdOverrideCents: 230,
    });
  });
});

describe('the sale form', () => {
  it('treats blank fees as zero', () => {
    expect(parseSaleForm({}).data).toMatchObject({ salePriceCents: 15_000, feesCents: 0 });
  });

  it.each<[Partial<SaleFormValues>, Record<string, string>]>([
    [{ price: '' }, { price: 'Enter the sale price.' }],
    [{ price: '-150' }, { price: "A price can't be negative." }],
    [{ fees: '-1' }, { fees: "A price can't be negative." }],
    [{ saleDate: '2022-02-13' }, { saleDate: "The sale date can't be before the purchase." }],
    [{ saleDate: '2026-03-11' }, { saleDate: "The sale date can't be in the future." }],
  ])('rejects %j', (values, expected) => {
    expect(getMessages(parseSaleForm(values))).toEqual(expected);
  });
});
