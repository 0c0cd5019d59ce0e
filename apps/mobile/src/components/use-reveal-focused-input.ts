import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room for the field's error or hint. */
const MARGIN_BELOW_INPUT = 48;

/** Scrolls the focused input above the keyboard, which iOS does not do for a multiline one. */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  const navigation = useNavigation();
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!navigation.isFocused()) return;
      const scrollView = scrollRef.current;
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow(
            (_x, inputTop, _width, inputHeight) => {
              const overlap =
                inputTop + inputHeight + MARGIN_BELOW_INPUT - viewportTop - viewportHeight;
              if (overlap > 0) scrollView.scrollTo({ y: offsetRef.current + overlap });
            },
          );
        });
    });
    return () => subscription.remove();
  }, [navigation, scrollRef]);

  return {
    onScroll: (event) => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
