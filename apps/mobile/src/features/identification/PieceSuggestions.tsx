import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Section, Text } from '../../components';
import { CandidateCard, getCandidatesHeading } from './CandidateCard';
import { IdentificationStatus } from './IdentificationStatus';
import { useIdentification } from './use-identification';
import { useOpenPieceForm } from './use-open-piece-form';

function PendingPieceSuggestions({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const state = useIdentification(piece.photoKeys);
  const result = state.phase === 'complete' ? state.result : undefined;
  const context = { pieceId: piece.id, recognized: result?.recognized };
  const openPieceForm = useOpenPieceForm(context);
  const hasCandidates = result !== undefined && result.candidates.length > 0;

  return (
    <Section title={hasCandidates ? getCandidatesHeading(result.candidates) : 'Not identified yet'}>
      <IdentificationStatus
        state={state}
        offlineMessage="Suggestions appear here when you're back online."
      />
      {result?.candidates.map((candidate, index) => (
        <CandidateCard
          key={index}
          candidate={candidate}
          onPress={() => openPieceForm('identified', candidate)}
        />
      ))}
      {result ? (
        <Text variant="footnote" color="textSecondary">
          {hasCandidates
            ? 'A suggestion fills in only what you left blank. Identification is not authentication.'
            : 'These photos gave no match. Find the piece in the catalog, or enter its details.'}
        </Text>
      ) : null}
      <ButtonRow>
        <Button
          label="Search catalog"
          variant="outline"
          disabled={state.phase === 'offline'}
          onPress={() => navigation.navigate('CatalogSearch', { context })}
        />
        <Button label="Enter by hand" variant="outline" onPress={() => openPieceForm('manual')} />
      </ButtonRow>
    </Section>
  );
}

/** Renders nothing unless the piece awaits identification. */
export function PieceSuggestions({ piece }: { piece: Piece }): ReactElement | null {
  return piece.status === 'pending_identification' ? (
    <PendingPieceSuggestions piece={piece} />
  ) : null;
}
