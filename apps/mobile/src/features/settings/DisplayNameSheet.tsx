import { zodResolver } from '@hookform/resolvers/zod';
import { userChangesSchema } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ButtonRow, FormTextField, Sheet, type SheetController } from '../../components';
import { useUser, useWrites } from '../../sync';
import { useSaveChange } from '../pieces/use-save-change';

const displayNameFormSchema = userChangesSchema.pick({ displayName: true }).required();

export function DisplayNameSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const { displayName } = useUser();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const form = useForm({ resolver: zodResolver(displayNameFormSchema), values: { displayName } });

  const saveDisplayName = form.handleSubmit(async (changes) => {
    sheet.close();
    await saveChange(writes.updateUser(changes));
  });

  // Only Cancel drops the typed name: it is still there after an accidental tap outside the sheet.
  function cancelEdit(): void {
    sheet.closeThen(() => form.reset());
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
      <Button label="Save" onPress={saveDisplayName} />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title="Your name" footer={footer}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Shown with your public closets."
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoComplete="nickname"
        returnKeyType="done"
        onSubmitEditing={() => void saveDisplayName()}
      />
    </Sheet>
  );
}
