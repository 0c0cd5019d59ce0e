import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen, usePullToRefresh } from '../components';
import { ClosetHistoryView, HISTORY_OFFLINE_MESSAGE } from '../features/history/ClosetHistoryView';
import { HistorySkeleton } from '../features/history/HistorySkeleton';
import { RefreshAllProgress } from '../features/history/RefreshAllProgress';
import { LoadError } from '../features/sync-status/LoadError';
import { getApiQueryKey, useSelectedCloset, useSyncNow, useSyncStatus } from '../sync';

export function HistoryScreen(): ReactElement {
  const closet = useSelectedCloset();
  const { hasSynced, error } = useSyncStatus();
  const syncNow = useSyncNow();
  const queryClient = useQueryClient();
  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([
      syncNow(),
      queryClient.invalidateQueries({ queryKey: getApiQueryKey('getClosetHistory') }),
    ]),
  );

  function renderContent(): ReactElement {
    if (closet === null || !hasSynced) {
      return error ? (
        <LoadError
          error={error}
          offlineMessage={HISTORY_OFFLINE_MESSAGE}
          onRetry={() => void syncNow()}
        />
      ) : (
        <HistorySkeleton />
      );
    }
    return (
      <>
        <RefreshAllProgress closetId={closet.id} />
        <ClosetHistoryView key={closet.id} closet={closet} />
      </>
    );
  }

  return (
    <Screen title="Value history" isTab onRefresh={onRefresh} isRefreshing={refreshing}>
      {renderContent()}
    </Screen>
  );
}
