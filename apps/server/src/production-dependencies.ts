import { parseConfig } from './infrastructure/config';
import { createDependencies, type Dependencies } from './infrastructure/dependencies';
import { createHttpClient, publicWebPolicy } from './infrastructure/http-client';
import { createLogger } from './infrastructure/logger';

export function createProductionDependencies(): Promise<Dependencies> {
  const config = parseConfig(process.env);
  return createDependencies({
    config,
    logger: createLogger(config.LOG_LEVEL),
    httpClient: createHttpClient(publicWebPolicy),
    receiptVerifier: null,
  });
}
