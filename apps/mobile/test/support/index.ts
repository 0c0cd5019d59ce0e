export * from './actions';
export * from './fake-native/phone-state';
export * from './form-actions';
export * from './real-server';
export * from './render-app';
export * from './server-account';
export * from './test-device';
