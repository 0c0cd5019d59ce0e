import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonRows,
  Text,
  usePullToRefresh,
} from '../components';
import { ReadOnlyNotice } from '../features/closet/ReadOnlyNotice';
import { EstimateSummary } from '../features/evidence/EstimateSummary';
import { EvidenceActions } from '../features/evidence/EvidenceActions';
import { RefreshButton } from '../features/evidence/RefreshButton';
import { SourceList } from '../features/evidence/SourceList';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { OfflineNotice } from '../features/sync-status/OfflineNotice';
import { usePiece, usePieceSources, useSyncNow } from '../sync';

export function SourcesScreen({ route }: StaticScreenProps<{ pieceId: string }>): ReactElement {
  const { pieceId } = route.params;
  const piece = usePiece(pieceId);
  const { data: sources, error, refetch } = usePieceSources(pieceId);
  const { refreshing, onRefresh } = usePullToRefresh(useSyncNow());

  if (!piece) return <MissingPieceScreen />;

  return (
    <Screen
      title="Sources"
      actions={<RefreshButton pieceId={pieceId} isCompact />}
      footer={<EvidenceActions piece={piece} />}
      onRefresh={onRefresh}
      isRefreshing={refreshing}
    >
      <OfflineNotice message="These are the sources from your last sync. Reconnect to refresh or submit one." />
      <ReadOnlyNotice closetId={piece.closetId} />
      <EstimateSummary piece={piece} />
      {error ? (
        <ErrorState message="The sources saved on this phone couldn't be read." onRetry={refetch} />
      ) : null}
      {!sources && !error ? <SkeletonRows rowCount={3} /> : null}
      {sources?.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No sources yet"
          message="Find a listing or a completed sale of this piece, copy its link and submit it."
        />
      ) : null}
      {sources ? <SourceList piece={piece} sources={sources} /> : null}
      <Text variant="small" color="textSecondary" align="center">
        An estimate is not an appraisal. Asking and historical prices may differ from completed
        sales.
      </Text>
    </Screen>
  );
}
