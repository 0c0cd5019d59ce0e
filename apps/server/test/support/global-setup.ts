import type { TestProject } from 'vitest/node';
import { connectDatabase, migrateDatabase } from '../../src/infrastructure/database';
import { createLogger } from '../../src/infrastructure/logger';
import { loadSeedCatalog } from '../../src/modules/market-index/catalog-seeding';
import { createTemporaryEnvironment } from './temporary-environment';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTemporaryEnvironment();
  const logger = createLogger('warn');
  const database = connectDatabase(String(template.variables.DATABASE_URL), 4, logger);
  await migrateDatabase(database, logger);
  await loadSeedCatalog(database);
  await database.$client.end();

  project.provide('templateDatabaseName', template.databaseName);
  return () => template.remove();
}
