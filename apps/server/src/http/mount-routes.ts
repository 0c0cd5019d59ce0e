import type { HttpBindings } from '@hono/node-server';
import type { Endpoint, User } from '@worthrobe/contract';
import type { Context, Hono } from 'hono';
import type { Dependencies } from '../infrastructure/dependencies';
import { ApiError } from './api-error';
import { getClientAddress } from './client-address';
import { createRequestThrottle, enforceRateLimit } from './rate-limit';
import { parseRequestPart, readJsonBody } from './request-parsing';
import type { Route } from './route';

export interface AppEnvironment {
  Bindings: Partial<HttpBindings>;
}

/** Returns the user of a valid access token, or null. */
export type Authenticate = (
  dependencies: Dependencies,
  accessToken: string,
) => Promise<User | null>;

const DEFAULT_MAX_BODY_SIZE_BYTES = 64 * 1024;

/** Applies access control, rate limits, request validation and response filtering to each route. */
export function mountRoutes(
  app: Hono<AppEnvironment>,
  routes: readonly Route[],
  dependencies: Dependencies,
  authenticate: Authenticate,
): void {
  const { config, rateLimiter } = dependencies;
  const throttleRequest = createRequestThrottle(config.REQUESTS_PER_MINUTE_PER_CLIENT);

  async function authorizeCaller(context: Context, endpoint: Endpoint): Promise<User | null> {
    if (endpoint.access === 'public') return null;

    const accessToken = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const user = accessToken === undefined ? null : await authenticate(dependencies, accessToken);
    if (user === null) throw new ApiError('unauthenticated', 'A valid access token is required');
    if (endpoint.access === 'moderator' && user.role !== 'moderator') {
      throw new ApiError('forbidden', `role is ${user.role}; moderator is required`);
    }
    return user;
  }

  async function handleRequest(context: Context<AppEnvironment>, route: Route): Promise<Response> {
    const { endpoint, rateLimit, maxBodySizeBytes = DEFAULT_MAX_BODY_SIZE_BYTES } = route;
    const request = context.req.raw;
    const clientAddress = getClientAddress(
      {
        socketAddress: context.env.incoming?.socket.remoteAddress,
        forwardedFor: context.req.header('X-Forwarded-For'),
      },
      config.TRUSTED_PROXY_COUNT,
    );

    const user = await authorizeCaller(context, endpoint);
    await throttleRequest(user?.id ?? clientAddress);
    if (rateLimit) await enforceRateLimit(rateLimiter, rateLimit, user?.id ?? clientAddress);

    const result = await route.handle({
      dependencies,
      user,
      request,
      clientAddress,
      params: endpoint.params && parseRequestPart(endpoint.params, context.req.param()),
      query: endpoint.query && parseRequestPart(endpoint.query, context.req.query()),
      body:
        endpoint.body &&
        parseRequestPart(endpoint.body, await readJsonBody(request, maxBodySizeBytes)),
    });

    if ('mediaType' in endpoint.response) return result as Response;
    // Parsing drops every field that the contract does not declare.
    return Response.json(endpoint.response.parse(result), {
      headers: { 'Cache-Control': 'no-store' },
    });
  }

  for (const route of routes) {
    const path = route.endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    app.on(route.endpoint.method, path, (context) => handleRequest(context, route));
  }
}
