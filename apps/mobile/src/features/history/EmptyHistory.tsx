import { useNavigation } from '@react-navigation/native';
import { computeClosetTotals } from '@worthrobe/valuation';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import { Button, EmptyState } from '../../components';
import { useIsOnline, usePieces } from '../../sync';
import { useRefreshAll } from './use-refresh-all';

export function EmptyHistory({ closetId }: { closetId: string }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isRefreshing, startRefresh } = useRefreshAll(closetId);
  const hasValuedPiece = computeClosetTotals(usePieces(closetId)).valuedCount > 0;

  return hasValuedPiece ? (
    <EmptyState
      icon={ChartLine}
      title="No history yet"
      message="Your closet's value is recorded once a day. Refresh now to take the first snapshot."
    >
      <Button
        label={isOnline ? 'Take the first snapshot' : NEEDS_CONNECTION_MESSAGE}
        onPress={startRefresh}
        isLoading={isRefreshing}
        disabled={!isOnline}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ChartLine}
      title="No history yet"
      message="History starts once a piece you own has both a price paid and an estimate."
    >
      <Button
        label="Go to your closet"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Closet' })}
      />
    </EmptyState>
  );
}
