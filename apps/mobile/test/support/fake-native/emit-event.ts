import type * as ReactNative from 'react-native';

/** Loads React Native on first use, because the fake modules are installed before it loads. */
export function emitNativeEvent(eventName: string, payload?: unknown): void {
  const { DeviceEventEmitter } = jest.requireActual<typeof ReactNative>('react-native');
  DeviceEventEmitter.emit(eventName, payload);
}

export const eventEmitterMethods = { addListener: () => {}, removeListeners: () => {} };
