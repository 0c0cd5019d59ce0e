import { useNavigation } from '@react-navigation/native';
import type { Piece, Sale } from '@worthrobe/contract';
import {
  computeRealizedProfit,
  formatDate,
  formatMoney,
  isApproximate,
  MISSING_VALUE,
} from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { DividedCard, FactRow, ListRow, StatisticRow } from '../../components';
import { getPaidStatistic, getProfitStatistic } from '../pieces/detail/piece-statistics';
import { APPROXIMATE_LABEL, describeUsdBasis } from '../pieces/piece-text';

export function SaleCard({ piece, sale }: { piece: Piece; sale: Sale }): ReactElement {
  const navigation = useNavigation();
  const profit = computeRealizedProfit(piece);
  const { netUsd, currency } = sale;
  return (
    <DividedCard>
      <StatisticRow
        statistics={[
          getPaidStatistic(piece),
          {
            label: 'After fees',
            value: netUsd ? formatMoney(netUsd.cents) : MISSING_VALUE,
            detail: isApproximate(netUsd) ? APPROXIMATE_LABEL : undefined,
          },
          ...(profit ? [getProfitStatistic('Realized', profit)] : []),
        ]}
      />
      <FactRow
        label="Sale price"
        note={currency === 'USD' ? undefined : describeUsdBasis(netUsd)}
        value={formatMoney(sale.salePriceCents, currency)}
      />
      <FactRow label="Fees" value={formatMoney(sale.feesCents, currency)} />
      <FactRow label="Sold on" value={formatDate(sale.saleDate)} />
      {piece.paidUsd === null ? (
        <ListRow
          title="Add the price paid"
          subtitle="The realized result needs it, in USD."
          onPress={() => navigation.navigate('PieceForm', { pieceId: piece.id })}
        />
      ) : null}
    </DividedCard>
  );
}
