import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { connectDatabase, type Database } from './database';
import type { HttpClient } from './http-client';
import type { Logger } from './logger';
import { createSmtpMailer, type Mailer } from './mailer';
import { createRateLimiter, type RateLimiter } from './rate-limiter';
import type { ReceiptVerifier } from './receipt-verifier';
import { createStorage, type Storage } from './storage';
import { createWorkerPools, type WorkerPools } from './worker-pool';

/** What an entry point constructs and injects into every route, job and command. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  httpClient: HttpClient;
  /** Null when the operator sells no membership. */
  receiptVerifier: ReceiptVerifier | null;
  clock: Clock;
  database: Database;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  storage: Storage;
  workerPools: WorkerPools;
}

/** Adds the dependencies that follow from the config. */
export async function createDependencies(
  provided: Pick<Dependencies, 'config' | 'logger' | 'httpClient' | 'receiptVerifier'>,
): Promise<Dependencies> {
  const { config, logger } = provided;
  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    ...provided,
    clock: systemClock,
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    rateLimiter: createRateLimiter(database, config.TOKEN_SECRET),
    storage: await createStorage(config),
    workerPools: createWorkerPools(),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await Promise.all([
    dependencies.httpClient.close(),
    dependencies.workerPools.close(),
    dependencies.database.$client.end(),
  ]);
}
