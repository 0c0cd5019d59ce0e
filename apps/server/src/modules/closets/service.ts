import { LIMITS, type Closet, type ClosetChanges } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { getFirstRow } from '../../infrastructure/database';
import type { UserWrite } from '../users/user-write';
import { assertClosetWritable, getOwnedCloset, listClosets, toCloset } from './queries';
import { closets } from './tables';

export async function createCloset(
  { transaction, user, now }: UserWrite,
  newCloset: { id?: string; name: string },
): Promise<Closet> {
  const ownedClosets = await listClosets(transaction, user.id);
  const maxClosetCount = LIMITS.maxClosetCount[user.membership];
  if (ownedClosets.length >= maxClosetCount) {
    throw new ApiError(
      user.membership === 'free' ? 'membership_required' : 'closet_limit_reached',
      `closetCount ${ownedClosets.length} has reached maxClosetCount ${maxClosetCount}`,
    );
  }

  // Age decides which closet stays writable after a downgrade, so no two have the same age.
  const earliestTimeMs = ownedClosets.map((closet) => Date.parse(closet.createdAt) + 1);
  const createdAt = new Date(Math.max(now.getTime(), ...earliestTimeMs));
  const [row] = await transaction
    .insert(closets)
    .values({ ...newCloset, ownerId: user.id, createdAt })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError('conflict', `closetId ${newCloset.id} already exists`);
  return toCloset(row);
}

function isPrivacyRestriction({ name, visibility, showPnlPublic }: ClosetChanges): boolean {
  return name === undefined && visibility !== 'public' && showPnlPublic !== true;
}

/** A read-only closet can still be made more private. */
export async function updateCloset(
  write: UserWrite,
  closetId: string,
  changes: ClosetChanges,
): Promise<Closet> {
  const { name } = await getOwnedCloset(write.transaction, write.user.id, closetId);
  if (!isPrivacyRestriction(changes)) await assertClosetWritable(write, closetId);

  const rows = await write.transaction
    .update(closets)
    .set({ name, ...changes })
    .where(eq(closets.id, closetId))
    .returning();
  return toCloset(getFirstRow(rows));
}

/** The caller records tombstones for the closet's pieces first. */
export async function deleteCloset(write: UserWrite, closetId: string): Promise<void> {
  const { transaction, user } = write;
  if ((await transaction.$count(closets, eq(closets.ownerId, user.id))) === 1) {
    throw new ApiError('last_closet', `closetId ${closetId} is the account's only closet`);
  }
  await transaction.delete(closets).where(eq(closets.id, closetId));
}
