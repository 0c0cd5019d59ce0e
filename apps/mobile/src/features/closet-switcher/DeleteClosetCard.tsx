import type { Closet } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../../api';
import { ConfirmSheet, DividedCard, ListRow, useSheet } from '../../components';
import { useApiMutation, useClosets, useIsOnline, usePieces, useShowToast } from '../../sync';

function describeLoss(pieceCount: number): string {
  return pieceCount === 0
    ? 'The closet is empty, so only its value history is deleted with it.'
    : `This deletes its ${formatCount(pieceCount, 'piece')} (owned, sold and wishlist) and its value history.`;
}

export function DeleteClosetCard({
  closet,
  onDeleted,
}: {
  closet: Closet;
  onDeleted: () => void;
}): ReactElement {
  const sheet = useSheet();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const isOnlyCloset = useClosets().length === 1;
  const pieceCount = usePieces(closet.id).length;
  const deleteCloset = useApiMutation('deleteCloset', {
    syncs: true,
    onSuccess() {
      showToast({ message: `${closet.name} was deleted.` });
      onDeleted();
    },
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });
  const offlineReason = isOnline ? undefined : NEEDS_CONNECTION_MESSAGE;
  const disabledReason = isOnlyCloset ? "Your only closet can't be deleted" : offlineReason;

  return (
    <>
      <DividedCard>
        <ListRow
          icon={Trash}
          title="Delete closet"
          subtitle={disabledReason}
          isDestructive
          disabled={disabledReason !== undefined || deleteCloset.isPending}
          onPress={sheet.open}
        />
      </DividedCard>
      <ConfirmSheet
        sheet={sheet}
        title={`Delete ${closet.name}?`}
        message={`${describeLoss(pieceCount)} It can't be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteCloset.mutate({ params: { closetId: closet.id } })}
      />
    </>
  );
}
