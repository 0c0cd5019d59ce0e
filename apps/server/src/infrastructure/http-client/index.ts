export * from './address-policy';
export * from './http-client';
export * from './http-client-error';
export * from './retry-after';
