import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components';

export function MissingPieceScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={PackageX}
        title="This piece was deleted"
        message="It is no longer in your closet."
      >
        <Button
          label="View closet"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
