import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';

export function MissingPieceScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={PackageX}
        title="This piece was deleted"
        message="It is no longer in your closet."
      />
    </Screen>
  );
}
