import type { SyncPage } from '@worthrobe/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Database, Transaction } from '../../infrastructure/database';
import { listClosets } from '../closets/queries';
import { listSourcesOfPieces } from '../evidence/source-queries';
import { toPiece } from '../pieces/queries';
import { pieces, pieceTombstones } from '../pieces/tables';
import { toUser } from '../users/queries';
import { users } from '../users/tables';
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

async function readPage(
  transaction: Transaction,
  userId: string,
  cursorText: string | undefined,
): Promise<SyncPage> {
  // pg_restore creates the table anew, which gives it another object id.
  const [row] = await transaction
    .select({ user: users, databaseEpoch: sql`${users}.tableoid`.mapWith(Number) })
    .from(users)
    .where(eq(users.id, userId));
  if (!row) throw new ApiError('unauthenticated', `userId ${userId} does not exist`);

  const { user, databaseEpoch } = row;
  const end = { databaseEpoch, changeCounter: user.changeCounter, pieceId: LAST_PIECE_ID };
  const cursor = cursorText === undefined ? null : parseCursor(cursorText);
  const isCursorUsable =
    cursor?.databaseEpoch === databaseEpoch && cursor.changeCounter <= user.changeCounter;
  const start = isCursorUsable ? cursor : { ...end, changeCounter: 0 };

  const isUpToDate = formatCursor(start) === formatCursor(end);
  const changes = isUpToDate ? [] : await listChanges(transaction, userId, start);
  const hasMore = changes.length > SYNC_PAGE_SIZE;
  const pageChanges = changes.slice(0, SYNC_PAGE_SIZE);
  return {
    account: isUpToDate
      ? null
      : { user: toUser(user), closets: await listClosets(transaction, userId) },
    ...(await readChangedPieces(transaction, pageChanges)),
    cursor: formatCursor(hasMore ? { ...end, ...pageChanges.at(-1) } : end),
    hasMore,
    isReset: cursorText !== undefined && !isCursorUsable,
  };
}

/** One snapshot serves the whole page, so its cursor matches its rows exactly. */
export function pullChanges(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<SyncPage> {
  return database.transaction((transaction) => readPage(transaction, userId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
