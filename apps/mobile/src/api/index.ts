export * from './api-error';
export type * from './api-types';
export * from './error-messages';
