import { idSchema, timestampSchema } from '@worthrobe/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { parseRequestPart } from '../../http/request-parsing';
import { pieces, type PieceRow } from './tables';

type Position = Pick<PieceRow, 'createdAt' | 'id'>;

const cursorSchema = z.object({
  cursor: z.tuple([timestampSchema.regex(/^[12]/), idSchema]),
});

export const NEWEST_FIRST = [desc(pieces.createdAt), desc(pieces.id)];

/** The filter for the rows after `cursor`, in the order NEWEST_FIRST. */
export function isAfterCursor(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [createdAt, id] = parseRequestPart(cursorSchema, { cursor: cursor.split('_') }).cursor;
  return sql`(${pieces.createdAt}, ${pieces.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** `rows` comes from a query with the limit `pageSize + 1`. */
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
