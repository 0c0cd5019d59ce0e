import { useNavigation } from '@react-navigation/native';
import { isClosetWritable, type Piece, type PieceChanges } from '@worthrobe/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  useSheet,
  type SheetAction,
} from '../../../components';
import { useClosets, useUser, useWrites } from '../../../sync';
import { getDuplicateFields } from '../piece-fields';
import { useSaveChange } from '../use-save-change';

export function PieceMenu({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const closets = useClosets();
  const { membership } = useUser();
  const menuSheet = useSheet();
  const closetSheet = useSheet();
  const undoSaleSheet = useSheet();
  const deleteSheet = useSheet();

  function movePiece(changes: PieceChanges, destination: string): void {
    void saveChange(writes.updatePiece(piece.id, changes), { message: `Moved to ${destination}.` });
  }

  function deletePiece(): void {
    navigation.goBack();
    void saveChange(writes.deletePiece(piece.id), { message: `Deleted ${piece.name}.` });
  }

  const closetActions = closets
    .filter(({ id }) => id !== piece.closetId && isClosetWritable(id, closets, membership))
    .map(({ id, name, visibility }) => ({
      label: name,
      subtitle: visibility === 'public' ? 'Public' : 'Private',
      onPress: () => movePiece({ closetId: id }, name),
    }));

  const actions: (SheetAction | false)[] = [
    {
      label: 'Duplicate',
      subtitle: 'For a second one of the same piece',
      icon: Copy,
      onPress: () => navigation.navigate('PieceForm', { prefill: getDuplicateFields(piece) }),
    },
    piece.list === 'owned' && {
      label: 'Move to wishlist',
      icon: Bookmark,
      onPress: () => movePiece({ list: 'wishlist' }, 'your wishlist'),
    },
    piece.list === 'sold' && { label: 'Undo sale', icon: Undo, onPress: undoSaleSheet.open },
    closetActions.length > 0 && {
      label: 'Move to another closet',
      icon: ArrowRightLeft,
      onPress: closetSheet.open,
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteSheet.open },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={menuSheet.open} />
      <ActionSheet
        sheet={menuSheet}
        title={piece.name}
        actions={actions.filter((action) => action !== false)}
      />
      <ActionSheet sheet={closetSheet} title="Move to" actions={closetActions} />
      <ConfirmSheet
        sheet={undoSaleSheet}
        title="Undo this sale?"
        message="The piece returns to Owned. Its sale price, fees and date are removed."
        confirmLabel="Undo sale"
        onConfirm={() =>
          void saveChange(writes.deleteSale(piece.id), { message: 'Moved back to Owned.' })
        }
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title="Delete this piece?"
        message={`${piece.name} is removed with its photos and sources. This can't be undone.`}
        confirmLabel="Delete piece"
        isDestructive
        onConfirm={deletePiece}
      />
    </>
  );
}
