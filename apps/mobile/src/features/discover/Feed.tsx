import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Category } from '@worthrobe/contract';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { describeError } from '../../api';
import { Button, EmptyState, InlineAlert, SectionHeader, usePullToRefresh } from '../../components';
import { useApiInfiniteQuery, useIsOnline } from '../../sync';
import { LoadError } from '../sync-status/LoadError';
import { OfflineNotice } from '../sync-status/OfflineNotice';
import { getPagingProps } from './paging-props';
import { PieceGrid, PieceGridSkeleton } from './PieceGrid';
import { formatAge } from './public-piece-text';
import { PublicPieceCard } from './PublicPieceCard';
import { useWishlistSaver } from './use-wishlist-saver';

interface FeedProps {
  query: { search?: string; category?: Category };
  onClearFilters: () => void;
}

function EmptyFeed({ query, onClearFilters }: FeedProps): ReactElement {
  const navigation = useNavigation();
  return query.search || query.category ? (
    <EmptyState
      icon={SearchX}
      title="No public pieces match"
      message="Try a brand, a model or a style code."
    >
      <Button label="Show everything" variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Compass}
      title="No public closets yet"
      message="Pieces appear here when collectors make a closet public. Yours could be the first."
    >
      <Button
        label="Choose who sees yours"
        variant="secondary"
        onPress={() => navigation.navigate('Privacy')}
      />
    </EmptyState>
  );
}

export function Feed({ query, onClearFilters }: FeedProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saver = useWishlistSaver();
  const feed = useApiInfiniteQuery('listFeedPieces', { query });
  const { refetch } = feed;
  const refreshProps = usePullToRefresh(refetch);
  // The tab stays mounted, and closets go private while it is out of sight.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const pieces = feed.data?.pages.flatMap((page) => page.pieces) ?? [];
  const now = new Date();

  function renderNotice(): ReactElement | null {
    if (!isOnline) {
      return <OfflineNotice message="These pieces were loaded earlier and may have changed." />;
    }
    if (!feed.isRefetchError) return null;
    return (
      <InlineAlert tone="danger" title="Couldn't refresh" message={describeError(feed.error)} />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (feed.error) return <LoadError error={feed.error} onRetry={() => void refetch()} />;
    if (feed.isPending) return <PieceGridSkeleton />;
    return <EmptyFeed query={query} onClearFilters={onClearFilters} />;
  }

  const header = (
    <>
      {renderNotice()}
      <SectionHeader title={query.search ? 'Newest matches' : 'Recently added'} variant="caption" />
    </>
  );
  return (
    <PieceGrid
      pieces={pieces}
      header={pieces.length > 0 ? header : null}
      placeholder={renderPlaceholder()}
      renderCard={(piece) => (
        <PublicPieceCard
          // P&L appears on the closet's page, beside the note that it is not realized.
          piece={{ ...piece, paid: null }}
          subtitle={saver.getSaveState(piece) === 'own' ? 'You' : piece.ownerDisplayName}
          age={formatAge(piece.createdAt, now)}
          saver={saver}
          onPress={() => navigation.navigate('PublicCloset', { closetId: piece.closetId })}
        />
      )}
      {...getPagingProps(feed)}
      {...refreshProps}
    />
  );
}
