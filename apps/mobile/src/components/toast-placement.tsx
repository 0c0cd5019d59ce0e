import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface PlacementState {
  /** The focused screen's footer or tab bar. */
  bottomBar: { height: number } | null;
  openSheetCount: number;
}

const createPlacementStore = (): StoreApi<PlacementState> =>
  createStore<PlacementState>(() => ({ bottomBar: null, openSheetCount: 0 }));

const PlacementContext = createContext(createPlacementStore());

export function ToastPlacementProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createPlacementStore);
  return <PlacementContext value={store}>{children}</PlacementContext>;
}

export function useToastPlacement(): { bottomBarHeight?: number; isSheetOpen: boolean } {
  const { bottomBar, openSheetCount } = useStore(use(PlacementContext));
  return { bottomBarHeight: bottomBar?.height, isSheetOpen: openSheetCount > 0 };
}

/** Returns the `onLayout` handler of a bar that toasts stay above while its screen is focused. */
export function useReportBottomBar(): (event: LayoutChangeEvent) => void {
  const store = use(PlacementContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || height === 0) return;
    const bottomBar = { height };
    store.setState({ bottomBar });
    return () => {
      // The next screen may have reported its bar before this one loses the focus.
      if (store.getState().bottomBar === bottomBar) store.setState({ bottomBar: null });
    };
  }, [isFocused, height, store]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** Counts a sheet as open for as long as the calling component is mounted. */
export function useReportOpenSheet(): void {
  const store = use(PlacementContext);
  useEffect(() => {
    store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () => store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [store]);
}
