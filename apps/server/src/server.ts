import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve, type ServerType } from '@hono/node-server';
import { createApp } from './app';
import { migrateDatabase } from './infrastructure/database';
import { closeDependencies, type Dependencies } from './infrastructure/dependencies';
import { startJobWorker } from './infrastructure/job-worker';
import { jobHandlers, serverModules } from './module-registry';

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

async function startHttpServer(dependencies: Dependencies): Promise<ServerType> {
  const { HOST: hostname, PORT: port } = dependencies.config;
  const httpServer = serve({ fetch: createApp(dependencies).fetch, hostname, port });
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
      await Promise.all([
        httpServer && promisify(httpServer.close.bind(httpServer))(),
        jobWorker?.stop(),
      ]);
      await closeDependencies(dependencies);
    },
  };
}

export function waitForShutdownSignal(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
