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
  DeviceEventManager: {
    invokeDefaultBackPressHandler: () => (phoneState.exitAppCount += 1),
  },
};

/** Makes a native module available to a library that is imported afterwards. */
export function registerNativeModule(name: string, nativeModule: object): void {
  nativeModules[name] = nativeModule;
}

Object.assign(globalThis, { __turboModuleProxy: (name: string) => nativeModules[name] });
