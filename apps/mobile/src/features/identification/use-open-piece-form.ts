import { useNavigation } from '@react-navigation/native';
import { usePiece } from '../../sync';
import {
  buildPrefill,
  omitEnteredFields,
  type ChosenProduct,
  type IdentificationContext,
} from './piece-prefill';

type OpenPieceForm = (status: 'identified' | 'manual', product?: ChosenProduct) => void;

export function useOpenPieceForm(context: IdentificationContext): OpenPieceForm {
  const { pieceId, photoKeys = [], recognized } = context;
  const navigation = useNavigation();
  const piece = usePiece(pieceId);

  return (status, product = {}) => {
    const prefill = buildPrefill(product, recognized);
    if (piece === undefined) {
      navigation.navigate('PieceForm', { prefill: { ...prefill, photoKeys, status } });
      return;
    }
    // Closes catalog search, because saving an edit returns to the previous screen.
    navigation.navigate('PieceDetail', { pieceId: piece.id }, { pop: true });
    navigation.navigate('PieceForm', {
      pieceId: piece.id,
      prefill: { ...omitEnteredFields(prefill, piece), status },
    });
  };
}
