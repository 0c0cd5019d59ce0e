import { formatPercent, formatSignedMoney, type Profit } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components';
import type { ColorName } from '../../theme';

export function getProfitColor(differenceCents: number): ColorName {
  if (differenceCents === 0) return 'textSecondary';
  return differenceCents > 0 ? 'success' : 'danger';
}

interface ProfitTextProps extends TextProps {
  profit: Profit;
  unit: 'usd' | 'percent';
}

export function ProfitText({ profit, unit, ...textProps }: ProfitTextProps): ReactElement {
  const hasValue = unit === 'usd' || profit.percent !== null;
  return (
    <Text
      variant="mono"
      color={hasValue ? getProfitColor(profit.differenceCents) : 'textSecondary'}
      {...textProps}
    >
      {unit === 'usd' ? formatSignedMoney(profit.differenceCents) : formatPercent(profit.percent)}
    </Text>
  );
}
