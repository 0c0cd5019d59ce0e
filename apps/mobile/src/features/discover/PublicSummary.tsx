import type { PublicTotals } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { listProfitStatistics } from '../closet/profit-statistics';
import { getEstimateSummaryProps, SummaryCard } from '../closet/SummaryCard';

export function PublicSummary({ totals }: { totals: PublicTotals }): ReactElement {
  const hasValues = totals.valuedCount > 0;
  return (
    <SummaryCard
      caption="Total estimate"
      {...getEstimateSummaryProps(totals)}
      statistics={totals.pnl && hasValues ? listProfitStatistics(totals.pnl) : undefined}
      note={
        totals.pnl
          ? 'These are estimates, not realized profit.'
          : 'These are estimates, not appraisals or authentication.'
      }
    />
  );
}
