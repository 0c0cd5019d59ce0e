import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { getPagingProps } from '../../src/features/discover/paging-props';

function countRequestsAtListEnd(isFetchNextPageError: boolean): number {
  const fetchNextPage = jest.fn();
  const query: Partial<UseInfiniteQueryResult> = {
    hasNextPage: true,
    isFetching: false,
    fetchNextPage,
  };
  getPagingProps({ ...query, isFetchNextPageError } as UseInfiniteQueryResult).onEndReached();
  return fetchNextPage.mock.calls.length;
}

describe('the end of a paged list', () => {
  it('requests the next page', () => {
    expect(countRequestsAtListEnd(false)).toBe(1);
  });

  it('does not repeat a failed request', () => {
    expect(countRequestsAtListEnd(true)).toBe(0);
  });
});
