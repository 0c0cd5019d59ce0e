import { CATEGORY_LABELS, normalizeSearchText } from '@worthrobe/valuation';
import type { PieceRow } from './tables';

/** Unique runs of letters and digits, so a word needs no escaping in a text search query. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[\p{L}\p{N}]{1,80}/gu))];
}

/** Only fields that a public view shows, or a search would reveal the others. */
export function listSearchWords(
  piece: Pick<PieceRow, 'name' | 'brand' | 'model' | 'colorway' | 'styleCode' | 'category'>,
): string[] {
  const { name, brand, model, colorway, styleCode, category } = piece;
  return splitSearchWords(
    [name, brand, model, colorway, styleCode, CATEGORY_LABELS[category]].join(' '),
  );
}
