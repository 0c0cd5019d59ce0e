import { formatDate, formatMoney } from '@worthrobe/valuation';
import { APPROXIMATE_LABEL } from '../../pieces/piece-text';
import type { ChartPoint } from './chart-geometry';

export function describeChartPoint(point: ChartPoint): string {
  const { date, estimateCents, paidCents, isPaidApproximate, evidenceLabels = [] } = point;
  if (estimateCents === null) return `${formatDate(date)}: nothing valued`;
  const paidLabel = isPaidApproximate ? `paid ${APPROXIMATE_LABEL}` : 'paid';
  return [
    `${formatDate(date)}: estimate ${formatMoney(estimateCents)}`,
    ...evidenceLabels,
    ...(paidCents === null ? [] : [`${paidLabel} ${formatMoney(paidCents)}`]),
  ].join(', ');
}

/** The whole chart in words, for screen readers. */
export function summarizeChart(points: readonly ChartPoint[]): string {
  const valuedPoints = points.flatMap(({ date, estimateCents }) =>
    estimateCents === null ? [] : { date, estimateCents },
  );
  const [first] = valuedPoints;
  const last = valuedPoints.at(-1);
  if (first === undefined || last === undefined) return 'Value history. Nothing valued.';

  const describeValue = ({ date, estimateCents }: typeof first): string =>
    `${formatMoney(estimateCents)} on ${formatDate(date)}`;
  if (first === last) return `Value history. Estimated at ${describeValue(first)}.`;

  const estimates = valuedPoints.map((point) => point.estimateCents);
  return (
    `Value history. From ${describeValue(first)} to ${describeValue(last)}. ` +
    `Low ${formatMoney(Math.min(...estimates))}, high ${formatMoney(Math.max(...estimates))}.`
  );
}
