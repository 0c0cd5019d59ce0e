import { formatCount } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import { Button, ConfirmSheet, useSheet } from '../../components';
import { useApiMutation, useShowToast } from '../../sync';

interface UndoImportButtonProps {
  importId: string;
  fileName: string;
  pieceCount: number;
  onUndone?: () => void;
}

export function UndoImportButton({
  importId,
  fileName,
  pieceCount,
  onUndone,
}: UndoImportButtonProps): ReactElement {
  const sheet = useSheet();
  const showToast = useShowToast();
  const undoImport = useApiMutation('undoImport', {
    syncs: true,
    invalidates: ['listImports'],
    onSuccess({ deletedCount }) {
      showToast({ message: `Removed ${formatCount(deletedCount, 'piece')}.` });
      onUndone?.();
    },
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });

  return (
    <>
      <Button
        label="Undo"
        accessibilityLabel={`Undo the import of ${fileName}`}
        variant="outline"
        size="small"
        isLoading={undoImport.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title="Undo this import?"
        message={`This deletes the ${formatCount(pieceCount, 'piece')} from ${fileName}, with any photos, edits and sources you added since.`}
        confirmLabel="Delete pieces"
        isDestructive
        onConfirm={() => undoImport.mutate({ params: { importId } })}
      />
    </>
  );
}
