import type { EndpointName } from '@worthrobe/contract';

export const ACCOUNT_VIEW_KEY = ['account'] as const;
export const SOURCES_KEY = ['sources'] as const;
export const API_KEY = ['api'] as const;

export function getSourcesQueryKey(pieceId: string): readonly unknown[] {
  return [...SOURCES_KEY, pieceId];
}

/** Without `request`, the key matches every query of the endpoint. */
export function getApiQueryKey(name: EndpointName, request?: object): readonly unknown[] {
  return request === undefined ? [...API_KEY, name] : [...API_KEY, name, request];
}
