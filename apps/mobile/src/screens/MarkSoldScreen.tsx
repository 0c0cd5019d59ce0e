import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { useEditedPiece } from '../features/pieces/use-edited-piece';
import { SaleEditor } from '../features/sales/SaleEditor';

export function MarkSoldScreen({ route }: StaticScreenProps<{ pieceId: string }>): ReactElement {
  const piece = useEditedPiece(route.params.pieceId);
  return piece ? <SaleEditor piece={piece} /> : <MissingPieceScreen />;
}
