import { createElement, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike the preset's Modal, this calls `onDismiss` after it closes on iOS, as the real one does. */
export function FakeModal(props: ModalProps): ReactElement | null {
  const isVisible = props.visible !== false;
  const wasVisibleRef = useRef(false);
  const notifyDismissal = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && Platform.OS === 'ios') {
      notifyDismissal();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return isVisible ? createElement('Modal', props) : null;
}
