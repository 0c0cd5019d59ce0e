import type { Block, User } from '@worthrobe/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Executor } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import type { ClosetRow } from '../closets/tables';
import { users } from '../users/tables';
import { blocks, reports } from './tables';
import { getVisibleCloset } from './visibility';

async function getOtherUsersCloset(
  executor: Executor,
  viewer: User,
  closetId: string,
): Promise<ClosetRow> {
  const closet = await getVisibleCloset(executor, viewer, closetId);
  if (closet.ownerId === viewer.id) {
    throw new ApiError('conflict', `closetId ${closetId} belongs to the caller`);
  }
  return closet;
}

export async function reportCloset(
  { database, clock }: Dependencies,
  reporter: User,
  { closetId, reason }: { closetId: string; reason: string },
): Promise<void> {
  await getOtherUsersCloset(database, reporter, closetId);
  await database
    .insert(reports)
    .values({ closetId, reporterId: reporter.id, reason, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: [reports.closetId, reports.reporterId],
      targetWhere: sql`${reports.status} = 'open'`,
      set: { reason },
    });
}

export async function blockCollector(
  { database, clock }: Dependencies,
  blocker: User,
  closetId: string,
): Promise<void> {
  const { ownerId } = await getOtherUsersCloset(database, blocker, closetId);
  await database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: ownerId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function listBlocks(executor: Executor, blockerId: string): Promise<Block[]> {
  const rows = await executor
    .select({ id: blocks.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function deleteBlock(
  executor: Executor,
  blockerId: string,
  blockId: string,
): Promise<void> {
  const { rowCount } = await executor
    .delete(blocks)
    .where(and(eq(blocks.id, blockId), eq(blocks.blockerId, blockerId)));
  if (rowCount === 0) throw new ApiError('not_found', `blockId ${blockId} does not exist`);
}
