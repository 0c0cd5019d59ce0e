import { sortPieces, type SortOrder } from '../../src/features/closet/piece-list';
import { createPieceSorter } from '../../src/features/closet/piece-sorter';
import { buildEstimate, buildPiece } from '../fake-api/fixtures';

const buildNumberedPiece = (serial: number) =>
  buildPiece({
    name: `Piece ${(serial * 37) % 11}`,
    purchasePriceCents: (serial * 13) % 7,
    estimate: buildEstimate(1 + ((serial * 29) % 17)),
  });

it.each<SortOrder>(['recent', 'value', 'gain', 'name'])(
  'gives the order of a full sort by %s after an edit, a deletion and additions',
  (sortOrder) => {
    const pieces = Array.from({ length: 150 }, (_, serial) => buildNumberedPiece(serial));
    const sortIncrementally = createPieceSorter(sortOrder);
    sortIncrementally(pieces.slice(0, 130));

    const nextPieces = [
      buildNumberedPiece(500),
      ...pieces.slice(1, 126),
      ...pieces.slice(127, 134),
    ];
    expect(sortIncrementally(nextPieces)).toEqual(sortPieces(nextPieces, sortOrder));
  },
);
