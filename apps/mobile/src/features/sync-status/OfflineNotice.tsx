import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import { InlineAlert } from '../../components';
import { useIsOnline } from '../../sync';

/** Renders nothing while the phone is online. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <InlineAlert icon={WifiOff} title={NEEDS_CONNECTION_MESSAGE} message={message} />
  );
}
