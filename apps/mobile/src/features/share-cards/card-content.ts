import type { Closet, Confidence, Piece, ShareCard } from '@worthrobe/contract';
import {
  CATEGORY_LABELS,
  computeClosetTotals,
  computeEstimatedProfit,
  CONDITION_LABELS,
  CONFIDENCE_LABELS,
  describeValuedCount,
  formatCount,
  formatDate,
  formatMoney,
  formatPercent,
  formatSignedMoney,
  getEvidenceLabels,
  MISSING_VALUE,
  toLocalCalendarDate,
  type ClosetTotals,
  type Profit,
} from '@worthrobe/valuation';
import { listWeakEvidenceLabels } from '../estimates/weak-evidence';
import {
  APPROXIMATE_LABEL,
  formatEstimateValue,
  formatPaid,
  joinFacts,
} from '../pieces/piece-text';

export const CARD_DISCLAIMER = 'estimated, not realized';

const MAX_PICTURED_COUNT = 4;
const MAX_FACT_COUNT = 3;

export interface CardFigure {
  label: string;
  value: string;
  trend?: 'gain' | 'loss';
  /** Null when the value is unknown. */
  cents: number | null;
}

/** Everything that a card shows, already worded, so that no style computes a number. */
export interface CardContent {
  title: string;
  subtitle: string;
  /** The category of a piece, or "Collection". */
  kind: string;
  date: string;
  paid: CardFigure;
  estimate: CardFigure;
  difference: CardFigure;
  confidence: Confidence;
  evidenceLabels: string[];
  facts: { label: string; value: string }[];
  /** The pieces to picture, the most prominent first. */
  pieces: Piece[];
}

function describeDifference(profit: Profit | null, unit: ShareCard['unit']): CardFigure {
  const label = 'Difference';
  if (profit === null || (unit === 'pct' && profit.percent === null)) {
    return { label, value: MISSING_VALUE, cents: null };
  }
  const { differenceCents: cents, percent } = profit;
  const value = unit === 'pct' ? formatPercent(percent) : formatSignedMoney(cents);
  return cents === 0
    ? { label, value, cents }
    : { label, value, cents, trend: cents > 0 ? 'gain' : 'loss' };
}

/** A sold piece is no longer researched, so its estimate must not pass for today's. */
function describePiece({ list, brand, category, colorway, estimate }: Piece): string {
  if (list !== 'sold') return joinFacts([brand ?? CATEGORY_LABELS[category], colorway]);
  if (estimate === null || estimate.valueCents === null) return 'Sold';
  const estimateDate = toLocalCalendarDate(new Date(estimate.computedAt));
  return joinFacts(['Sold', `estimate of ${formatDate(estimateDate)}`]);
}

export function createPieceContent(
  piece: Piece,
  unit: ShareCard['unit'],
  today: string,
): CardContent {
  const isOnWishlist = piece.list === 'wishlist';
  const paid = piece.purchasePriceCents === 0 ? 'Gift' : formatPaid(piece);
  const facts = Object.entries({
    Brand: piece.brand,
    'Style code': piece.styleCode,
    Condition: CONDITION_LABELS[piece.condition],
    Category: CATEGORY_LABELS[piece.category],
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));

  return {
    title: piece.name,
    subtitle: describePiece(piece),
    kind: CATEGORY_LABELS[piece.category],
    date: formatDate(today),
    paid: {
      label: 'Paid',
      value: isOnWishlist ? MISSING_VALUE : (paid ?? MISSING_VALUE),
      cents: isOnWishlist ? null : (piece.paidUsd?.cents ?? null),
    },
    estimate: {
      label: 'Estimate',
      value: formatEstimateValue(piece),
      cents: piece.estimate?.valueCents ?? null,
    },
    difference: describeDifference(computeEstimatedProfit(piece), unit),
    confidence: piece.estimate?.confidence ?? 'none',
    evidenceLabels: getEvidenceLabels(piece.estimate),
    facts: facts.slice(0, MAX_FACT_COUNT),
    pieces: [piece],
  };
}

function describeClosetEvidence(
  totals: ClosetTotals,
): Pick<CardContent, 'confidence' | 'evidenceLabels'> {
  const { valuedCount, limitedCount } = totals;
  if (valuedCount === 0) return { confidence: 'none', evidenceLabels: [CONFIDENCE_LABELS.none] };
  const isLimited = limitedCount > 0;
  return {
    confidence: isLimited ? 'limited' : 'good',
    evidenceLabels: [
      ...(isLimited ? [] : [CONFIDENCE_LABELS.good]),
      ...listWeakEvidenceLabels(totals),
    ],
  };
}

function countByCategory(pieces: readonly Piece[]): CardContent['facts'] {
  return Object.entries(CATEGORY_LABELS)
    .map(([category, label]) => ({
      label,
      count: pieces.filter((piece) => piece.category === category).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_FACT_COUNT)
    .map(({ label, count }) => ({ label, value: formatCount(count, 'piece') }));
}

export function createClosetContent(
  closet: Closet,
  pieces: readonly Piece[],
  unit: ShareCard['unit'],
  today: string,
): CardContent {
  const totals = computeClosetTotals(pieces);
  const isValued = totals.valuedCount > 0;
  const describeTotal = (label: string, cents: number, prefix = ''): CardFigure =>
    isValued
      ? { label, value: prefix + formatMoney(cents), cents }
      : { label, value: MISSING_VALUE, cents: null };
  const owned = pieces
    .filter((piece) => piece.list === 'owned')
    .sort((left, right) => (right.estimate?.valueCents ?? 0) - (left.estimate?.valueCents ?? 0));

  return {
    title: closet.name,
    subtitle: describeValuedCount(totals),
    kind: 'Collection',
    date: formatDate(today),
    paid: describeTotal(
      'Paid',
      totals.totalPaidCents,
      totals.isPaidApproximate ? `${APPROXIMATE_LABEL} ` : '',
    ),
    estimate: describeTotal('Estimate', totals.totalEstimateCents),
    difference: describeDifference(isValued ? totals : null, unit),
    ...describeClosetEvidence(totals),
    facts: countByCategory(owned),
    pieces: owned.slice(0, MAX_PICTURED_COUNT),
  };
}

/** The difference leads; without one, the estimate does. The other two figures support it. */
export function arrangeFigures({ paid, estimate, difference }: CardContent): {
  headline: CardFigure;
  supporting: CardFigure[];
} {
  if (difference.cents !== null) return { headline: difference, supporting: [paid, estimate] };
  return estimate.cents === null && paid.cents !== null
    ? { headline: paid, supporting: [estimate, difference] }
    : { headline: estimate, supporting: [paid, difference] };
}

/** What a screen reader says in place of the card. */
export function describeCard(content: CardContent): string {
  const figures = [content.paid, content.estimate, content.difference].map(
    ({ label, value }) => `${label} ${value === MISSING_VALUE ? 'not available' : value}`,
  );
  return [
    'Card preview',
    content.title,
    ...figures,
    ...content.evidenceLabels,
    CARD_DISCLAIMER,
  ].join(', ');
}
