import { endpoints, type Endpoint, type EndpointName } from '@worthrobe/contract';
import type { z } from 'zod';
import type { NetworkRequest } from '../support/fake-native/phone-state';
import { FakeApiError } from './fake-state';

export interface ParsedRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** Paths with fewer parameters come first, so that a fixed segment wins over a parameter. */
const ROUTES = (Object.entries(endpoints) as [EndpointName, Endpoint][])
  .map(([name, endpoint]) => ({
    name,
    endpoint,
    pattern: new RegExp(`^${endpoint.path.replace(/\{(\w+)\}/g, '([^/]+)')}$`),
    paramNames: [...endpoint.path.matchAll(/\{(\w+)\}/g)].map((match) => String(match[1])),
  }))
  .sort((left, right) => left.paramNames.length - right.paramNames.length);

type FakeRoute = (typeof ROUTES)[number];

export function findRoute({ method, url }: NetworkRequest): FakeRoute {
  const { pathname } = new URL(url);
  const route = ROUTES.find(
    ({ endpoint, pattern }) => endpoint.method === method.toLowerCase() && pattern.test(pathname),
  );
  if (route === undefined) throw new FakeApiError('not_found');
  return route;
}

function validatePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.success === false) {
    throw new FakeApiError(
      'invalid_request',
      result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    );
  }
  return result?.data;
}

export function parseRequest(route: FakeRoute, request: NetworkRequest): ParsedRequest {
  const { endpoint, pattern, paramNames } = route;
  const { pathname, searchParams } = new URL(request.url);
  const paramValues = (pattern.exec(pathname) ?? []).slice(1).map(decodeURIComponent);
  const params = Object.fromEntries(paramNames.map((name, index) => [name, paramValues[index]]));
  return {
    params: validatePart(endpoint.params, params),
    query: validatePart(endpoint.query, Object.fromEntries(searchParams)),
    body: validatePart(endpoint.body, request.body ? JSON.parse(request.body) : undefined),
  };
}
