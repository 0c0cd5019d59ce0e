import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { InlineAlert, Screen } from '../components';
import { ClosetPrivacyCard } from '../features/privacy/ClosetPrivacyCard';
import { PublicDetails } from '../features/privacy/PublicDetails';
import { useClosets, useIsOnline } from '../sync';

export function PrivacyScreen(): ReactElement {
  const closets = useClosets();
  const isOnline = useIsOnline();
  return (
    <Screen title="Privacy">
      {isOnline ? null : (
        <InlineAlert
          icon={WifiOff}
          title="You're offline"
          message="Changes apply once you reconnect. Until then, others see what they saw before."
        />
      )}
      {closets.map((closet) => (
        <ClosetPrivacyCard key={closet.id} closet={closet} />
      ))}
      <PublicDetails />
    </Screen>
  );
}
