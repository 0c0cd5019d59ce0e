import { emailSchema, type User } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { users, type UserRow } from './tables';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    authSubject: row.authSubject,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    membership: row.membership,
    appearance: row.appearance,
    timeZone: row.timeZone,
    createdAt: row.createdAt.toISOString(),
  };
}

async function findUserByEmail(executor: Executor, email: string): Promise<User | null> {
  const [row] = await executor.select().from(users).where(eq(users.email, email));
  return row ? toUser(row) : null;
}

/** For admin commands, where `email` is as the operator typed it. */
export async function getUserByEmail(executor: Executor, email: string): Promise<User> {
  const user = await findUserByEmail(executor, emailSchema.safeParse(email).data ?? email);
  if (user === null) throw new Error(`No account has the e-mail address ${email}`);
  return user;
}
