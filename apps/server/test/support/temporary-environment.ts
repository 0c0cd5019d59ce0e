import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, getLocalDatabaseUrl } from '../../dev/local-database';
import type { Environment } from '../../src/infrastructure/config';

export interface TemporaryEnvironment {
  databaseName: string;
  /** Every required variable but SMTP_URL. */
  variables: Environment;
  remove(): Promise<void>;
}

/** A new database and a new storage directory. */
export async function createTemporaryEnvironment(
  templateName?: string,
): Promise<TemporaryEnvironment> {
  const databaseName = `worthrobe_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'worthrobe-storage-'));

  const databaseUrl = new URL(getLocalDatabaseUrl(databaseName));
  // A temporary database need not wait for the disk.
  databaseUrl.searchParams.set('options', '-csynchronous_commit=off');
  return {
    databaseName,
    variables: {
      DATABASE_URL: databaseUrl.href,
      DATABASE_POOL_SIZE: '8',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      MAIL_FROM: 'Worthrobe <sign-in@worthrobe.example>',
      STORAGE_DIRECTORY: storageDirectory,
      PORT: '0',
      REQUESTS_PER_MINUTE_PER_CLIENT: '1000000',
      SIGN_IN_REQUESTS_PER_HOUR_PER_IP: '1000000',
    },
    async remove() {
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
