import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen, SkeletonRows } from '../components';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { CardBuilder } from '../features/share-cards/CardBuilder';
import { useClosets, usePiece, useSelectedCloset } from '../sync';

/** Without `pieceId`, the card shows the selected closet. */
export function ShareCardScreen({ route }: StaticScreenProps<{ pieceId?: string }>): ReactElement {
  const { pieceId } = route.params;
  const piece = usePiece(pieceId);
  const selectedCloset = useSelectedCloset();
  const closet = useClosets().find(({ id }) => id === piece?.closetId) ?? selectedCloset;

  if (pieceId !== undefined && !piece) return <MissingPieceScreen />;
  if (closet === null) {
    return (
      <Screen title="Share card">
        <SkeletonRows />
      </Screen>
    );
  }
  return <CardBuilder closet={closet} piece={piece} />;
}
