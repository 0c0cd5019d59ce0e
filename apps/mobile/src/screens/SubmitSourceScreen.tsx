import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Source } from '@worthrobe/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../components';
import { listPiecesNeedingEvidence } from '../features/evidence/next-piece';
import { SourceForm } from '../features/evidence/SourceForm';
import { SubmissionReceipt } from '../features/evidence/SubmissionReceipt';
import { MissingPieceScreen } from '../features/pieces/MissingPieceScreen';
import { usePiece, usePieces, usePieceSources, useShowToast } from '../sync';

type SubmitSourceScreenProps = StaticScreenProps<{
  pieceId: string;
  /** Edits this source instead of submitting a new one. */
  sourceId?: string;
  /** The pieces that "Next piece" has already passed. */
  visitedPieceIds?: string[];
}>;

export function SubmitSourceScreen({ route }: SubmitSourceScreenProps): ReactElement {
  const { pieceId, sourceId, visitedPieceIds = [] } = route.params;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const piece = usePiece(pieceId);
  const closetPieces = usePieces(piece?.closetId);
  const source = usePieceSources(pieceId).data?.find(({ id }) => id === sourceId);
  const [submittedSource, setSubmittedSource] = useState<Source | null>(null);

  if (!piece) return <MissingPieceScreen />;
  if (sourceId && !source) {
    return (
      <Screen title="Edit source">
        <EmptyState
          icon={SearchX}
          title="This source was removed"
          message="It no longer counts for this piece."
        >
          <Button label="View sources" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const passedIds = [...visitedPieceIds, pieceId];
  const remainingPieces = listPiecesNeedingEvidence(closetPieces, passedIds);
  function openNextPiece(): void {
    const params = { pieceId: remainingPieces[0]?.id, visitedPieceIds: passedIds };
    navigation.dispatch(StackActions.replace('SubmitSource', params));
  }

  function finishEditing(): void {
    showToast({ message: 'Saved. The source is awaiting review.', tone: 'success' });
    navigation.goBack();
  }

  if (submittedSource) {
    return (
      <SubmissionReceipt
        source={submittedSource}
        remainingPieces={remainingPieces}
        onAddAnother={() => setSubmittedSource(null)}
        onNextPiece={openNextPiece}
      />
    );
  }

  const canSkip = visitedPieceIds.length > 0 && remainingPieces.length > 0;
  return (
    <SourceForm
      piece={piece}
      source={source}
      actions={
        canSkip ? (
          <Button label="Skip" variant="outline" size="small" onPress={openNextPiece} />
        ) : null
      }
      onSaved={source ? finishEditing : setSubmittedSource}
    />
  );
}
