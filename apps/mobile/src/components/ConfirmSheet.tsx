import type { ReactElement, ReactNode } from 'react';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetController } from './use-sheet';

interface ConfirmSheetProps {
  sheet: SheetController;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet is dismissed. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  sheet,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <ButtonRow>
      <Button label={cancelLabel} variant="secondary" onPress={sheet.close} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => sheet.closeThen(onConfirm)}
      />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title={title} footer={footer}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
