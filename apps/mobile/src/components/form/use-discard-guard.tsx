import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';
import { useSheet } from '../use-sheet';

export interface DiscardGuard {
  /** Render it anywhere in the screen. */
  element: ReactElement;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the back button, a swipe or a navigation removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isLeavingAllowedRef = useRef(false);
  const blockedActionRef = useRef<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedActionRef.current = data.action;
    sheet.open();
  });

  function discardInput(): void {
    onDiscard?.();
    if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    element: (
      <ConfirmSheet
        sheet={sheet}
        title="Discard your changes?"
        message="What you entered here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardInput}
      />
    ),
  };
}
