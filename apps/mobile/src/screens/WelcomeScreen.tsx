import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame, Stack, Text } from '../components';
import { EmailForm } from '../features/auth/EmailForm';
import { LegalNotice } from '../features/auth/LegalNotice';
import { WelcomeCollage } from '../features/auth/WelcomeCollage';
import { SPACING } from '../theme';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <View style={[styles.collage, { minHeight: insets.top + SPACING.xl }]}>
          <WelcomeCollage />
        </View>
        <Stack gap="xl" style={styles.form}>
          <Stack gap="sm">
            <Text role="heading" variant="display" style={styles.wordmark}>
              Worth
              <Text variant="display" color="accentText" style={styles.wordmark}>
                robe
              </Text>
            </Text>
            <Text color="textSecondary" style={styles.tagline}>
              What you paid, what the market says, and the evidence behind every number.
            </Text>
          </Stack>
          <Stack gap="lg">
            <EmailForm onCodeSent={(email) => navigation.navigate('SignInCode', { email })} />
            <LegalNotice />
          </Stack>
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  collage: { flexGrow: 1, marginBottom: -SPACING.lg },
  form: { paddingHorizontal: SPACING.gutter },
  wordmark: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  tagline: { fontSize: 17, lineHeight: 24 },
});
