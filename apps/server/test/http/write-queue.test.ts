import { expect, it } from 'vitest';
import { runUserWrite } from '../../src/modules/users/user-write';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

it("serves other users while one account's writes wait for its lock", async () => {
  const [busyAccount, otherAccount] = [await server.createAccount(), await server.createAccount()];
  const { $client: pool } = server.dependencies.database;
  const countLockWaits = async () => {
    const { rows } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.length;
  };

  const { writes, status } = await runUserWrite(
    server.dependencies,
    busyAccount.user.id,
    async () => {
      const writes = Promise.allSettled(
        Array.from({ length: 30 }, () => busyAccount.createPiece()),
      );
      await expect.poll(countLockWaits, { timeout: 15_000 }).toBeGreaterThan(0);
      return { writes, status: (await otherAccount.send('listClosets')).status };
    },
  );
  await writes;

  expect(status).toBe(200);
});
