import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ClosetRefresh } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import { describeError } from '../../api';
import {
  getApiQueryKey,
  useApiClient,
  useApiMutation,
  useShowToast,
  useSyncNow,
  type ToastContent,
} from '../../sync';

const POLL_INTERVAL_MS = 700;

interface RefreshAll {
  isRefreshing: boolean;
  /** Null unless a refresh that this phone started is running. */
  progress: ClosetRefresh | null;
  startRefresh: () => void;
  cancelRefresh: () => void;
}

function describeOutcome({ status, completedCount }: ClosetRefresh): ToastContent {
  if (status === 'finished') {
    return { message: `Refreshed ${formatCount(completedCount, 'piece')}.`, tone: 'success' };
  }
  return status === 'cancelled'
    ? { message: 'Refresh stopped.' }
    : { message: "The refresh didn't finish. Try again.", tone: 'error' };
}

/** Components that use this with one closet share the run's progress through the query cache. */
export function useRefreshAll(closetId: string): RefreshAll {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  const showToast = useShowToast();
  const request = { params: { closetId } };
  const queryKey = getApiQueryKey('getClosetRefresh', request);
  const showError = (error: unknown): void =>
    showToast({ message: describeError(error), tone: 'error' });

  /** Resolves with null when the run is over and its results are on the phone. */
  async function pollProgress(): Promise<ClosetRefresh | null> {
    try {
      const refresh = await client.call('getClosetRefresh', request);
      if (refresh.status === 'running') return refresh;
      await Promise.all([
        syncNow(),
        queryClient.invalidateQueries({ queryKey: getApiQueryKey('getClosetHistory') }),
        queryClient.invalidateQueries({ queryKey: getApiQueryKey('getPieceHistory') }),
      ]);
      showToast(describeOutcome(refresh));
    } catch {
      showToast({ message: 'The refresh continues on the server. Its results will sync later.' });
    }
    return null;
  }

  const { data: progress = null } = useQuery({
    queryKey,
    queryFn: pollProgress,
    enabled: (query) => Boolean(query.state.data),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const start = useApiMutation('startClosetRefresh', {
    syncs: true,
    onSuccess: (refresh) => queryClient.setQueryData(queryKey, refresh),
    onError: showError,
  });
  const cancel = useApiMutation('cancelClosetRefresh', { onError: showError });

  return {
    isRefreshing: start.isPending || progress !== null,
    progress,
    startRefresh: () => start.mutate(request),
    cancelRefresh: () => cancel.mutate(request),
  };
}
