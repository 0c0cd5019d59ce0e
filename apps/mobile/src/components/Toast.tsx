import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useToast } from '../sync';
import { CONTROL_HEIGHT, createStyles, MOTION_DURATION_MS, RADII, SPACING } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  info: { icon: Info, color: 'accentText' },
  success: { icon: CircleCheck, color: 'accentText' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

/** The current toast, if there is one. */
export function Toast({ style }: { style?: ViewStyle }): ReactElement | null {
  const styles = useStyles();
  const { toast, dismissToast } = useToast();
  if (!toast) return null;

  const { id, message, tone = 'info', action } = toast;
  return (
    <Animated.View
      key={id}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, action ? null : styles.passive, style]}
    >
      <Icon {...TONE_ICONS[tone]} />
      <Text role="alert" variant="footnoteStrong" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <Button
          label={action.label}
          variant="plain"
          size="small"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: SPACING.md },
}));
