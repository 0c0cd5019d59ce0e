import { describeValuedCount, type ListTotals } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Text } from '../../components';

type Counts = Pick<ListTotals, 'pieceCount' | 'valuedCount' | 'limitedCount' | 'unconfirmedCount'>;

/** How many pieces a total covers, and how many of those rest on weak evidence. */
export function EvidenceCounts({ counts }: { counts: Counts }): ReactElement {
  const warnings = [
    counts.limitedCount > 0 ? `${counts.limitedCount} with limited evidence` : null,
    counts.unconfirmedCount > 0 ? `${counts.unconfirmedCount} with an unconfirmed price` : null,
  ].filter((warning) => warning !== null);
  return (
    <Text variant="footnote" color="textSecondary">
      {describeValuedCount(counts)}
      {warnings.map((warning) => (
        <Text key={warning} variant="footnote" color="warning">
          {` · ${warning}`}
        </Text>
      ))}
    </Text>
  );
}
