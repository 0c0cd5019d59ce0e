import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import { IconButton } from '../../components';
import { useIsOnline, useShowToast } from '../../sync';
import { useRefreshAll } from './use-refresh-all';

export function RefreshAllButton({ closetId }: { closetId: string }): ReactElement {
  const { isRefreshing, startRefresh } = useRefreshAll(closetId);
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh all"
      isLoading={isRefreshing}
      // An icon has no room to say why it is disabled, so it stays pressable and explains.
      onPress={isOnline ? startRefresh : () => showToast({ message: NEEDS_CONNECTION_MESSAGE })}
    />
  );
}
