import type { ValueSnapshot } from '@worthrobe/contract';
import {
  formatMoney,
  formatRecentDate,
  MISSING_VALUE,
  toLocalCalendarDate,
} from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Stack, Text } from '../../components';
import { describeRecordedPaid } from './describe-paid';

interface SnapshotReadoutProps {
  closetName: string;
  snapshot: ValueSnapshot;
}

export function SnapshotReadout({ closetName, snapshot }: SnapshotReadoutProps): ReactElement {
  const { date, totalEstimateCents, totalPaidCents, isPaidApproximate } = snapshot;
  return (
    <Stack accessible>
      <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
        {closetName} · {formatRecentDate(date, toLocalCalendarDate(new Date()))}
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {totalEstimateCents === null ? MISSING_VALUE : formatMoney(totalEstimateCents)}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {totalPaidCents === null
          ? 'Nothing was valued on this day'
          : `${describeRecordedPaid(totalPaidCents, isPaidApproximate)} · estimates, not realized profit`}
      </Text>
    </Stack>
  );
}
