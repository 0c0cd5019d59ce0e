import type { Closet } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { describeError, isConnectionError } from '../../api';
import { ErrorState } from '../../components';
import { CategoryBreakdown } from './CategoryBreakdown';
import { ClosetHistoryChart } from './ClosetHistoryChart';
import { EmptyHistory } from './EmptyHistory';
import { HistorySkeleton } from './HistorySkeleton';
import { useClosetHistory } from './use-closet-history';

export function HistoryError({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const isOffline = isConnectionError(error);
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline ? 'Once it has loaded, your history also works offline.' : describeError(error)
      }
      onRetry={onRetry}
    />
  );
}

export function ClosetHistoryView({ closet }: { closet: Closet }): ReactElement {
  const { data: history, error, refetch } = useClosetHistory(closet.id);
  if (history === undefined) {
    return error ? (
      <HistoryError error={error} onRetry={() => void refetch()} />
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
