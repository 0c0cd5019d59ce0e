import { emitNativeEvent, eventEmitterMethods } from './emit-event';
import { phoneState } from './phone-state';

function getNetInfoState() {
  const { isOnline } = phoneState;
  return {
    type: isOnline ? 'wifi' : 'none',
    isConnected: isOnline,
    isInternetReachable: isOnline,
    details: isOnline ? { isConnectionExpensive: false } : null,
  };
}

export function changeConnectivity(isOnline: boolean): void {
  phoneState.isOnline = isOnline;
  emitNativeEvent('netInfo.networkStatusDidChange', getNetInfoState());
}

export const netInfoModule = {
  ...eventEmitterMethods,
  configure: () => {},
  getCurrentState: async () => getNetInfoState(),
};
