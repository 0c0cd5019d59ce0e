import { zodResolver } from '@hookform/resolvers/zod';
import { authEndpoints } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api';
import { Button, FormTextField, InlineAlert, Stack } from '../../components';
import { useApiMutation, useSignOutReason } from '../../sync';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const signOutReason = useSignOutReason();
  const requestCode = useApiMutation('requestSignInCode');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(authEndpoints.requestSignInCode.body),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit((body) =>
    requestCode.mutate(
      { body },
      {
        onSuccess: () => onCodeSent(body.email),
        onError: (error) => setError('email', { message: describeError(error) }),
      },
    ),
  );

  return (
    <Stack gap="md">
      {signOutReason === 'expired' ? (
        <InlineAlert message="Your session expired. Sign in again with the same address, and any unsent changes will be sent." />
      ) : null}
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitEmail()}
      />
      <Button label="Sign in" isLoading={requestCode.isPending} onPress={submitEmail} />
    </Stack>
  );
}
