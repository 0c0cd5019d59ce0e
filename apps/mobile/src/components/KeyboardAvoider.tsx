import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps its content above the keyboard, on edge-to-edge Android too. The content pads itself for
 * the home indicator, so the keyboard may cover that padding.
 */
export function KeyboardAvoider(viewProps: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      {...viewProps}
    />
  );
}
