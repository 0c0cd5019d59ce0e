import type { TokenPair, User } from '@worthrobe/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { definePreparedQuery, getFirstRow, type Transaction } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { toUser } from '../users/queries';
import { users } from '../users/tables';
import { deletedSessions, sessions } from './tables';
import {
  createAccessToken,
  createRefreshToken,
  verifyAccessToken,
  verifyRefreshToken,
} from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60 * 1000;

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

function createRefreshError(): ApiError {
  return new ApiError('unauthenticated', 'refreshToken is invalid, expired or revoked');
}

async function issueTokens(
  { config, database, clock }: Dependencies,
  { id: sessionId, userId, generation }: typeof sessions.$inferSelect,
): Promise<TokenPair> {
  const now = clock.now();
  const [user] = await database
    .update(users)
    .set({ lastActiveAt: now })
    .where(eq(users.id, userId))
    .returning({ authSubject: users.authSubject });
  if (!user) throw createRefreshError();
  return {
    accessToken: createAccessToken(config.TOKEN_SECRET, { ...user, sessionId }, now),
    refreshToken: createRefreshToken(config.TOKEN_SECRET, { sessionId, generation }),
  };
}

export async function createSession(
  dependencies: Dependencies,
  userId: string,
): Promise<TokenPair> {
  const rows = await dependencies.database
    .insert(sessions)
    .values({ userId, expiresAt: getSessionExpiry(dependencies.clock.now()) })
    .returning();
  return issueTokens(dependencies, getFirstRow(rows));
}

export async function revokeSession(
  { config, database }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const claims = verifyRefreshToken(config.TOKEN_SECRET, refreshToken);
  if (claims !== null) await database.delete(sessions).where(eq(sessions.id, claims.sessionId));
}

/**
 * The current token rotates. Its parent gets the same successor again, because that response may
 * have been lost. An older token has been copied, so it revokes the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const { config, database, clock } = dependencies;
  const claims = verifyRefreshToken(config.TOKEN_SECRET, refreshToken);
  if (claims === null) throw createRefreshError();

  const now = clock.now();
  const [session] = await database
    .update(sessions)
    .set({ generation: claims.generation + 1, expiresAt: getSessionExpiry(now) })
    .where(
      and(
        eq(sessions.id, claims.sessionId),
        // A generation ahead of the stored one is genuine too: it follows a database restore.
        lte(sessions.generation, claims.generation + 1),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning();
  if (session) return issueTokens(dependencies, session);

  if ((await database.$count(deletedSessions, eq(deletedSessions.id, claims.sessionId))) > 0) {
    throw new ApiError('unauthenticated', 'The account of refreshToken was deleted', {
      isAccountDeleted: true,
    });
  }
  await revokeSession(dependencies, refreshToken);
  throw createRefreshError();
}

/** Call it in the transaction that deletes the user, before the cascade removes the sessions. */
export async function recordDeletedSessions(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .insert(deletedSessions)
    .select(
      transaction
        .select({ id: sessions.id, expiresAt: sessions.expiresAt })
        .from(sessions)
        .where(eq(sessions.userId, userId)),
    );
}

const getSessionUserQuery = definePreparedQuery((executor) =>
  executor
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user'),
);

/** Reads the session on every request, so that sign-out and account deletion apply at once. */
export async function authenticateAccessToken(
  { config, database, clock }: Dependencies,
  accessToken: string,
): Promise<User | null> {
  const claims = verifyAccessToken(config.TOKEN_SECRET, accessToken, clock.now());
  if (claims === null) return null;

  const [row] = await getSessionUserQuery(database).execute({ sessionId: claims.sessionId });
  return row?.user.authSubject === claims.authSubject ? toUser(row.user) : null;
}
