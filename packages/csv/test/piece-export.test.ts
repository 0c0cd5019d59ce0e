import { computeEstimate } from '@worthrobe/valuation';
import { describe, expect, it } from 'vitest';
import { formatExportHeader, formatExportRows, type ExportedPiece } from '../src';
import { previewFile } from './preview-file';

const TIMESTAMP = '2027-01-10T12:00:00.000Z';
const OWN_FIELDS = {
  list: 'owned',
  name: 'Birkin 30',
  brand: 'Hermès',
  model: 'Birkin',
  colorway: 'Gold',
  styleCode: 'B30',
  barcode: '0012345678905',
  serialNumber: '00417',
  category: 'bag',
  size: '30',
  condition: 'like_new',
  purchasePriceCents: 125050,
  currency: 'EUR',
  purchaseDate: '2022-02-01',
  notes: 'Two lines,\n"quoted"',
  sourceUrl: 'https://shop.example/a?b=1,2',
} as const;

function exportPiece(overrides: Partial<ExportedPiece> = {}) {
  const piece: ExportedPiece = {
    ...OWN_FIELDS,
    id: 'piece',
    closetId: 'closet',
    closetName: 'My Closet',
    status: 'manual',
    paidUsd: null,
    photoKeys: [],
    estimate: null,
    sale: null,
    savedFromPieceId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return formatExportHeader() + formatExportRows([piece]);
}

describe('an exported file', () => {
  it.each<[string, Partial<ExportedPiece>]>([
    ['an owned piece', {}],
    ['a wishlist piece', { list: 'wishlist', purchasePriceCents: null, purchaseDate: null }],
    ['a gift', { purchasePriceCents: 0 }],
    ['a yen price', { purchasePriceCents: 33000, currency: 'JPY' }],
    ['text that starts like a formula', { name: '=1+1', brand: '@home', notes: "'-x" }],
    ['text that looks like a placeholder', { name: 'None', colorway: 'N/A' }],
    ['a piece named Total', { name: 'Total' }],
  ])('imports %s unchanged', async (_name, overrides) => {
    expect((await previewFile(exportPiece(overrides))).pieces).toMatchObject([
      { ...OWN_FIELDS, ...overrides },
    ]);
  });

  it('imports a sale unchanged', async () => {
    const sale = {
      salePriceCents: 150000,
      feesCents: 1050,
      currency: 'GBP',
      saleDate: '2023-03-04',
    };
    const netUsd = { cents: 180000, basis: 'owner', rateDate: null } as const;
    const file = exportPiece({ list: 'sold', sale: { ...sale, pieceId: 'piece', netUsd } });
    expect((await previewFile(file)).pieces).toMatchObject([
      { list: 'sold', sale: { ...sale, netUsdOverrideCents: 180000 } },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s as text in a spreadsheet', (name) => {
    expect(exportPiece({ name })).toContain(`\r\n'${name},`);
  });

  it('starts with a byte-order mark', () => {
    expect(exportPiece()).toMatch(/^\ufeffname,/);
  });

  it('puts the evidence labels beside the estimate', () => {
    const source = {
      status: 'active',
      match: 'exact',
      priceType: 'ask',
      priceUsdCents: 28000,
      priceConfirmed: false,
      priceDate: null,
      isOtherSize: false,
    } as const;
    expect(exportPiece({ estimate: computeEstimate([source], TIMESTAMP) })).toContain(
      ',280,,,Limited evidence; Unconfirmed price,',
    );
  });
});
