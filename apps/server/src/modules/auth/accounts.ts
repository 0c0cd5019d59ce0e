import { randomInt } from 'node:crypto';
import type { User } from '@worthrobe/contract';
import type { Dependencies } from '../../infrastructure/dependencies';
import { closets } from '../closets/tables';
import { getUserByEmail } from '../users/queries';
import { users, type UserRow } from '../users/tables';
import { isKnownTimeZone } from '../users/time-zones';

export type NewAccount = Pick<UserRow, 'email'> &
  Partial<Pick<UserRow, 'timeZone' | 'displayName' | 'role' | 'membership'>>;

/** A new account starts with one private closet. An existing account is returned unchanged. */
export function findOrCreateAccount(
  { config, database, clock }: Pick<Dependencies, 'config' | 'database' | 'clock'>,
  { timeZone = 'UTC', ...account }: NewAccount,
): Promise<User> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const [created] = await transaction
      .insert(users)
      .values({
        // Public closets show this name, so it never derives from the e-mail address.
        displayName: `Collector ${randomInt(1000, 10_000)}`,
        membership: config.DEFAULT_MEMBERSHIP,
        ...account,
        timeZone: isKnownTimeZone(timeZone) ? timeZone : 'UTC',
        lastActiveAt: now,
        createdAt: now,
      })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (created) {
      await transaction
        .insert(closets)
        .values({ ownerId: created.id, name: 'My Closet', createdAt: now });
    }
    return getUserByEmail(transaction, account.email);
  });
}
