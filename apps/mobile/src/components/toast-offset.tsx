import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface BottomBar {
  height: number;
}

const BottomBarContext = createContext<BottomBar | null>(null);
const SetBottomBarContext = createContext<Dispatch<SetStateAction<BottomBar | null>>>(() => {});

export function ToastOffsetProvider({ children }: { children: ReactNode }): ReactElement {
  const [bottomBar, setBottomBar] = useState<BottomBar | null>(null);
  return (
    <SetBottomBarContext value={setBottomBar}>
      <BottomBarContext value={bottomBar}>{children}</BottomBarContext>
    </SetBottomBarContext>
  );
}

/** The height of the focused screen's footer or tab bar, if it has one. */
export function useToastOffset(): number | undefined {
  return use(BottomBarContext)?.height;
}

/** Returns the `onLayout` handler of a bar that toasts stay above while its screen is focused. */
export function useReportToastOffset(): (event: LayoutChangeEvent) => void {
  const setBottomBar = use(SetBottomBarContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || height === 0) return;
    const bottomBar = { height };
    setBottomBar(bottomBar);
    // The next screen may have reported its bar before this one loses the focus.
    return () => setBottomBar((current) => (current === bottomBar ? null : current));
  }, [isFocused, height, setBottomBar]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
