import { useNavigation } from '@react-navigation/native';
import { isClosetWritable, type PublicPiece } from '@worthrobe/contract';
import { useMemo } from 'react';
import { describeError, hasErrorCode } from '../../api';
import {
  useApiMutation,
  useClosets,
  usePieces,
  useSelectedCloset,
  useShowToast,
  useUser,
} from '../../sync';

type SaveState = 'own' | 'unsaved' | 'saving' | 'saved';

export interface WishlistSaver {
  getSaveState: (piece: PublicPiece) => SaveState;
  /** Saves the piece, or opens its copy if it is saved already. */
  saveOrOpenCopy: (piece: PublicPiece) => void;
}

export function useWishlistSaver(): WishlistSaver {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const closets = useClosets();
  const selectedCloset = useSelectedCloset();
  const { membership } = useUser();
  const ownPieces = usePieces();
  const copyIdsByOriginalId = useMemo(
    () => new Map(ownPieces.map((piece) => [piece.savedFromPieceId, piece.id])),
    [ownPieces],
  );

  const openCopy = (pieceId: string): void => navigation.navigate('PieceDetail', { pieceId });
  const save = useApiMutation('saveToWishlist', {
    syncs: true,
    onSuccess: (copy) =>
      showToast({
        message: 'Saved to your Wishlist.',
        tone: 'success',
        action: { label: 'View', onPress: () => openCopy(copy.id) },
      }),
    onError: (error) =>
      showToast({
        message: hasErrorCode(error, 'not_found')
          ? 'That piece is no longer public.'
          : describeError(error),
        tone: 'error',
      }),
  });

  return {
    getSaveState({ id, closetId }) {
      if (closets.some((closet) => closet.id === closetId)) return 'own';
      if (copyIdsByOriginalId.has(id)) return 'saved';
      return save.isPending && save.variables.params.pieceId === id ? 'saving' : 'unsaved';
    },
    saveOrOpenCopy({ id: pieceId }) {
      const copyId = copyIdsByOriginalId.get(pieceId);
      if (copyId !== undefined) return openCopy(copyId);
      // Without a closet, the server uses the oldest one, which is always writable.
      const isWritable = selectedCloset && isClosetWritable(selectedCloset.id, closets, membership);
      save.mutate({ params: { pieceId }, body: isWritable ? { closetId: selectedCloset.id } : {} });
    },
  };
}
