import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { PieceList } from '@worthrobe/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton, Screen, Skeleton, SkeletonRows } from '../components';
import { ClosetList } from '../features/closet/ClosetList';
import { ClosetSwitcher } from '../features/closet-switcher/ClosetSwitcher';
import { HistoryPrefetcher } from '../features/history/HistoryPrefetcher';
import { RefreshAllButton } from '../features/history/RefreshAllButton';
import { LoadError } from '../features/sync-status/LoadError';
import { useSelectedCloset, useSyncNow, useSyncStatus } from '../sync';
import { RADII } from '../theme';

type ClosetScreenProps = StaticScreenProps<{ list?: PieceList } | undefined>;

export function ClosetScreen({ route }: ClosetScreenProps): ReactElement {
  const navigation = useNavigation();
  const closet = useSelectedCloset();
  const { hasSynced, isSyncing, error } = useSyncStatus();
  const syncNow = useSyncNow();

  // Totals over a partly loaded closet would be wrong.
  if (closet === null || !hasSynced) {
    return (
      <Screen title="Closet" isTab>
        {error && !isSyncing ? (
          <LoadError
            error={error}
            offlineMessage="Connect once to load your closet. After that it works offline."
            onRetry={syncNow}
          />
        ) : (
          <>
            <Skeleton height={200} radius={RADII.card} />
            <SkeletonRows />
          </>
        )}
      </Screen>
    );
  }

  const actions = (
    <>
      <RefreshAllButton closetId={closet.id} />
      <IconButton
        icon={Share}
        label="Share this closet"
        onPress={() => navigation.navigate('ShareCard', {})}
      />
    </>
  );

  return (
    <Screen title={<ClosetSwitcher />} actions={actions} isTab isScrollable={false}>
      <HistoryPrefetcher />
      <ClosetList
        key={closet.id}
        closet={closet}
        list={route.params?.list ?? 'owned'}
        onListChange={(list) => navigation.navigate('Tabs', { screen: 'Closet', params: { list } })}
      />
    </Screen>
  );
}
