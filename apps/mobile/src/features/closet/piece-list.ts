import type { Piece, PieceList } from '@worthrobe/contract';
import {
  CATEGORY_LABELS,
  computeEstimatedProfit,
  computeRealizedProfit,
  normalizeSearchText,
} from '@worthrobe/valuation';

export type SortOrder = 'recent' | 'value' | 'gain' | 'name';

interface SearchEntry {
  piece: Piece;
  searchKey: string;
}

/** Sorts below every real amount and percentage. */
const UNKNOWN_RANK = Number.MIN_SAFE_INTEGER;

/** Pieces are immutable, so an edit computes the key of one piece only. */
function cacheByPiece(computeKey: (piece: Piece) => string): (piece: Piece) => string {
  const keys = new WeakMap<Piece, string>();
  return (piece) => {
    const cachedKey = keys.get(piece);
    if (cachedKey !== undefined) return cachedKey;
    const key = computeKey(piece);
    keys.set(piece, key);
    return key;
  };
}

const getNameKey = cacheByPiece((piece) => normalizeSearchText(piece.name));

const getSearchKey = cacheByPiece(({ name, brand, model, colorway, category, styleCode }) => {
  const compactStyleCode = styleCode?.replace(/\W/g, '');
  const words = [name, brand, model, colorway, CATEGORY_LABELS[category], styleCode];
  return normalizeSearchText([...words, compactStyleCode].join(' '));
});

function getValueRank(piece: Piece): number {
  const cents = piece.list === 'sold' ? piece.sale?.netUsd?.cents : piece.estimate?.valueCents;
  return cents ?? UNKNOWN_RANK;
}

function getGainRank(piece: Piece): number {
  return (computeRealizedProfit(piece) ?? computeEstimatedProfit(piece))?.percent ?? UNKNOWN_RANK;
}

/** The id orders pieces that were imported at the same instant. */
function compareNewestFirst(left: Piece, right: Piece): number {
  if (left.createdAt !== right.createdAt) return left.createdAt > right.createdAt ? -1 : 1;
  return left.id > right.id ? -1 : 1;
}

function sortByKey(
  pieces: readonly Piece[],
  getKey: (piece: Piece) => string | number,
  direction: 1 | -1,
): Piece[] {
  return pieces
    .map((piece) => ({ piece, key: getKey(piece) }))
    .sort((left, right) => {
      if (left.key === right.key) return compareNewestFirst(left.piece, right.piece);
      return left.key > right.key ? direction : -direction;
    })
    .map(({ piece }) => piece);
}

export function sortPieces(pieces: readonly Piece[], sortOrder: SortOrder): Piece[] {
  switch (sortOrder) {
    case 'recent':
      return [...pieces].sort(compareNewestFirst);
    case 'value':
      return sortByKey(pieces, getValueRank, -1);
    case 'gain':
      return sortByKey(pieces, getGainRank, -1);
    case 'name':
      return sortByKey(pieces, getNameKey, 1);
  }
}

export function createSearchIndex(pieces: readonly Piece[]): SearchEntry[] {
  return pieces.map((piece) => ({ piece, searchKey: getSearchKey(piece) }));
}

/** A piece must contain every word. A plural also finds its singular: "watches" finds "Watch". */
export function searchPieces(searchIndex: readonly SearchEntry[], searchText: string): Piece[] {
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .map((word) => word.replace(/^(watch|bag)e?s$/, '$1').replace(/^accessories$/, 'accessory'))
    .reduce(
      (entries, word) => entries.filter((entry) => entry.searchKey.includes(word)),
      searchIndex,
    )
    .map((entry) => entry.piece);
}

export function groupPiecesByList(pieces: readonly Piece[]): Record<PieceList, Piece[]> {
  const groups: Record<PieceList, Piece[]> = { owned: [], sold: [], wishlist: [] };
  pieces.forEach((piece) => groups[piece.list].push(piece));
  return groups;
}
