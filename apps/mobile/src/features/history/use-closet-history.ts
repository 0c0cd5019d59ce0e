import type { UseQueryResult } from '@tanstack/react-query';
import type { ClosetHistory, HistoryRange, ValueSnapshot } from '@worthrobe/contract';
import { useApiQuery } from '../../sync';

/** A closet gets one snapshot a day, and a refresh invalidates the query. */
export const HISTORY_QUERY_OPTIONS = { isPersisted: true, staleTime: 5 * 60_000 };

export function useClosetHistory(closetId: string): UseQueryResult<ClosetHistory> {
  return useApiQuery('getClosetHistory', { params: { closetId } }, HISTORY_QUERY_OPTIONS);
}

export function selectRangeSnapshots(history: ClosetHistory, range: HistoryRange): ValueSnapshot[] {
  const { startDate } = history.ranges[range];
  return history.snapshots.filter((snapshot) => startDate !== null && snapshot.date >= startDate);
}
