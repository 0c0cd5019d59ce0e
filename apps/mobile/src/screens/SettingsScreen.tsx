import type { ReactElement } from 'react';
import { Screen, SkeletonRows } from '../components';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" isTab>
      <SkeletonRows />
    </Screen>
  );
}
