import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { startLoopbackServer, type LoopbackServer } from './loopback-server';

/** Port 0 takes any free port. */
export function serveOnLoopback(app: Hono, port = 0): Promise<LoopbackServer> {
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  return startLoopbackServer((request, response) => void listener(request, response), port);
}
