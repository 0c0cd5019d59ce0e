import type { Piece } from '@worthrobe/contract';
import { sortPieces, type SortOrder } from './piece-list';

/** With more changed pieces than this, a full sort is faster than moving each one. */
const MAX_CHANGE_COUNT = 20;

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

/**
 * Gives the result of `sortPieces`. An edit or addition leaves the other pieces at their indexes
 * in the input, so their previous order is reused.
 */
export function createPieceSorter(sortOrder: SortOrder): PieceSorter {
  let previousPieces: readonly Piece[] = [];
  let sorted: Piece[] = [];
  return (pieces) => {
    const addedPieces = pieces.filter((piece, index) => piece !== previousPieces[index]);
    const removedPieces = previousPieces.filter((piece, index) => piece !== pieces[index]);
    previousPieces = pieces;

    if (addedPieces.length + removedPieces.length > MAX_CHANGE_COUNT) {
      sorted = sortPieces(pieces, sortOrder);
      return sorted;
    }
    sorted = sorted.slice();
    for (const piece of removedPieces) sorted.splice(sorted.indexOf(piece), 1);
    for (const piece of addedPieces) {
      sorted.splice(findInsertionIndex(sorted, piece, sortOrder), 0, piece);
    }
    return sorted;
  };
}
