import { useApiInfiniteQuery } from '../../sync';

export type ReportedClosetState = 'reported' | 'hidden';

export function useReportedClosets(
  state: ReportedClosetState,
): ReturnType<typeof useApiInfiniteQuery<'listReportedClosets'>> {
  return useApiInfiniteQuery('listReportedClosets', { query: { state } }, { staleTime: 0 });
}

export function useReportedClosetCount(): number | undefined {
  return useReportedClosets('reported').data?.pages[0]?.totalCount;
}
