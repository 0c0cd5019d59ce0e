import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { migrateDatabase } from './infrastructure/database';
import { closeDependencies, type Dependencies } from './infrastructure/dependencies';
import { startJobWorker } from './infrastructure/job-worker';
import { jobHandlers, serverModules } from './module-registry';

/** Longer than a proxy's usual 60 s, so that no peer reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export interface RunningServer {
  /** Null when the process only runs jobs. */
  port: number | null;
  /** Finishes the requests and jobs in progress, then closes the dependencies. */
  stop(): Promise<void>;
}

export async function initializeModules(dependencies: Dependencies): Promise<void> {
  for (const serverModule of serverModules) await serverModule.initialize?.(dependencies);
}

export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.database, dependencies.logger);
  await initializeModules(dependencies);
}

async function startHttpServer(dependencies: Dependencies): Promise<Server> {
  const { HOST, PORT } = dependencies.config;
  const listener = getRequestListener(createApp(dependencies).fetch);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  httpServer.listen(PORT, HOST);
  await once(httpServer, 'listening');
  return httpServer;
}

/** Starts the API, the job worker or both, on a prepared database. */
export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const role = dependencies.config.PROCESS_ROLE;
  const httpServer = role === 'jobs' ? null : await startHttpServer(dependencies);
  const jobWorker = role === 'api' ? null : await startJobWorker(dependencies, jobHandlers);
  const port = httpServer && (httpServer.address() as AddressInfo).port;
  dependencies.logger.info({ role, port }, 'Server started');

  return {
    port,
    async stop() {
      // `close` waits for every connection, and closes only those that are idle when it is called.
      const idleSweep = setInterval(
        () => httpServer?.closeIdleConnections(),
        IDLE_SWEEP_INTERVAL_MS,
      );
      await Promise.all([
        httpServer && promisify(httpServer.close.bind(httpServer))(),
        jobWorker?.stop(),
      ]);
      clearInterval(idleSweep);
      await closeDependencies(dependencies);
    },
  };
}

/** The listeners stay, because under npm one Ctrl+C arrives twice. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
