import { CATEGORY_LABELS, normalizeSearchText } from '@worthrobe/valuation';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { searchEntries, type PieceRow } from './tables';

/** Unique runs of letters and digits, so a word needs no escaping in a text search query. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[\p{L}\p{N}]{1,80}/gu))];
}

/** Only fields that a public view shows, or a search would reveal the others. */
function listSearchWords(piece: PieceRow): string[] {
  const { name, brand, model, colorway, styleCode, category } = piece;
  return splitSearchWords(
    [name, brand, model, colorway, styleCode, CATEGORY_LABELS[category]].join(' '),
  );
}

/** Writes only the entries whose words changed. */
export async function saveSearchEntries(
  executor: Executor,
  pieces: readonly PieceRow[],
): Promise<void> {
  const entries = pieces.map((piece) => ({
    pieceId: piece.id,
    createdAt: piece.createdAt,
    words: listSearchWords(piece),
  }));
  await executor
    .insert(searchEntries)
    .values(entries)
    .onConflictDoUpdate({
      target: searchEntries.pieceId,
      set: { words: sql`excluded.words` },
      setWhere: sql`${searchEntries.words} <> excluded.words`,
    });
}
