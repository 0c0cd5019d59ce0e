import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import { Button } from '../../components';
import { useResearch } from './use-research';

export function RefreshButton({ pieceId }: { pieceId: string }): ReactElement {
  const { refresh, isRefreshing, isOnline } = useResearch(pieceId);
  return (
    <Button
      label={isOnline ? 'Refresh' : NEEDS_CONNECTION_MESSAGE}
      accessibilityLabel={isOnline ? 'Refresh' : `Refresh, ${NEEDS_CONNECTION_MESSAGE}`}
      icon={isOnline ? RefreshCw : WifiOff}
      variant="outline"
      size="small"
      isLoading={isRefreshing}
      disabled={!isOnline}
      onPress={refresh}
    />
  );
}
