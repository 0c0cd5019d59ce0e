import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import { Button, InlineAlert } from '../../components';

interface PagingProps {
  onEndReached: () => void;
  ListFooterComponent: ReactElement | null;
}

/** A list's props that load the next page at its end, and offer a retry when that fails. */
export function getPagingProps(query: UseInfiniteQueryResult): PagingProps {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (query.isFetchNextPageError && !query.isFetching) {
      return (
        <InlineAlert tone="danger" message={describeError(query.error)}>
          <Button label="Try again" variant="outline" size="small" onPress={loadNextPage} />
        </InlineAlert>
      );
    }
    return (
      <Button
        label="Show more"
        variant="plain"
        isLoading={query.isFetching}
        onPress={loadNextPage}
      />
    );
  }

  return { onEndReached: loadNextPage, ListFooterComponent: renderFooter() };
}
