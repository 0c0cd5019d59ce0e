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
  const piece = usePiece(pieceId ?? '');

  return (status, product = {}) => {
    const prefill = buildPrefill(product, recognized);
    navigation.navigate(
      'PieceForm',
      piece
        ? { pieceId, prefill: { ...omitEnteredFields(prefill, piece), status } }
        : { prefill: { ...prefill, photoKeys, status } },
    );
  };
}
