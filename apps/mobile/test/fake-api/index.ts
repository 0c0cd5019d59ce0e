export * from './fake-api';
export type * from './fake-handlers';
export * from './fake-state';
export * from './fixtures';
export { FAKE_SIGN_IN_CODE } from './handlers/auth';
