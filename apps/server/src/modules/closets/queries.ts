import { isClosetWritable, type Closet } from '@worthrobe/contract';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Executor } from '../../infrastructure/database';
import type { UserWrite } from '../users/user-write';
import { closets, type ClosetRow } from './tables';

export function toCloset(row: ClosetRow): Closet {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function createClosetNotFoundError(closetId: string): ApiError {
  return new ApiError('not_found', `closetId ${closetId} does not exist`);
}

/** Oldest first. */
export async function listClosets(executor: Executor, ownerId: string): Promise<Closet[]> {
  const rows = await executor
    .select()
    .from(closets)
    .where(eq(closets.ownerId, ownerId))
    .orderBy(closets.createdAt, closets.id);
  return rows.map(toCloset);
}

/** Another user's closet is `not_found` too, which does not reveal that it exists. */
export async function getOwnedCloset(
  executor: Executor,
  ownerId: string,
  closetId: string,
): Promise<Closet> {
  const [row] = await executor
    .select()
    .from(closets)
    .where(and(eq(closets.id, closetId), eq(closets.ownerId, ownerId)));
  if (!row) throw createClosetNotFoundError(closetId);
  return toCloset(row);
}

/** Throws `not_found` unless the writer owns the closet, and `closet_read_only` after a downgrade. */
export async function assertClosetWritable(write: UserWrite, closetId: string): Promise<void> {
  const { id: ownerId, membership } = write.user;
  const ownedClosets = await listClosets(write.transaction, ownerId);
  if (!ownedClosets.some((closet) => closet.id === closetId)) {
    throw createClosetNotFoundError(closetId);
  }
  if (!isClosetWritable(closetId, ownedClosets, membership)) {
    const message = `closetId ${closetId} is read-only with membership ${membership}`;
    throw new ApiError('closet_read_only', message);
  }
}
