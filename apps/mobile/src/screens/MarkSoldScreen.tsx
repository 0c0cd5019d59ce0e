import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { SaleEditor } from '../features/sales/SaleEditor';
import { usePiece } from '../sync';

export function MarkSoldScreen({ route }: StaticScreenProps<{ pieceId: string }>): ReactElement {
  const piece = usePiece(route.params.pieceId);
  return piece ? <SaleEditor piece={piece} /> : <MissingPieceScreen />;
}
