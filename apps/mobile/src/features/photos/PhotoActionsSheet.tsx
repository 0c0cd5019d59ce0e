import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction, type SheetController } from '../../components';
import type { PhotoEditor } from './use-photo-editor';

interface PhotoActionsSheetProps {
  sheet: SheetController;
  editor: PhotoEditor;
  photoKey: string;
}

export function PhotoActionsSheet({
  sheet,
  editor,
  photoKey,
}: PhotoActionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { photoKeys } = editor;
  const index = photoKeys.indexOf(photoKey);
  const moves = [
    { label: 'Make it the cover', icon: Star, targetIndex: 0, isAvailable: index > 0 },
    { label: 'Move left', icon: ArrowLeft, targetIndex: index - 1, isAvailable: index > 1 },
    {
      label: 'Move right',
      icon: ArrowRight,
      targetIndex: index + 1,
      isAvailable: index < photoKeys.length - 1,
    },
  ];
  const actions: SheetAction[] = [
    {
      label: 'View photo',
      icon: Maximize2,
      onPress: () => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index }),
    },
    ...moves
      .filter((move) => move.isAvailable)
      .map(({ label, icon, targetIndex }) => ({
        label,
        icon,
        onPress: () => editor.movePhoto(photoKey, targetIndex),
      })),
    {
      label: 'Remove photo',
      icon: Trash2,
      isDestructive: true,
      onPress: () => editor.removePhotos([photoKey]),
    },
  ];

  return <ActionSheet sheet={sheet} title={`Photo ${index + 1}`} actions={actions} />;
}
