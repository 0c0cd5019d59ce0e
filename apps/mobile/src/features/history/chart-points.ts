import type { PieceValue, ValueSnapshot } from '@worthrobe/contract';
import { CONFIDENCE_LABELS, UNCONFIRMED_PRICE_LABEL } from '@worthrobe/valuation';
import { listWeakEvidenceLabels } from '../estimates/weak-evidence';
import type { ChartPoint } from './chart/chart-geometry';

export function createSnapshotPoint(snapshot: ValueSnapshot): ChartPoint {
  return {
    date: snapshot.date,
    estimateCents: snapshot.totalEstimateCents,
    paidCents: snapshot.totalPaidCents,
    isPaidApproximate: snapshot.isPaidApproximate,
    evidenceLabels: listWeakEvidenceLabels(snapshot),
  };
}

export function createPiecePoint(value: PieceValue): ChartPoint {
  const { confidence, hasUnconfirmedPrice, ...point } = value;
  const priceLabels = hasUnconfirmedPrice ? [UNCONFIRMED_PRICE_LABEL] : [];
  return { ...point, evidenceLabels: [CONFIDENCE_LABELS[confidence], ...priceLabels] };
}
