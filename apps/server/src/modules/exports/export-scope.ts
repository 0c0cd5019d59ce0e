import type { Closet, Piece, User } from '@worthrobe/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database';
import { getOwnedCloset, listClosets } from '../closets/queries';
import { assertMember } from '../membership/access';
import { listPiecePage } from '../pieces/pagination';
import { pieces } from '../pieces/tables';

export interface ExportScope {
  user: User;
  closets: Closet[];
}

/** Runs before the response starts, so that a refusal still gets its own status code. */
export async function resolveExportScope(
  database: Database,
  user: User,
  closetId: string | undefined,
): Promise<ExportScope> {
  const closets =
    closetId === undefined
      ? await listClosets(database, user.id)
      : [await getOwnedCloset(database, user.id, closetId)];
  assertMember(user);
  return { user, closets };
}

/** Reads a page at a time, so that memory does not grow with the closet. */
export async function* iteratePiecePages(
  database: Database,
  closetId: string,
  pageSize: number,
  filter?: SQL,
): AsyncGenerator<Piece[]> {
  let cursor: string | undefined;
  do {
    const page = await listPiecePage(database, and(eq(pieces.closetId, closetId), filter), {
      cursor,
      pageSize,
    });
    yield page.pieces;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
