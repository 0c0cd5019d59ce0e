import { idSchema, timestampSchema, type Piece } from '@worthrobe/contract';
import { and, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { parseRequestPart } from '../../http/request-parsing';
import type { Executor } from '../../infrastructure/database';
import { toPiece } from './queries';
import { pieces, type PieceRow } from './tables';

export type Position = Pick<PieceRow, 'createdAt' | 'id'>;

const cursorSchema = z.object({
  cursor: z.tuple([timestampSchema.regex(/^[12]/), idSchema]),
});

export const NEWEST_FIRST = [desc(pieces.createdAt), desc(pieces.id)];

export function parsePosition(cursor: string | undefined): Position | undefined {
  if (cursor === undefined) return undefined;
  const [createdAt, id] = parseRequestPart(cursorSchema, { cursor: cursor.split('_') }).cursor;
  return { createdAt: new Date(createdAt), id };
}

/** The rows after the position, in the order NEWEST_FIRST. */
export function isOlderThan(
  { createdAt, id }: Position,
  columns: Record<keyof Position, Column> = pieces,
): SQL {
  return sql`(${columns.createdAt}, ${columns.id}) < (${createdAt.toISOString()}::timestamptz, ${id}::uuid)`;
}

export function isAfterCursor(cursor: string | undefined): SQL | undefined {
  const position = parsePosition(cursor);
  return position && isOlderThan(position);
}

/** `rows` has more than `pageSize` items if another page follows. */
export function toPage<Row extends Position>(
  rows: Row[],
  pageSize: number,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow ? `${lastRow.createdAt.toISOString()}_${lastRow.id}` : null,
  };
}

export async function listPiecePage(
  executor: Executor,
  filter: SQL | undefined,
  { cursor, pageSize }: { cursor: string | undefined; pageSize: number },
): Promise<{ pieces: Piece[]; nextCursor: string | null }> {
  const rows = await executor
    .select()
    .from(pieces)
    .where(and(filter, isAfterCursor(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(pageSize + 1);
  const page = toPage(rows, pageSize);
  return { pieces: page.rows.map(toPiece), nextCursor: page.nextCursor };
}
