import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useReportBottomBar } from './toast-placement';
import { useRevealFocusedInput } from './use-reveal-focused-input';

/** Clears the add button, which rises above the tab bar. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.gutter, paddingBottom: 36 };

export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoider style={styles.frame}>
      <View style={styles.column}>{children}</View>
    </KeyboardAvoider>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportBottomBar = useReportBottomBar();
  return (
    <View
      onLayout={reportBottomBar}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the child is a list, which takes LIST_CONTENT_STYLE for its content. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollProps = useRevealFocusedInput(scrollRef ?? ownScrollRef);
  const paddingBottom = footer || headerProps.isTab ? 0 : insets.bottom;
  const refreshControl = onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
    />
  ) : undefined;

  return (
    <ScreenFrame>
      <View style={[styles.body, { paddingTop: insets.top, paddingBottom }]}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef ?? ownScrollRef}
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
