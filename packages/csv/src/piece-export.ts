import type { Piece, UsdValue } from '@worthrobe/contract';
import {
  CATEGORY_LABELS,
  computeEstimatedProfit,
  computeRealizedProfit,
  CONDITION_LABELS,
  formatPlainAmount,
  getEvidenceLabels,
  isApproximate,
} from '@worthrobe/valuation';
import { escapeCellText } from './cell-text';
import { BYTE_ORDER_MARK, formatCsvRows } from './csv-writing';

export interface ExportedPiece extends Piece {
  closetName: string;
}

function formatText(text: string | null): string {
  return escapeCellText(text ?? '');
}

function formatAmount(cents: number | null | undefined, currency = 'USD'): string {
  return cents === null || cents === undefined ? '' : formatPlainAmount(cents, currency);
}

function formatOwnUsdValue(usdValue: UsdValue | null | undefined): string {
  return usdValue?.basis === 'owner' ? formatAmount(usdValue.cents) : '';
}

/** The importer knows the headers up to "own usd proceeds", and ignores the computed ones. */
const COLUMNS: Record<string, (piece: ExportedPiece) => string> = {
  name: (piece) => formatText(piece.name),
  brand: (piece) => formatText(piece.brand),
  category: (piece) => CATEGORY_LABELS[piece.category],
  size: (piece) => formatText(piece.size),
  condition: (piece) => CONDITION_LABELS[piece.condition],
  price: (piece) => formatAmount(piece.purchasePriceCents, piece.currency),
  date: (piece) => piece.purchaseDate ?? '',
  url: (piece) => formatText(piece.sourceUrl),
  currency: (piece) => piece.currency,
  model: (piece) => formatText(piece.model),
  colorway: (piece) => formatText(piece.colorway),
  'style code': (piece) => formatText(piece.styleCode),
  barcode: (piece) => formatText(piece.barcode),
  serial: (piece) => formatText(piece.serialNumber),
  notes: (piece) => formatText(piece.notes),
  list: (piece) => piece.list,
  'sale price': ({ sale }) => formatAmount(sale?.salePriceCents, sale?.currency),
  'sale fees': ({ sale }) => formatAmount(sale?.feesCents, sale?.currency),
  'sale currency': ({ sale }) => sale?.currency ?? '',
  'sale date': ({ sale }) => sale?.saleDate ?? '',
  'own usd paid': (piece) => formatOwnUsdValue(piece.paidUsd),
  'own usd proceeds': ({ sale }) => formatOwnUsdValue(sale?.netUsd),
  closet: (piece) => formatText(piece.closetName),
  'usd paid': (piece) => formatAmount(piece.paidUsd?.cents),
  'usd estimate': ({ estimate }) => formatAmount(estimate?.valueCents),
  'usd range low': ({ estimate }) => formatAmount(estimate?.lowCents),
  'usd range high': ({ estimate }) => formatAmount(estimate?.highCents),
  evidence: ({ estimate }) => getEvidenceLabels(estimate).join('; '),
  'estimated on': ({ estimate }) => (estimate?.basis ? estimate.computedAt.slice(0, 10) : ''),
  'usd difference (estimated, not realized)': (piece) =>
    formatAmount(computeEstimatedProfit(piece)?.differenceCents),
  'usd realized': (piece) => formatAmount(computeRealizedProfit(piece)?.differenceCents),
  conversion: (piece) =>
    isApproximate(piece.paidUsd) || isApproximate(piece.sale?.netUsd) ? 'approx.' : '',
};

export function formatExportHeader(): string {
  return BYTE_ORDER_MARK + formatCsvRows([Object.keys(COLUMNS)]);
}

export function formatExportRows(pieces: readonly ExportedPiece[]): string {
  const formatters = Object.values(COLUMNS);
  return formatCsvRows(pieces.map((piece) => formatters.map((formatCell) => formatCell(piece))));
}
