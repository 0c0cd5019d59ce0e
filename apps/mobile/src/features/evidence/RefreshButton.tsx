import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import { Button, IconButton } from '../../components';
import { useBreakpoints } from '../../theme';
import { useResearch } from './use-research';

interface RefreshButtonProps {
  pieceId: string;
  /** Keeps its short label while offline, for a header; the screen then gives the reason. */
  isCompact?: boolean;
}

export function RefreshButton({ pieceId, isCompact = false }: RefreshButtonProps): ReactElement {
  const { refresh, isRefreshing, isOnline } = useResearch(pieceId);
  const { isLargeText } = useBreakpoints();
  const accessibilityLabel = isOnline ? 'Refresh' : `Refresh, ${NEEDS_CONNECTION_MESSAGE}`;
  const buttonProps = {
    icon: isOnline ? RefreshCw : WifiOff,
    isLoading: isRefreshing,
    disabled: !isOnline,
    onPress: refresh,
  };

  if (isCompact && isLargeText) return <IconButton label={accessibilityLabel} {...buttonProps} />;
  return (
    <Button
      label={isOnline || isCompact ? 'Refresh' : NEEDS_CONNECTION_MESSAGE}
      accessibilityLabel={accessibilityLabel}
      variant="outline"
      size="small"
      {...buttonProps}
    />
  );
}
