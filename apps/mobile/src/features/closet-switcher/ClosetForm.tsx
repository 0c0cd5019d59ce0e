import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { closetEndpoints, isClosetWritable, type Closet } from '@worthrobe/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, hasErrorCode } from '../../api';
import { Button, FormTextField, Screen, useDiscardGuard } from '../../components';
import { useDevice } from '../../device';
import {
  useApiMutation,
  useClosets,
  useSelectCloset,
  useSyncNow,
  useUser,
  useWrites,
} from '../../sync';
import { ReadOnlyNotice } from '../closet/ReadOnlyNotice';
import { DeleteClosetCard } from './DeleteClosetCard';

const closetFormSchema = closetEndpoints.createCloset.body.pick({ name: true });

/** Renames `closet`, or creates a closet when there is none. */
export function ClosetForm({ closet }: { closet: Closet | undefined }): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const syncNow = useSyncNow();
  const selectCloset = useSelectCloset();
  const closets = useClosets();
  const { membership } = useUser();
  const createCloset = useApiMutation('createCloset', { syncs: true });
  const [newClosetId] = useState(useDevice().generateUuid);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(closetFormSchema),
    defaultValues: { name: closet?.name ?? '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const isWritable = closet === undefined || isClosetWritable(closet.id, closets, membership);

  function leaveForm(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  async function createAndSelectCloset(name: string): Promise<void> {
    try {
      await createCloset.mutateAsync({ body: { id: newClosetId, name } });
    } catch (error) {
      // A conflict means that an earlier attempt created the closet and its response was lost.
      if (!hasErrorCode(error, 'conflict')) throw error;
      await syncNow();
    }
    selectCloset(newClosetId);
  }

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await (closet ? writes.updateCloset(closet.id, { name }) : createAndSelectCloset(name));
      leaveForm();
    } catch (error) {
      setError('name', { message: describeError(error) });
    }
  });

  return (
    <Screen
      title={closet ? 'Edit closet' : 'New closet'}
      footer={
        <Button
          label={closet ? 'Save' : 'Create closet'}
          disabled={!isWritable}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {closet ? <ReadOnlyNotice closetId={closet.id} /> : null}
      <FormTextField
        control={control}
        name="name"
        label="Closet name"
        placeholder="Watches"
        hint={closet ? undefined : 'A new closet is private.'}
        autoFocus={closet === undefined}
        editable={isWritable}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      {closet ? <DeleteClosetCard closet={closet} onDeleted={leaveForm} /> : null}
      {guard.element}
    </Screen>
  );
}
