import type { Endpoint, User, ValidatedRequest } from '@worthrobe/contract';
import type { z } from 'zod';
import type { Dependencies } from '../infrastructure/dependencies';
import type { RateLimit } from '../infrastructure/rate-limiter';

export type RouteContext<E extends Endpoint> = ValidatedRequest<E> & {
  dependencies: Dependencies;
  user: E['access'] extends 'public' ? null : User;
  /** For headers, the abort signal and a multipart body. */
  request: Request;
  clientAddress: string;
};

/** The value of a JSON response, or the whole response for a file. */
export type RouteResult<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.input<E['response']>
  : Response;

export interface RouteOptions {
  /** Counted per user, or per client address on a public route. */
  rateLimit?: RateLimit;
  /** For a JSON body; the default is 64 KB. */
  maxBodySizeBytes?: number;
}

/** A context whose parts `mountRoutes` has validated against the route's endpoint. */
export interface UntypedRouteContext {
  dependencies: Dependencies;
  user: User | null;
  request: Request;
  clientAddress: string;
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle(context: UntypedRouteContext): Promise<unknown>;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: RouteContext<E>) => RouteResult<E> | Promise<RouteResult<E>>,
  options: RouteOptions = {},
): Route {
  return { ...options, endpoint, handle: async (context) => handler(context as RouteContext<E>) };
}
