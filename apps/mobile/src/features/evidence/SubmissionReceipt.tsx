import { StackActions, useNavigation } from '@react-navigation/native';
import type { Piece, Source } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Screen,
  Section,
  useAnnouncement,
} from '../../components';
import { useUser } from '../../sync';
import { PieceHeading } from './PieceHeading';

interface SubmissionReceiptProps {
  source: Source;
  remainingPieces: readonly Piece[];
  onAddAnother: () => void;
  onNextPiece: () => void;
}

export function SubmissionReceipt({
  source,
  remainingPieces,
  onAddAnother,
  onNextPiece,
}: SubmissionReceiptProps): ReactElement {
  const navigation = useNavigation();
  const isModerator = useUser().role === 'moderator';
  const [nextPiece] = remainingPieces;
  useAnnouncement('Source submitted. Awaiting review.');

  const footer = (
    <ButtonRow>
      <Button
        label="Done"
        variant={nextPiece ? 'secondary' : 'primary'}
        onPress={navigation.goBack}
      />
      {nextPiece ? <Button label="Next piece" onPress={onNextPiece} /> : null}
    </ButtonRow>
  );
  return (
    <Screen title="Source submitted" footer={footer}>
      <EmptyState
        icon={Check}
        title="Awaiting review"
        message={`Your listing from ${source.domain} counts once a moderator approves it. Three exact prices, one of them a sale, make good evidence.`}
      >
        <Button label="Add another source" variant="secondary" onPress={onAddAnother} />
        {isModerator ? (
          <Button
            label="Review it now"
            variant="plain"
            onPress={() => navigation.dispatch(StackActions.replace('Moderation'))}
          />
        ) : null}
      </EmptyState>
      {nextPiece ? (
        <Section
          variant="caption"
          title={`Next · ${formatCount(remainingPieces.length, 'piece needs', 'pieces need')} evidence`}
        >
          <Card>
            <PieceHeading piece={nextPiece} />
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}
