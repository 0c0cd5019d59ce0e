import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../sync';
import { CONTROL_HEIGHT, createStyles, MOTION_DURATION_MS, RADII, SPACING } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  info: { icon: Info, color: 'accentText' },
  success: { icon: CircleCheck, color: 'accentText' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

/** Over the screen's title, where a toast covers no field and the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.tone === 'error' || toast.action !== undefined;
    const timer = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { id, message, tone = 'info', action } = toast;
  return (
    <View style={[styles.host, { top: insets.top }]}>
      <Animated.View
        key={id}
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.toast, action ? null : styles.passive]}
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
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    marginTop: SPACING.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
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
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: SPACING.md },
}));
