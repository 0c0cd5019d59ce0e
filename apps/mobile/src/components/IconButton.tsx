import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outline: 'text', accent: 'onAccent', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: IconComponent;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[ICON_COLORS[variant]]} />
      ) : (
        <Icon icon={icon} size={19} color={ICON_COLORS[variant]} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
  plain: {},
}));
