import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../sync';
import { CONTROL_HEIGHT, createStyles, MOTION_DURATION_MS, RADII, SPACING } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToastOffset } from './toast-offset';
import { useAnnouncement } from './use-announcement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  info: { icon: Info, color: 'accentText' },
  success: { icon: CircleCheck, color: 'accentText' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

function CurrentToast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useToastOffset() ?? insets.bottom;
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
    <Animated.View
      key={id}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, action ? null : styles.passive, { marginBottom: offset + SPACING.xl }]}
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

/** Above the footer, the tab bar and the keyboard, where a toast's action is within reach. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.host}
    >
      <CurrentToast />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    top: 0,
    right: SPACING.gutter,
    bottom: 0,
    left: SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'flex-end',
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
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: SPACING.md },
}));
