import Clipboard from '@react-native-clipboard/clipboard';
import { uuid } from 'expo-modules-core';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../device';
import { documentPicker } from './document-picker';
import { fileSystem } from './file-system';
import { imagePicker } from './image-picker';
import { NativeDatePicker } from './NativeDatePicker';
import { imageCache, NativeImageView } from './NativeImageView';
import { secureStorage } from './secure-storage';
import { shareSheet } from './share-sheet';
import { viewCapture } from './view-capture';

export function createNativeDevice(
  services: Pick<Device, 'crashReporter' | 'membershipService'>,
): Device {
  return {
    ...services,
    secureStorage,
    imagePicker,
    fileSystem,
    documentPicker,
    shareSheet,
    viewCapture,
    imageCache,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: (text) => Clipboard.setString(text),
    },
    DatePicker: NativeDatePicker,
    ImageView: NativeImageView,
    generateUuid: () => uuid.v4(),
    // eslint-disable-next-line no-restricted-globals -- Hermes implements this call on both platforms
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
