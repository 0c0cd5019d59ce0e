import type { SyncPage } from '@worthrobe/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import {
  definePreparedQuery,
  type Database,
  type Executor,
  type Transaction,
} from '../../infrastructure/database';
import { listClosets } from '../closets/queries';
import { listSourcesOfPieces } from '../evidence/source-queries';
import { toPiece } from '../pieces/queries';
import { pieces, pieceTombstones } from '../pieces/tables';
import { toUser } from '../users/queries';
import { users, type UserRow } from '../users/tables';
import { formatCursor, LAST_PIECE_ID, parseCursor, type SyncCursor } from './cursor';

export const SYNC_PAGE_SIZE = 200;

type Change = { changeCounter: number; pieceId: string; isDeleted: boolean };

/** Each branch has its own limit, so that it reads only one page of its index. */
async function listChanges(
  transaction: Transaction,
  ownerId: string,
  cursor: SyncCursor,
): Promise<Change[]> {
  const position = sql`(${cursor.changeCounter}::bigint, ${cursor.pieceId}::uuid)`;
  const firstPage = sql`order by 1, 2 limit ${SYNC_PAGE_SIZE + 1}`;
  const { rows } = await transaction.execute<Change>(sql`
    (select change_counter as "changeCounter", id as "pieceId", false as "isDeleted" from ${pieces}
      where owner_id = ${ownerId} and (change_counter, id) > ${position} ${firstPage})
    union all
    (select change_counter, piece_id, true from ${pieceTombstones}
      where owner_id = ${ownerId} and (change_counter, piece_id) > ${position} ${firstPage})
    ${firstPage}`);
  // pg returns a bigint as a string.
  return rows.map((row) => ({ ...row, changeCounter: Number(row.changeCounter) }));
}

async function readChangedPieces(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<Pick<SyncPage, 'pieces' | 'sources' | 'deletedPieceIds'>> {
  const deletedPieceIds = changes.flatMap((change) => (change.isDeleted ? change.pieceId : []));
  const pieceIds = changes.flatMap((change) => (change.isDeleted ? [] : change.pieceId));
  if (pieceIds.length === 0) return { pieces: [], sources: [], deletedPieceIds };

  const rows = await transaction.select().from(pieces).where(inArray(pieces.id, pieceIds));
  const sources = await listSourcesOfPieces(transaction, pieceIds);
  return { pieces: rows.map(toPiece), sources, deletedPieceIds };
}

const getUserQuery = definePreparedQuery((executor) =>
  executor
    // pg_restore creates the table anew, which gives it another object id.
    .select({ user: users, databaseEpoch: sql`${users}.tableoid`.mapWith(Number) })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_sync_user'),
);

/** `end` is the cursor that lies past all of the user's changes. */
async function readSyncState(
  executor: Executor,
  userId: string,
): Promise<{ user: UserRow; end: SyncCursor }> {
  const [row] = await getUserQuery(executor).execute({ userId });
  if (!row) throw new ApiError('unauthenticated', `userId ${userId} does not exist`);
  const { user, databaseEpoch } = row;
  return {
    user,
    end: { databaseEpoch, changeCounter: user.changeCounter, pieceId: LAST_PIECE_ID },
  };
}

async function readPage(
  transaction: Transaction,
  userId: string,
  cursorText: string | undefined,
): Promise<SyncPage> {
  const { user, end } = await readSyncState(transaction, userId);
  const cursor = cursorText === undefined ? null : parseCursor(cursorText);
  const isCursorUsable =
    cursor?.databaseEpoch === end.databaseEpoch && cursor.changeCounter <= user.changeCounter;
  const start = isCursorUsable ? cursor : { ...end, changeCounter: 0 };

  const changes = await listChanges(transaction, userId, start);
  const hasMore = changes.length > SYNC_PAGE_SIZE;
  const pageChanges = changes.slice(0, SYNC_PAGE_SIZE);
  return {
    account: { user: toUser(user), closets: await listClosets(transaction, userId) },
    ...(await readChangedPieces(transaction, pageChanges)),
    cursor: formatCursor(hasMore ? { ...end, ...pageChanges.at(-1) } : end),
    hasMore,
    isReset: cursorText !== undefined && !isCursorUsable,
  };
}

export async function pullChanges(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<SyncPage> {
  // Most pulls find no change, and those need no transaction.
  const { end } = await readSyncState(database, userId);
  if (cursor === formatCursor(end)) {
    const noChanges = { account: null, pieces: [], sources: [], deletedPieceIds: [] };
    return { ...noChanges, cursor, hasMore: false, isReset: false };
  }
  // One snapshot serves the whole page, so its cursor matches its rows exactly.
  return database.transaction((transaction) => readPage(transaction, userId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
