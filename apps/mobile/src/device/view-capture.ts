import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Returns the URI of a temporary PNG. On Android, `view` needs `collapsable={false}`. */
  capturePng(view: View, pixelSize: PixelSize): Promise<string>;
}
