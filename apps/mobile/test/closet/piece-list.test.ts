import type { Piece } from '@worthrobe/contract';
import { listAttentionItems } from '../../src/features/closet/attention';
import {
  createSearchIndex,
  searchPieces,
  sortPieces,
  type SortOrder,
} from '../../src/features/closet/piece-list';
import { buildEstimate, buildPiece } from '../fake-api/fixtures';

const getNames = (pieces: Piece[]) => pieces.map((piece) => piece.name);

const PIECES = [
  buildPiece({
    name: 'birkin 30',
    brand: 'Hermès',
    category: 'bag',
    purchasePriceCents: 1_000_000,
    estimate: buildEstimate(1_100_000),
    createdAt: '2026-01-01T00:00:00.000Z',
  }),
  buildPiece({
    name: 'Chicago',
    brand: 'Jordan',
    styleCode: 'DZ5485-612',
    purchasePriceCents: 20_000,
    estimate: buildEstimate(28_000),
    createdAt: '2026-01-03T00:00:00.000Z',
  }),
  buildPiece({ name: 'Écru diver', category: 'watch', createdAt: '2026-01-04T00:00:00.000Z' }),
  buildPiece({
    name: 'Sunglasses',
    category: 'accessory',
    purchasePriceCents: 40_000,
    estimate: buildEstimate(30_000),
    createdAt: '2026-01-02T00:00:00.000Z',
  }),
];

describe('searchPieces', () => {
  it.each([
    ['hermes', ['birkin 30']],
    ['HERMÈS', ['birkin 30']],
    ['ecru', ['Écru diver']],
    ['sneakers', ['Chicago']],
    ['watches', ['Écru diver']],
    ['accessories', ['Sunglasses']],
    ['dz5485-612', ['Chicago']],
    ['DZ5485612', ['Chicago']],
    [' jordan  chic ', ['Chicago']],
    ['jordan birkin', []],
    ['null', []],
    ['.*', []],
  ])('for %j finds %j', (searchText, expected) => {
    expect(getNames(searchPieces(createSearchIndex(PIECES), searchText))).toEqual(expected);
  });

  it('returns every piece for blank text', () => {
    expect(searchPieces(createSearchIndex(PIECES), ' ')).toEqual(PIECES);
  });
});

describe('sortPieces', () => {
  it.each<[SortOrder, string[]]>([
    ['recent', ['Écru diver', 'Chicago', 'Sunglasses', 'birkin 30']],
    ['value', ['birkin 30', 'Sunglasses', 'Chicago', 'Écru diver']],
    ['gain', ['Chicago', 'birkin 30', 'Sunglasses', 'Écru diver']],
    ['name', ['birkin 30', 'Chicago', 'Écru diver', 'Sunglasses']],
  ])('orders by %s', (sortOrder, expected) => {
    expect(getNames(sortPieces(PIECES, sortOrder))).toEqual(expected);
  });

  it.each<SortOrder>(['recent', 'value', 'gain', 'name'])(
    'orders equal pieces by %s independently of their input order',
    (sortOrder) => {
      const pieces = Array.from({ length: 5 }, () => buildPiece());

      expect(sortPieces([...pieces].reverse(), sortOrder)).toEqual(sortPieces(pieces, sortOrder));
    },
  );
});

describe('listAttentionItems', () => {
  const goodEstimate = buildEstimate(100, 200, 300);

  it.each<[string, Partial<Piece>]>([
    ['no_price', { estimate: goodEstimate }],
    ['no_usd_value', { purchasePriceCents: 100, currency: 'AED', estimate: goodEstimate }],
    ['no_evidence', { purchasePriceCents: 100 }],
    ['no_evidence', { purchasePriceCents: 100, estimate: null }],
    ['limited', { purchasePriceCents: 100, estimate: buildEstimate(200) }],
  ])('gives the reason %s', (reason, fields) => {
    expect(listAttentionItems([buildPiece(fields)])[0]).toEqual({
      type: 'heading',
      reason,
      pieceCount: 1,
    });
  });

  it.each<[string, Partial<Piece>]>([
    ['a gift with good evidence', { purchasePriceCents: 0, estimate: goodEstimate }],
    ['a wishlist piece', { list: 'wishlist' }],
    ['a sold piece', { list: 'sold' }],
  ])('omits %s', (_name, fields) => {
    expect(listAttentionItems([buildPiece(fields)])).toEqual([]);
  });

  it('lists the largest value first within a reason', () => {
    const small = buildPiece({ purchasePriceCents: 100 });
    const large = buildPiece({ purchasePriceCents: 900 });

    expect(listAttentionItems([small, large]).slice(1)).toMatchObject([
      { piece: large },
      { piece: small },
    ]);
  });
});
