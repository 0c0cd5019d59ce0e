import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components';
import { useSelectedCloset, useWrites } from '../../sync';
import { ReadOnlyNotice } from '../closet/ReadOnlyNotice';
import { useIsClosetWritable } from '../closet/use-is-closet-writable';
import { useSaveChange } from '../pieces/use-save-change';
import { UNIDENTIFIED_PIECE_NAME } from './piece-prefill';

interface SaveForLaterButtonProps {
  photoKeys: string[];
  /** Called before the screen is left. */
  onSaved: () => void;
}

export function SaveForLaterButton({
  photoKeys,
  onSaved,
}: SaveForLaterButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const closetId = useSelectedCloset()?.id;
  const isWritable = useIsClosetWritable(closetId ?? '');
  const [isSaving, setIsSaving] = useState(false);

  if (closetId === undefined) return null;
  if (!isWritable) return <ReadOnlyNotice closetId={closetId} />;

  const savePiece = async (): Promise<void> => {
    setIsSaving(true);
    const write = writes.createPiece({
      closetId,
      name: UNIDENTIFIED_PIECE_NAME,
      status: 'pending_identification',
      category: 'other',
      condition: 'good',
      photoKeys,
    });
    if (await saveChange(write, { message: 'Saved. Open the piece later to see suggestions.' })) {
      onSaved();
      navigation.navigate('Tabs', { screen: 'Closet', params: { list: 'owned' } }, { pop: true });
    } else {
      setIsSaving(false);
    }
  };

  return <Button label="Save and identify later" isLoading={isSaving} onPress={savePiece} />;
}
