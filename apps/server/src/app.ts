import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { ApiError } from './http/api-error';
import { createErrorResponse, toApiError } from './http/error-response';
import { mountRoutes, type AppEnvironment } from './http/mount-routes';
import { createOpenApiDocument } from './http/openapi';
import type { Dependencies } from './infrastructure/dependencies';
import { routes } from './module-registry';
import { authenticateAccessToken } from './modules/auth/sessions';

export function createApp(dependencies: Dependencies): Hono<AppEnvironment> {
  const { config, database, logger } = dependencies;
  const app = new Hono<AppEnvironment>();

  app.use(async (context, next) => {
    const requestId = randomUUID();
    const startTimeMs = performance.now();
    await next();
    // `context.header` would copy the response into a stream.
    context.res.headers.set('X-Request-Id', requestId);
    // The route pattern stands in for the URL, which can hold ids and search text.
    const entry = {
      requestId,
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    };
    if (entry.status >= 500) logger.error({ ...entry, error: context.error }, 'Request failed');
    else logger.info(entry, 'Request handled');
  });
  app.use(secureHeaders());
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS, exposeHeaders: ['Retry-After'], maxAge: 600 }));
  }

  app.get('/health', (context) => context.json({ status: 'ok' }));
  app.get('/ready', async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' });
  });
  let openApiDocument: object | undefined;
  app.get('/openapi.json', () => Response.json((openApiDocument ??= createOpenApiDocument())));
  mountRoutes(app, routes, dependencies, authenticateAccessToken);

  app.notFound(() => createErrorResponse(new ApiError('not_found', 'No route matches the path')));
  app.onError((error) => createErrorResponse(toApiError(error)));
  return app;
}
