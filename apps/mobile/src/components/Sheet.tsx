import type { ReactElement, ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADII,
  SPACING,
} from '../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Text } from './Text';
import { SheetToastHost } from './ToastHost';
import { useDragToClose } from './use-drag-to-close';
import type { SheetController } from './use-sheet';

interface SheetProps {
  sheet: SheetController;
  title: string;
  children?: ReactNode;
  footer?: ReactNode;
}

export function Sheet({ sheet, title, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const { dragHandlers, dragOffset } = useDragToClose(sheet.close);
  // On iOS, onModalHide fires while the modal is still presented; onDismiss exists only there.
  const dismissalProps =
    Platform.OS === 'ios'
      ? { onDismiss: sheet.handleDismissed }
      : { onModalHide: sheet.handleDismissed };

  return (
    <Modal
      isVisible={sheet.isOpen}
      onModalWillShow={() => dragOffset.setValue(0)}
      onBackButtonPress={sheet.close}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={MOTION_DURATION_MS}
      animationOutTiming={MOTION_DURATION_MS}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      backdropOpacity={0.6}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropTransitionOutTiming={MOTION_DURATION_MS}
      customBackdrop={
        <Pressable role="button" aria-label="Close" onPress={sheet.close} style={styles.backdrop} />
      }
      statusBarTranslucent
      style={styles.modal}
      {...dismissalProps}
    >
      <KeyboardAvoider
        aria-modal
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={sheet.close}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + SPACING.md, transform: [{ translateY: dragOffset }] },
          ]}
        >
          <View style={styles.header} {...dragHandlers}>
            <View style={styles.handle} />
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        {sheet.isOpen ? <SheetToastHost /> : null}
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
}));
