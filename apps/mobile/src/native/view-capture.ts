import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../device';

export const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    // The library takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    // iOS returns a bare path.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
