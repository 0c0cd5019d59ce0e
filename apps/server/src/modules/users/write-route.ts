import { createHash } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER, type Endpoint } from '@worthrobe/contract';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import {
  defineRoute,
  type Route,
  type RouteContext,
  type RouteOptions,
  type RouteResult,
  type UntypedRouteContext,
} from '../../http/route';
import { idempotencyKeys } from './tables';
import { runUserWrite, type UserWrite } from './user-write';

const IDEMPOTENCY_KEY_PATTERN = /^[\w.:-]{1,128}$/;

function computeRequestHash(endpoint: Endpoint, context: UntypedRouteContext): string {
  const parts = [endpoint.method, endpoint.path, context.params, context.query, context.body];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** The lock on the user's row makes a concurrent retry wait for the first attempt's result. */
async function runOnce<Result>(
  { transaction, user, now }: UserWrite,
  { key, requestHash }: { key: string; requestHash: string },
  action: () => Promise<Result>,
): Promise<Result> {
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    const message = `${IDEMPOTENCY_KEY_HEADER} must match ${IDEMPOTENCY_KEY_PATTERN}`;
    throw new ApiError('invalid_request', message);
  }
  const [recorded] = await transaction
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, user.id), eq(idempotencyKeys.key, key)));
  if (recorded) {
    if (recorded.requestHash === requestHash) return recorded.response as Result;
    throw new ApiError('conflict', `${IDEMPOTENCY_KEY_HEADER} ${key} belongs to another request`);
  }

  const response = await action();
  await transaction
    .insert(idempotencyKeys)
    .values({ userId: user.id, key, requestHash, response, createdAt: now });
  return response;
}

/**
 * A route that changes the caller's synced data. The handler runs in a `UserWrite`, which also
 * records the request's idempotency key and response. It must query through `write.transaction`.
 */
export function defineWriteRoute<E extends Endpoint & { access: 'user' }>(
  endpoint: E,
  handler: (context: RouteContext<E> & { write: UserWrite }) => Promise<RouteResult<E>>,
  options?: RouteOptions,
): Route {
  return defineRoute(
    endpoint,
    (context) => {
      const { dependencies, request, user }: UntypedRouteContext = context;
      return runUserWrite(dependencies, String(user?.id), (write) => {
        const runHandler = (): Promise<RouteResult<E>> => handler({ ...context, write });
        const key = request.headers.get(IDEMPOTENCY_KEY_HEADER);
        if (key === null) return runHandler();
        const requestHash = computeRequestHash(endpoint, context);
        return runOnce(write, { key, requestHash }, runHandler);
      });
    },
    options,
  );
}
