import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button, InlineAlert } from '../../components';
import { useIsClosetWritable } from './use-is-closet-writable';

export function ReadOnlyNotice({ closetId }: { closetId: string }): ReactElement | null {
  const navigation = useNavigation();
  if (useIsClosetWritable(closetId)) return null;
  return (
    <InlineAlert
      icon={Lock}
      title="This closet is read-only"
      message="Nothing was removed. With a membership you can change it again."
    >
      <Button
        label="See membership"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('Membership')}
      />
    </InlineAlert>
  );
}
