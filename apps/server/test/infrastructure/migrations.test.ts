import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { describe, expect, it } from 'vitest';
import {
  connectDatabase,
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../src/infrastructure/database';
import { createLogger } from '../../src/infrastructure/logger';
import { createTemporaryEnvironment } from '../support/temporary-environment';

const logger = createLogger('silent');

describe('migrations', () => {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

  it('have increasing timestamps, because Drizzle skips an earlier one', () => {
    const timestamps = migrations.map((migration) => migration.folderMillis);

    expect(timestamps).toEqual([...new Set(timestamps)].sort((left, right) => left - right));
  });

  it('apply once when processes start together', async ({ onTestFinished }) => {
    const environment = await createTemporaryEnvironment();
    const newDatabase = connectDatabase(environment.variables.DATABASE_URL!, 8, logger);
    onTestFinished(() => newDatabase.$client.end().then(() => environment.remove()));

    await Promise.all([1, 2, 3].map(() => migrateDatabase(newDatabase, logger)));

    expect(await newDatabase.$count(sql`drizzle.__drizzle_migrations`)).toBe(migrations.length);
  });
});
