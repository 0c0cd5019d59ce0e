import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../api';
import { Button, EmptyState, InlineAlert, Screen, Skeleton, usePullToRefresh } from '../components';
import { ClosetSafetyMenu } from '../features/discover/ClosetSafetyMenu';
import { LoadError } from '../features/sync-status/LoadError';
import { getPagingProps } from '../features/discover/paging-props';
import { PieceGridSkeleton } from '../features/discover/PieceGrid';
import { PublicClosetView } from '../features/discover/PublicClosetView';
import { useApiInfiniteQuery, useApiQuery, useClosets } from '../sync';
import { RADII } from '../theme';

export function PublicClosetScreen({
  route,
}: StaticScreenProps<{ closetId: string }>): ReactElement {
  const { params } = route;
  const navigation = useNavigation();
  const isOwn = useClosets().some((closet) => closet.id === params.closetId);
  const closet = useApiQuery('getPublicCloset', { params });
  const pages = useApiInfiniteQuery('listPublicPieces', { params, query: {} });
  const reloadCloset = (): Promise<unknown> => Promise.all([closet.refetch(), pages.refetch()]);
  const refreshProps = usePullToRefresh(reloadCloset);
  const error = closet.error ?? pages.error;

  // This comes before the cached data, which must not outlive the owner's decision.
  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen title="Public closet">
        <EmptyState
          icon={EyeOff}
          title="This closet isn't public"
          message="It's now private, or it was removed."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  if (!closet.data || !pages.data) {
    return (
      <Screen title="Public closet">
        {error ? (
          <LoadError error={error} onRetry={() => void reloadCloset()} />
        ) : (
          <>
            <Skeleton height={150} radius={RADII.card} />
            <PieceGridSkeleton />
          </>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={closet.data.ownerDisplayName}
      actions={isOwn ? null : <ClosetSafetyMenu closet={closet.data} />}
      isScrollable={false}
    >
      <PublicClosetView
        totals={closet.data.totals}
        pieces={pages.data.pages.flatMap((page) => page.pieces)}
        notice={isOwn ? <InlineAlert message="This is your closet, as others see it." /> : null}
        {...getPagingProps(pages)}
        {...refreshProps}
      />
    </Screen>
  );
}
