import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { getLocalDatabaseUrl } from '../../dev/local-database';
import { connectDatabase } from '../../src/infrastructure/database';
import { createLogger, serializeError } from '../../src/infrastructure/logger';

const database = connectDatabase(getLocalDatabaseUrl('postgres'), 1, createLogger('silent'));
afterAll(() => database.$client.end());

const SENTINEL = 'private-sentinel';

function runFailingQuery(): Promise<unknown> {
  return database.execute(sql`select ${SENTINEL}::uuid`);
}

describe('serializeError', () => {
  it("drops a failed query's parameters", async () => {
    const error = await runFailingQuery().catch(serializeError);

    expect(JSON.stringify(error)).not.toContain(SENTINEL);
  });

  it("keeps a failed query's SQLSTATE", async () => {
    expect(await runFailingQuery().catch(serializeError)).toHaveProperty(
      'cause.errorCode',
      '22P02',
    );
  });

  it.each(['550 <name@example.com> rejected', 'GET https://example.com/name failed'])(
    'redacts the address in "%s"',
    (message) => {
      expect(JSON.stringify(serializeError(new Error(message)))).not.toContain('example.com');
    },
  );
});
