import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame, Stack, Text } from '../components';
import { EmailForm } from '../features/auth/EmailForm';
import { LegalNotice } from '../features/auth/LegalNotice';
import { WelcomeCollage } from '../features/auth/WelcomeCollage';
import { RADII, SPACING, useBreakpoints } from '../theme';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isNarrow, isWide } = useBreakpoints();
  // On a wide display the content does not reach the edges, so the collage becomes a card.
  const collageStyle = isWide
    ? [styles.collageCard, { marginTop: insets.top + SPACING.gutter }]
    : { minHeight: insets.top + SPACING.xl };
  return (
    <ScreenFrame>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <View style={[styles.collage, collageStyle]}>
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
            <Text color="textSecondary" style={isNarrow ? null : styles.tagline}>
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
  collageCard: {
    marginHorizontal: SPACING.gutter,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  form: { paddingHorizontal: SPACING.gutter },
  wordmark: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  tagline: { fontSize: 17, lineHeight: 24 },
});
