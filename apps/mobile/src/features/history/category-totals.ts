import { categorySchema, type Category, type Piece } from '@worthrobe/contract';
import { computeClosetTotals, sumCents, type ClosetTotals } from '@worthrobe/valuation';

interface CategoryTotals extends ClosetTotals {
  category: Category;
  /** This category's part of the closet's total estimate, from 0 to 1. */
  share: number;
}

/** Largest first. The categories cover the same pieces as the closet's totals, and add up to them. */
export function computeCategoryTotals(pieces: readonly Piece[]): CategoryTotals[] {
  const categories = categorySchema.options
    .map((category) => ({
      category,
      ...computeClosetTotals(pieces.filter((piece) => piece.category === category)),
    }))
    .filter((totals) => totals.valuedCount > 0);
  const closetCents = sumCents(categories, (totals) => totals.totalEstimateCents);
  return categories
    .map((totals) => ({ ...totals, share: totals.totalEstimateCents / Math.max(closetCents, 1) }))
    .sort((left, right) => right.totalEstimateCents - left.totalEstimateCents);
}
