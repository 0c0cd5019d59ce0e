import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBodySchema } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Button, ButtonRow } from './Button';
import { Chip } from './Chip';
import { FormTextField } from './form/form-fields';
import { InlineAlert } from './InlineAlert';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import type { SheetController } from './use-sheet';

interface ReasonSheetProps {
  sheet: SheetController;
  title: string;
  commonReasons: readonly string[];
  /** Says who reads the reason. */
  hint: string;
  confirmLabel: string;
  /** The caller closes the sheet, so that the text survives a failure. */
  onConfirm: (reason: string) => void;
  isPending?: boolean;
  errorMessage?: string;
}

/** Asks for a reason: one of the common ones, or the user's own words. */
export function ReasonSheet({
  sheet,
  title,
  commonReasons,
  hint,
  confirmLabel,
  onConfirm,
  isPending,
  errorMessage,
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(reasonBodySchema),
    defaultValues: { reason: '' },
  });
  const currentReason = watch('reason');

  const footer = (
    <>
      {errorMessage ? <InlineAlert tone="danger" message={errorMessage} /> : null}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={sheet.close} />
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={isPending}
          onPress={handleSubmit(({ reason }) => onConfirm(reason))}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet sheet={sheet} title={title} footer={footer}>
      <Row wrap style={styles.reasons}>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint={hint}
        returnKeyType="done"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { columnGap: SPACING.sm } });
