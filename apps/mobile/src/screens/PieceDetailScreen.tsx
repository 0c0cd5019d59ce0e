import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PieceDetail } from '../features/pieces/detail/PieceDetail';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { usePiece } from '../sync';

export function PieceDetailScreen({ route }: StaticScreenProps<{ pieceId: string }>): ReactElement {
  const piece = usePiece(route.params.pieceId);
  return piece ? <PieceDetail piece={piece} /> : <MissingPieceScreen />;
}
