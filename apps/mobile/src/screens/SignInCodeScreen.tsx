import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { authEndpoints, LIMITS } from '@worthrobe/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../api';
import { Button, IconTile, Screen, Stack, Text, TextField } from '../components';
import { useApiMutation, useShowToast, useSignIn } from '../sync';
import { FONTS, SPACING, useBreakpoints } from '../theme';

const codeFormSchema = authEndpoints.signIn.body.pick({ signInCode: true });

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const showToast = useShowToast();
  const signIn = useSignIn();
  const { isNarrow } = useBreakpoints();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { signInCode: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'signInCode' });

  const showError = (error: Error): void =>
    setError('signInCode', { message: describeError(error) });
  const requestCode = useApiMutation('requestSignInCode', {
    onSuccess: () => {
      reset();
      showToast({ message: 'We sent a new code.', tone: 'success' });
    },
    onError: showError,
  });
  const submitCode = handleSubmit(({ signInCode }) =>
    signIn.mutate({ email, signInCode }, { onError: showError }),
  );

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
    const isNewCompleteCode = digits.length === LIMITS.signInCodeLength && digits !== field.value;
    field.onChange(digits);
    if (isNewCompleteCode && !signIn.isPending) void submitCode();
  }

  return (
    <Screen footer={<Button label="Continue" isLoading={signIn.isPending} onPress={submitCode} />}>
      <Stack gap="sm">
        {/* A small phone needs this height for the field, above the keyboard. */}
        {isNarrow ? null : (
          <View style={styles.icon}>
            <IconTile icon={MailCheck} size={56} />
          </View>
        )}
        <Text role="heading" variant="title">
          Check your e-mail
        </Text>
        <Text color="textSecondary">
          We sent a {LIMITS.signInCodeLength}-digit code to <Text>{email}</Text>.
        </Text>
      </Stack>
      <TextField
        label="Sign-in code"
        hint="No e-mail? Look in your spam folder."
        placeholder={'•'.repeat(LIMITS.signInCodeLength)}
        value={field.value}
        onChangeText={changeCode}
        error={fieldState.error?.message}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label="Send a new code"
        variant="plain"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ body: { email } })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  code: {
    minHeight: 64,
    fontFamily: FONTS.mono,
    fontSize: 22,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
