import type { Piece } from '@worthrobe/contract';
import {
  formatMoney,
  formatPercent,
  formatSignedMoney,
  isApproximate,
  MISSING_VALUE,
  type Profit,
} from '@worthrobe/valuation';
import type { Statistic } from '../../../components';
import { getProfitColor } from '../../estimates/ProfitText';
import { APPROXIMATE_LABEL, formatPaid } from '../piece-text';

export function getPaidStatistic(piece: Piece): Statistic {
  const { paidUsd } = piece;
  if (paidUsd === null) return { label: 'Paid', value: formatPaid(piece) ?? MISSING_VALUE };
  const detail = isApproximate(paidUsd) ? APPROXIMATE_LABEL : undefined;
  return { label: 'Paid', value: formatMoney(paidUsd.cents), detail };
}

export function getProfitStatistic(label: string, profit: Profit): Statistic {
  return {
    label,
    value: formatSignedMoney(profit.differenceCents),
    detail: formatPercent(profit.percent),
    color: getProfitColor(profit.differenceCents),
  };
}
