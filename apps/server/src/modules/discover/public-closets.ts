import type { PublicCloset, PublicPiece, User } from '@worthrobe/contract';
import { computePublicTotals, toPublicPiece } from '@worthrobe/valuation';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { listPiecePage } from '../pieces/pagination';
import { pieces } from '../pieces/tables';
import { getVisibleCloset, IS_PIECE_LISTED } from './visibility';

const PAGE_SIZE = 48;

export async function getPublicCloset(
  executor: Executor,
  viewer: User,
  closetId: string,
): Promise<PublicCloset> {
  const { id, ownerDisplayName, showPnlPublic } = await getVisibleCloset(
    executor,
    viewer,
    closetId,
  );
  const listedPieces = await executor
    .select({ list: pieces.list, estimate: pieces.estimate, paidUsd: pieces.paidUsd })
    .from(pieces)
    .where(and(eq(pieces.closetId, id), IS_PIECE_LISTED));
  return { id, ownerDisplayName, totals: computePublicTotals(listedPieces, showPnlPublic) };
}

export async function listPublicPieces(
  executor: Executor,
  viewer: User,
  { closetId, cursor }: { closetId: string; cursor?: string },
): Promise<{ pieces: PublicPiece[]; nextCursor: string | null }> {
  const { id, showPnlPublic } = await getVisibleCloset(executor, viewer, closetId);
  const filter = and(eq(pieces.closetId, id), IS_PIECE_LISTED);
  const page = await listPiecePage(executor, filter, { cursor, pageSize: PAGE_SIZE });
  return { ...page, pieces: page.pieces.map((piece) => toPublicPiece(piece, showPnlPublic)) };
}
