import { useNavigation } from '@react-navigation/native';
import type { Piece, PieceList } from '@worthrobe/contract';
import {
  computeClosetTotals,
  computeEstimateTotals,
  computeSoldTotals,
  formatCount,
  formatMoney,
  formatPercent,
  formatSignedMoney,
  MISSING_VALUE,
} from '@worthrobe/valuation';
import { memo, type ReactElement } from 'react';
import type { Statistic } from '../../components';
import { getProfitColor } from '../estimates/ProfitText';
import { ClosetSparkline } from '../history/ClosetSparkline';
import { APPROXIMATE_LABEL } from '../pieces/piece-text';
import { listProfitStatistics } from './profit-statistics';
import { getEstimateSummaryProps, SummaryCard } from './SummaryCard';

interface SummaryProps {
  closetId: string;
  /** Every piece of the closet. */
  pieces: readonly Piece[];
}

/** With no piece counted, a zero would read as a real total. */
function selectStatistics(
  pieceCount: number,
  hasValues: boolean,
  statistics: Statistic[],
): Statistic[] | undefined {
  if (pieceCount === 0) return undefined;
  if (hasValues) return statistics;
  return statistics.map(({ label }) => ({ label, value: MISSING_VALUE, color: 'textSecondary' }));
}

function OwnedSummary({ closetId, pieces }: SummaryProps): ReactElement {
  const navigation = useNavigation();
  const totals = computeClosetTotals(pieces);
  const hasValues = totals.valuedCount > 0;
  return (
    <SummaryCard
      caption="Total estimate"
      {...getEstimateSummaryProps(totals)}
      onPress={totals.pieceCount > 0 ? () => navigation.navigate('NeedsAttention') : undefined}
      chart={<ClosetSparkline closetId={closetId} />}
      statistics={selectStatistics(totals.pieceCount, hasValues, listProfitStatistics(totals))}
      note="These are estimates, not realized profit."
    />
  );
}

function SoldSummary({ pieces }: SummaryProps): ReactElement {
  const totals = computeSoldTotals(pieces);
  const hasValues = totals.countedCount > 0;
  const color = getProfitColor(totals.differenceCents);
  const result = totals.differenceCents < 0 ? 'Realized loss' : 'Realized profit';
  return (
    <SummaryCard
      caption={totals.isApproximate ? `${result}, ${APPROXIMATE_LABEL}` : result}
      figure={hasValues ? formatSignedMoney(totals.differenceCents) : null}
      figureColor={color}
      coverage={`${totals.countedCount} of ${formatCount(totals.pieceCount, 'sale')} counted`}
      statistics={selectStatistics(totals.pieceCount, hasValues, [
        { label: 'Paid', value: formatMoney(totals.totalPaidCents) },
        { label: 'After fees', value: formatMoney(totals.totalNetCents) },
        { label: 'Change', value: formatPercent(totals.percent), color },
      ])}
      note={
        totals.countedCount < totals.pieceCount
          ? 'A sale counts once its price and what you paid are both known in USD.'
          : 'Not part of your total estimate.'
      }
    />
  );
}

function WishlistSummary({ pieces }: SummaryProps): ReactElement {
  const totals = computeEstimateTotals(pieces.filter((piece) => piece.list === 'wishlist'));
  return (
    <SummaryCard
      caption="Wishlist estimate"
      {...getEstimateSummaryProps(totals)}
      note="Not part of your closet's totals."
    />
  );
}

const SUMMARIES = { owned: OwnedSummary, sold: SoldSummary, wishlist: WishlistSummary };

export const ClosetSummary = memo(function ClosetSummary({
  list,
  ...summaryProps
}: SummaryProps & { list: PieceList }): ReactElement {
  const Summary = SUMMARIES[list];
  return <Summary {...summaryProps} />;
});
