import type { Category, Condition, Confidence, Estimate, PriceType } from '@worthrobe/contract';
import { hasUnconfirmedPrice } from './estimate';

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  good: 'Good evidence',
  limited: 'Limited evidence',
  none: 'Not enough evidence',
};

export const UNCONFIRMED_PRICE_LABEL = 'Unconfirmed price';

export const CATEGORY_LABELS: Record<Category, string> = {
  sneakers: 'Sneakers',
  watch: 'Watch',
  jewelry: 'Jewelry',
  bag: 'Bag',
  apparel: 'Apparel',
  accessory: 'Accessory',
  other: 'Other',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const PRICE_TYPE_LABELS: Record<PriceType, string> = {
  ask: 'Ask',
  sold: 'Sold',
  historical: 'Historical',
  unknown: 'Type unknown',
};

/** The labels that accompany an estimate wherever its value appears. */
export function getEvidenceLabels(
  estimate: Pick<Estimate, 'confidence' | 'basis'> | null,
): string[] {
  const confidenceLabel = CONFIDENCE_LABELS[estimate?.confidence ?? 'none'];
  return hasUnconfirmedPrice(estimate)
    ? [confidenceLabel, UNCONFIRMED_PRICE_LABEL]
    : [confidenceLabel];
}
