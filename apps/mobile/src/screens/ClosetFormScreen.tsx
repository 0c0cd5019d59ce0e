import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ClosetForm } from '../features/closet-switcher/ClosetForm';
import { Paywall } from '../features/membership/Paywall';
import { useClosets, useUser } from '../sync';

export function ClosetFormScreen({
  route,
}: StaticScreenProps<{ closetId?: string }>): ReactElement {
  const { membership } = useUser();
  const closets = useClosets();
  // Held in state, so that deleting the closet does not turn the form into "New closet".
  const [closet] = useState(() => closets.find(({ id }) => id === route.params.closetId));

  if (closet === undefined && membership === 'free') return <Paywall intent="closets" />;
  return <ClosetForm closet={closet} />;
}
