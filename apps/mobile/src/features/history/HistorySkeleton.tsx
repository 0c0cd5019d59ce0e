import type { ReactElement } from 'react';
import { Skeleton, Stack } from '../../components';
import { MIN_TOUCH_SIZE } from '../../theme';
import { CLOSET_CHART_HEIGHT } from './ClosetHistoryChart';

export function HistorySkeleton(): ReactElement {
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label="Loading">
      <Stack gap="sm">
        <Skeleton width="40%" height={12} />
        <Skeleton width="55%" height={36} />
        <Skeleton width="75%" />
      </Stack>
      <Skeleton height={CLOSET_CHART_HEIGHT} />
      <Skeleton height={MIN_TOUCH_SIZE} />
    </Stack>
  );
}
