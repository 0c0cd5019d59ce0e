import type { User } from '@worthrobe/contract';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { getFirstRow, type Transaction } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { toUser } from './queries';
import { users, type UserRow } from './tables';
import { queueUserWrite } from './write-queue';

/**
 * An open write to one user's synced data. It holds the lock on the user's row, so that user's
 * writes run one at a time and commit in the order of their `changeCounter`.
 */
export interface UserWrite {
  transaction: Transaction;
  /** Read under the lock. */
  user: User;
  /** The stamp for every piece that this write changes. */
  changeCounter: number;
  now: Date;
}

/** Call it before the transaction locks any other row. Returns null for a deleted user. */
export async function beginUserWrite(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<UserWrite | null> {
  const [row] = await transaction
    .update(users)
    .set({ changeCounter: sql`${users.changeCounter} + 1` })
    .where(eq(users.id, userId))
    .returning();
  return row ? { transaction, user: toUser(row), changeCounter: row.changeCounter, now } : null;
}

/** Throws `not_found` for a deleted user. */
export function runUserWrite<Result>(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  action: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  return queueUserWrite(userId, () =>
    database.transaction(async (transaction) => {
      const write = await beginUserWrite(transaction, userId, clock.now());
      if (write === null) throw new ApiError('not_found', `userId ${userId} does not exist`);
      return action(write);
    }),
  );
}

type UserColumns = Pick<UserRow, 'displayName' | 'appearance' | 'timeZone' | 'role' | 'membership'>;

export async function updateUser(write: UserWrite, changes: Partial<UserColumns>): Promise<User> {
  const rows = await write.transaction
    .update(users)
    .set({ ...changes, changeCounter: write.changeCounter })
    .where(eq(users.id, write.user.id))
    .returning();
  return toUser(getFirstRow(rows));
}
