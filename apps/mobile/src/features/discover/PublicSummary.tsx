import type { PublicTotals } from '@worthrobe/contract';
import { describeValuedCount, formatMoney } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { listProfitStatistics } from '../closet/profit-statistics';
import { SummaryCard } from '../closet/SummaryCard';

export function PublicSummary({ totals }: { totals: PublicTotals }): ReactElement {
  const hasValues = totals.valuedCount > 0;
  return (
    <SummaryCard
      caption="Total estimate"
      figure={hasValues ? formatMoney(totals.totalEstimateCents) : null}
      coverage={describeValuedCount(totals)}
      statistics={totals.pnl && hasValues ? listProfitStatistics(totals.pnl) : undefined}
      evidence={totals}
      note={
        totals.pnl
          ? 'These are estimates, not realized profit.'
          : 'These are estimates, not appraisals or authentication.'
      }
    />
  );
}
