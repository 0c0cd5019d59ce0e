import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Screen } from '../components';
import { ClosetHistoryView, HistoryError } from '../features/history/ClosetHistoryView';
import { HistorySkeleton } from '../features/history/HistorySkeleton';
import { RefreshAllProgress } from '../features/history/RefreshAllProgress';
import { getApiQueryKey, useSelectedCloset, useSyncNow, useSyncStatus } from '../sync';

export function HistoryScreen(): ReactElement {
  const closet = useSelectedCloset();
  const { hasSynced, error } = useSyncStatus();
  const syncNow = useSyncNow();
  const queryClient = useQueryClient();
  const [isReloading, setIsReloading] = useState(false);

  async function reloadHistory(): Promise<void> {
    setIsReloading(true);
    await Promise.all([
      syncNow(),
      queryClient.invalidateQueries({ queryKey: getApiQueryKey('getClosetHistory') }),
    ]);
    setIsReloading(false);
  }

  function renderContent(): ReactElement {
    if (closet === null || !hasSynced) {
      return error ? (
        <HistoryError error={error} onRetry={() => void syncNow()} />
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
    <Screen
      title="Value history"
      isTab
      onRefresh={() => void reloadHistory()}
      isRefreshing={isReloading}
    >
      {renderContent()}
    </Screen>
  );
}
