import type { Piece } from '@worthrobe/contract';
import { sortPieces, type SortOrder } from './piece-list';

/** With more changed pieces than this, a full sort is faster than inserting each one. */
const MAX_INSERTION_COUNT = 100;

export type PieceSorter = (pieces: readonly Piece[]) => Piece[];

function findInsertionIndex(sorted: readonly Piece[], piece: Piece, sortOrder: SortOrder): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const [firstOfPair] = sortPieces([piece, ...sorted.slice(middle, middle + 1)], sortOrder);
    if (firstOfPair === piece) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Gives the result of `sortPieces`, and reuses the previous order for the unchanged pieces. */
export function createPieceSorter(sortOrder: SortOrder): PieceSorter {
  let sorted: Piece[] = [];
  return (pieces) => {
    const changedPieces = new Set(pieces);
    sorted = sorted.filter((piece) => changedPieces.delete(piece));
    if (changedPieces.size > MAX_INSERTION_COUNT) {
      sorted = sortPieces(pieces, sortOrder);
    } else {
      changedPieces.forEach((piece) => {
        sorted.splice(findInsertionIndex(sorted, piece, sortOrder), 0, piece);
      });
    }
    return sorted;
  };
}
