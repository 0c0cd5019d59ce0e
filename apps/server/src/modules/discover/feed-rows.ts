import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { isOlderThan, NEWEST_FIRST, type Position } from '../pieces/pagination';
import { pieces, type PieceRow } from '../pieces/tables';
import { users } from '../users/tables';

export type FeedRow = PieceRow & {
  groupKey: string;
  showPnlPublic: boolean;
  ownerDisplayName: string;
};

export interface FeedRowQuery {
  /** A condition on a piece and its closet. */
  filter: SQL | undefined;
  /** Only older pieces are read. */
  position: Position | undefined;
  limit: number;
}

/** A group is the pieces that one closet gained in one UTC day. */
export const GROUP_KEY = sql<string>`${pieces.closetId}::text || (${pieces.createdAt} at time zone 'UTC')::date`;

export function selectNewestRows(
  executor: Executor,
  { filter, position, limit }: FeedRowQuery,
): Promise<FeedRow[]> {
  return executor
    .select({
      ...getTableColumns(pieces),
      groupKey: GROUP_KEY,
      showPnlPublic: closets.showPnlPublic,
      ownerDisplayName: users.displayName,
    })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .innerJoin(users, eq(users.id, pieces.ownerId))
    .where(and(filter, position && isOlderThan(position)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
