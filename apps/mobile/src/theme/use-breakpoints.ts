import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from './metrics';

const BREAKPOINTS = { regularWidth: 360, wideWidth: 600, regularHeight: 700, largeFontScale: 1.3 };

export interface Breakpoints {
  isNarrow: boolean;
  isWide: boolean;
  isShort: boolean;
  /** Rows of text should become columns. */
  isLargeText: boolean;
  /** The width between a screen's gutters. */
  contentWidth: number;
}

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < BREAKPOINTS.regularWidth,
    isWide: width >= BREAKPOINTS.wideWidth,
    isShort: height < BREAKPOINTS.regularHeight,
    isLargeText: fontScale >= BREAKPOINTS.largeFontScale,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter,
  };
}
