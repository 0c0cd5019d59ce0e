import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../sync';
import { SPACING } from '../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Toast } from './Toast';
import { useReportOpenSheet, useToastPlacement } from './toast-placement';
import { useAnnouncement } from './use-announcement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/**
 * Announces and times each toast, and shows it above the footer, the tab bar and the keyboard,
 * where its action is within reach.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { bottomBarHeight = insets.bottom, isSheetOpen } = useToastPlacement();
  const { toast, dismissToast } = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.tone === 'error' || toast.action !== undefined;
    const timer = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <KeyboardAvoider style={[styles.host, styles.bottomAligned]}>
      {isSheetOpen ? null : <Toast style={{ marginBottom: bottomBarHeight + SPACING.xl }} />}
    </KeyboardAvoider>
  );
}

/**
 * A sheet is a native modal that covers ToastHost, so it shows toasts itself, at the top. A toast
 * from before it opened is about something else, and stays hidden.
 */
export function SheetToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { toast } = useToast();
  const [earlierToast] = useState(toast);
  useReportOpenSheet();
  if (toast === null || toast === earlierToast) return null;
  return (
    <View style={styles.host}>
      <Toast style={{ marginTop: insets.top + SPACING.sm }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    right: SPACING.gutter,
    bottom: 0,
    left: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bottomAligned: { justifyContent: 'flex-end' },
});
