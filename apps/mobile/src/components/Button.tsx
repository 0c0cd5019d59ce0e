import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useBreakpoints,
  useTheme,
  type ColorName,
} from '../theme';
import { EqualColumns } from './EqualColumns';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { text: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { text: 'text', background: 'surfaceVariant', border: 'surfaceVariant' },
  outline: { text: 'text', background: 'surface', border: 'border' },
  danger: { text: 'danger', background: 'dangerSoft', border: 'dangerBorder' },
  plain: { text: 'accentText', background: 'transparent', border: 'transparent' },
} satisfies Record<string, Record<string, ColorName>>;

/** Not dimmed: a disabled label often says why, as in "Needs a connection". */
const DISABLED_COLORS = { text: 'textSecondary', background: 'surface', border: 'border' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, border } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator size="small" color={colors[text]} /> : null}
      {icon && !isLoading ? (
        <Icon icon={icon} size={size === 'small' ? 16 : 18} color={text} />
      ) : null}
      <Text
        variant={size === 'small' ? 'footnoteStrong' : 'button'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Equal widths, except on a narrow phone, where each button keeps its label on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <EqualColumns stackedGap="sm" isFitted={isNarrow}>
      {children}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    opacity: 1,
  },
  regular: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  small: { paddingHorizontal: SPACING.lg, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
});
