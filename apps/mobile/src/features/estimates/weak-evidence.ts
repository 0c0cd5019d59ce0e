import { CONFIDENCE_LABELS, UNCONFIRMED_PRICE_LABEL, type ListTotals } from '@worthrobe/valuation';

/** "Limited evidence: 2" and "Unconfirmed price: 1", each omitted when its count is 0. */
export function listWeakEvidenceLabels({
  limitedCount,
  unconfirmedCount,
}: Pick<ListTotals, 'limitedCount' | 'unconfirmedCount'>): string[] {
  return [
    ...(limitedCount > 0 ? [`${CONFIDENCE_LABELS.limited}: ${limitedCount}`] : []),
    ...(unconfirmedCount > 0 ? [`${UNCONFIRMED_PRICE_LABEL}: ${unconfirmedCount}`] : []),
  ];
}
