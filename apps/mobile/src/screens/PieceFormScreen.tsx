import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorState, Screen } from '../components';
import { PieceEditor, type PieceEditorProps } from '../features/pieces/form/PieceEditor';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { useEditedPiece } from '../features/pieces/use-edited-piece';
import { useSelectedCloset, useSyncNow } from '../sync';

type PieceFormScreenProps = StaticScreenProps<{
  /** Edits this piece; `prefill` then overlays its fields. */
  pieceId?: string;
  prefill?: PieceEditorProps['prefill'];
  listedPrice?: PieceEditorProps['listedPrice'];
  rejectedPieceId?: PieceEditorProps['rejectedPieceId'];
}>;

export function PieceFormScreen({ route }: PieceFormScreenProps): ReactElement {
  const { pieceId, ...editorProps } = route.params;
  const piece = useEditedPiece(pieceId);
  const closet = useSelectedCloset();
  const syncNow = useSyncNow();

  if (pieceId !== undefined && !piece) return <MissingPieceScreen />;
  if (closet === null) {
    return (
      <Screen title="New piece">
        <ErrorState
          isOffline
          message="Your closet has to load once before you can add to it."
          onRetry={syncNow}
        />
      </Screen>
    );
  }
  return <PieceEditor closetId={closet.id} piece={piece} {...editorProps} />;
}
