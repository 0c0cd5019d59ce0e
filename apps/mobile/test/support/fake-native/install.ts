import { asyncStorageModule } from './async-storage';
import { eventEmitterMethods } from './emit-event';
import { netInfoModule } from './net-info';
import { fileReaderModule, networkingModule } from './networking';
import { phoneState } from './phone-state';

const nativeModules: Record<string, object> = {
  Networking: networkingModule,
  FileReaderModule: fileReaderModule,
  RNAsyncStorage: asyncStorageModule,
  RNCNetInfo: netInfoModule,
  AppState: {
    ...eventEmitterMethods,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: () => {},
  },
  PlatformConstants: {
    // Animated then jumps to each final value, so a test does not wait for a sheet to slide.
    getConstants: () => ({
      isDisableAnimations: true,
      reactNativeVersion: { major: 1000, minor: 0, patch: 0 },
    }),
  },
  DeviceEventManager: {
    invokeDefaultBackPressHandler: () => (phoneState.exitAppCount += 1),
  },
};

/** Makes a native module available to a library that is imported afterwards. */
export function registerNativeModule(name: string, nativeModule: object): void {
  nativeModules[name] = nativeModule;
}

Object.assign(globalThis, { __turboModuleProxy: (name: string) => nativeModules[name] });
