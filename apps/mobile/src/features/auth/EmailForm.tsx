import { zodResolver } from '@hookform/resolvers/zod';
import { authEndpoints } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api';
import { Button, FormTextField, InlineAlert, Stack } from '../../components';
import { useApiMutation, useSignOutReason } from '../../sync';

const SIGN_OUT_MESSAGES = {
  expired:
    'Your session expired. Sign in again with the same address, and any unsent changes will be sent.',
  account_deleted: 'Your account was deleted, and its data was removed from this phone.',
};

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const signOutReason = useSignOutReason();
  const requestCode = useApiMutation('requestSignInCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(authEndpoints.requestSignInCode.body),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit((body) =>
    requestCode.mutate({ body }, { onSuccess: () => onCodeSent(body.email) }),
  );

  return (
    <Stack gap="md">
      {signOutReason ? <InlineAlert message={SIGN_OUT_MESSAGES[signOutReason]} /> : null}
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
      {requestCode.error ? (
        <InlineAlert tone="danger" message={describeError(requestCode.error)} />
      ) : null}
      <Button label="Sign in" isLoading={requestCode.isPending} onPress={submitEmail} />
    </Stack>
  );
}
