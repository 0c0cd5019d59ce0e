import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../api';
import { Button, Card, Row, Sheet, Stack, Text, type SheetController } from '../../components';
import { useClosets, usePieces, useShowToast, useWrites, type OutboxEntry } from '../../sync';
import { groupRejectedChanges, type RejectedChange } from './rejected-changes';

interface RejectedChangeCardProps {
  change: RejectedChange;
  onRetry: () => void;
  onEdit: () => void;
  onDiscard: () => void;
}

function RejectedChangeCard(props: RejectedChangeCardProps): ReactElement {
  const { change, onRetry, onEdit, onDiscard } = props;
  const [isConfirming, setIsConfirming] = useState(false);
  const renderButton = (label: string, onPress: () => void, isDanger = false): ReactElement => (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${change.title}`}
      size="small"
      variant={isDanger ? 'danger' : 'outline'}
      onPress={onPress}
    />
  );

  return (
    <Card>
      <Stack>
        <Text variant="bodyStrong">{change.title}</Text>
        <Text variant="footnote" color="danger">
          {change.reason}
        </Text>
      </Stack>
      {change.contentLines.length > 0 ? (
        <Text variant="footnote" color="textSecondary" selectable>
          {change.contentLines.join('\n')}
        </Text>
      ) : null}
      {isConfirming ? (
        <Row gap="sm" wrap>
          {renderButton('Keep', () => setIsConfirming(false))}
          {renderButton('Discard for good', onDiscard, true)}
        </Row>
      ) : (
        <Row gap="sm" wrap>
          {renderButton('Try again', onRetry)}
          {change.formParams ? renderButton('Edit', onEdit) : null}
          {renderButton('Discard', () => setIsConfirming(true))}
        </Row>
      )}
    </Card>
  );
}

interface RejectedChangesSheetProps {
  sheet: SheetController;
  entries: readonly OutboxEntry[];
}

export function RejectedChangesSheet({ sheet, entries }: RejectedChangesSheetProps): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const showToast = useShowToast();
  const pieces = usePieces();
  const changes = groupRejectedChanges(entries, { pieces, closets: useClosets() });

  function resolveChange(action: () => Promise<unknown>): void {
    if (changes.length === 1) sheet.close();
    action().catch((error: unknown) => showToast({ message: describeError(error), tone: 'error' }));
  }

  async function discardChange(targetId: string): Promise<void> {
    // A discarded photo will never exist, so no piece may keep its key.
    for (const { id, photoKeys } of pieces.filter((piece) => piece.photoKeys.includes(targetId))) {
      await writes.updatePiece(id, { photoKeys: photoKeys.filter((key) => key !== targetId) });
    }
    await writes.discardRejectedChanges(targetId);
  }

  return (
    <Sheet sheet={sheet} title="Changes that weren't saved">
      <Text variant="footnote" color="textSecondary">
        What you entered stays here until you discard it.
      </Text>
      {changes.map((change) => (
        <RejectedChangeCard
          key={change.targetId}
          change={change}
          onRetry={() => resolveChange(() => writes.retryChanges(change.targetId))}
          onDiscard={() => resolveChange(() => discardChange(change.targetId))}
          onEdit={() =>
            sheet.closeThen(() => navigation.navigate('PieceForm', change.formParams ?? {}))
          }
        />
      ))}
    </Sheet>
  );
}
