import {
  formatMoney,
  formatPercent,
  formatSignedMoney,
  type ClosetTotals,
} from '@worthrobe/valuation';
import type { Statistic } from '../../components';
import { getProfitColor } from '../estimates/ProfitText';
import { APPROXIMATE_LABEL } from '../pieces/piece-text';

export function listProfitStatistics(
  totals: Pick<
    ClosetTotals,
    'totalPaidCents' | 'isPaidApproximate' | 'differenceCents' | 'percent'
  >,
): Statistic[] {
  const color = getProfitColor(totals.differenceCents);
  return [
    {
      label: 'Paid',
      value: formatMoney(totals.totalPaidCents),
      detail: totals.isPaidApproximate ? APPROXIMATE_LABEL : undefined,
    },
    { label: 'Difference', value: formatSignedMoney(totals.differenceCents), color },
    { label: 'Change', value: formatPercent(totals.percent), color },
  ];
}
