import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, colorScheme],
  );
  return <Navigation theme={navigationTheme} />;
}
