import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useSelectedCloset, useShowToast, useWrites } from '../../sync';
import { UNIDENTIFIED_PIECE_NAME } from './piece-prefill';

interface SaveForLaterButtonProps {
  photoKeys: string[];
  /** Called before the screen is left. */
  onSaved: () => void;
}

export function SaveForLaterButton({ photoKeys, onSaved }: SaveForLaterButtonProps): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const closet = useSelectedCloset();
  const showToast = useShowToast();
  const savePiece = useMutation({
    mutationFn: (closetId: string) =>
      writes.createPiece({
        closetId,
        name: UNIDENTIFIED_PIECE_NAME,
        status: 'pending_identification',
        category: 'other',
        condition: 'good',
        photoKeys,
      }),
    onSuccess() {
      onSaved();
      showToast({ message: 'Saved. Open the piece later to see suggestions.', tone: 'success' });
      navigation.navigate('Tabs', { screen: 'Closet', params: { list: 'owned' } }, { pop: true });
    },
    onError: () => showToast({ message: "Couldn't save it on this phone.", tone: 'error' }),
  });

  return (
    <Button
      label="Save and identify later"
      isLoading={savePiece.isPending}
      disabled={closet === null}
      onPress={() => (closet ? savePiece.mutate(closet.id) : undefined)}
    />
  );
}
