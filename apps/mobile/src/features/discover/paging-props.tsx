import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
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

  // A list reports its end again when the footer changes, which would repeat a failed request.
  function handleEndReached(): void {
    if (!query.isFetchNextPageError) loadNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (query.isFetchNextPageError && !query.isFetching) {
      return (
        <InlineAlert tone="danger" message="The rest didn't load.">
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

  return { onEndReached: handleEndReached, ListFooterComponent: renderFooter() };
}
