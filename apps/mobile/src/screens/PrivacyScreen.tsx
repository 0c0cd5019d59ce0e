import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { DividedCard, InlineAlert, ListRow, Screen, Section } from '../components';
import { ClosetPrivacyCard } from '../features/privacy/ClosetPrivacyCard';
import { useClosets, useIsOnline, useUser } from '../sync';

export function PrivacyScreen(): ReactElement {
  const closets = useClosets();
  const isOnline = useIsOnline();
  const { displayName } = useUser();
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
      <Section title="In a public closet" variant="caption">
        <DividedCard>
          <ListRow
            icon={Eye}
            title="Others see"
            subtitle={`Your name, ${displayName}, and for each owned piece its name, brand, model, colorway, style code, photos, estimate and when you added it.`}
          />
          <ListRow
            icon={EyeOff}
            title="Others never see"
            subtitle="Your e-mail, notes, serial numbers, sizes, purchase dates, links, sources, sold pieces or wishlist. Photos are stored without their location."
          />
        </DividedCard>
      </Section>
    </Screen>
  );
}
