import type { Closet } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { LoadError } from '../sync-status/LoadError';
import { CategoryBreakdown } from './CategoryBreakdown';
import { ClosetHistoryChart } from './ClosetHistoryChart';
import { EmptyHistory } from './EmptyHistory';
import { HistorySkeleton } from './HistorySkeleton';
import { useClosetHistory } from './use-closet-history';

export const HISTORY_OFFLINE_MESSAGE = 'Once it has loaded, your history also works offline.';

export function ClosetHistoryView({ closet }: { closet: Closet }): ReactElement {
  const { data: history, error, refetch } = useClosetHistory(closet.id);
  if (history === undefined) {
    return error ? (
      <LoadError
        error={error}
        offlineMessage={HISTORY_OFFLINE_MESSAGE}
        onRetry={() => void refetch()}
      />
    ) : (
      <HistorySkeleton />
    );
  }

  const hasValue = history.snapshots.some((snapshot) => snapshot.totalEstimateCents !== null);
  return (
    <>
      {hasValue ? (
        <ClosetHistoryChart closetName={closet.name} history={history} />
      ) : (
        <EmptyHistory closetId={closet.id} />
      )}
      <CategoryBreakdown closetId={closet.id} />
    </>
  );
}
