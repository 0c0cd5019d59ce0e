import type { User } from '@worthrobe/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { createClosetNotFoundError } from '../closets/queries';
import { closets, type ClosetRow } from '../closets/tables';
import { pieces } from '../pieces/tables';
import { users } from '../users/tables';
import { blocks } from './tables';

export const IS_CLOSET_PUBLIC = sql<boolean>`(${closets.visibility} = 'public' and ${closets.hiddenReason} is null)`;

/** A block works both ways, except that nobody can hide a public closet from a moderator. */
export function isClosetVisibleTo(viewer: User): SQL {
  return sql`${IS_CLOSET_PUBLIC} and ${closets.ownerId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer.id}
    union all
    select ${blocks.blockerId} from ${blocks}
    where ${blocks.blockedId} = ${viewer.id} and ${viewer.role !== 'moderator'}
  )`;
}

/** The SQL form of `isListedPublicly`. */
export const IS_PIECE_LISTED = sql`${pieces.list} = 'owned' and ${pieces.status} <> 'pending_identification'`;

/** A private, hidden or blocked closet is `not_found`, like one that does not exist. */
export async function getVisibleCloset(
  executor: Executor,
  viewer: User,
  closetId: string,
): Promise<ClosetRow & { ownerDisplayName: string }> {
  const [row] = await executor
    .select({ closet: closets, ownerDisplayName: users.displayName })
    .from(closets)
    .innerJoin(users, eq(users.id, closets.ownerId))
    .where(and(eq(closets.id, closetId), isClosetVisibleTo(viewer)));
  if (!row) throw createClosetNotFoundError(closetId);
  return { ...row.closet, ownerDisplayName: row.ownerDisplayName };
}
