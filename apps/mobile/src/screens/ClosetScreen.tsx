import type { ReactElement } from 'react';
import { Screen, SkeletonRows } from '../components';

export function ClosetScreen(): ReactElement {
  return (
    <Screen title="Closet" isTab>
      <SkeletonRows />
    </Screen>
  );
}
