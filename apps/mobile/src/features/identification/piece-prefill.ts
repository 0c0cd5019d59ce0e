import {
  LIMITS,
  type Identification,
  type Piece,
  type PieceChanges,
  type ProductIdentity,
} from '@worthrobe/contract';

export const UNIDENTIFIED_PIECE_NAME = 'Unidentified piece';

export type Recognized = Identification['recognized'];

/** What an identification passes from screen to screen on its way to the Piece form. */
export interface IdentificationContext {
  /** The photos of a new piece. */
  photoKeys?: string[];
  /** A saved piece that awaits identification. */
  pieceId?: string;
  recognized?: Recognized;
}

export type ChosenProduct = Partial<ProductIdentity> & {
  name?: string;
  size?: string | null;
  barcode?: string | null;
};

/** The product's details, completed by what the photos showed. Unknown fields are left out. */
export function buildPrefill(product: ChosenProduct, recognized?: Recognized): PieceChanges {
  const fields = {
    name: product.name?.slice(0, LIMITS.maxPieceNameLength),
    brand: product.brand ?? recognized?.brand,
    model: product.model,
    colorway: product.colorway,
    category: product.category,
    styleCode: product.styleCode ?? recognized?.styleCode,
    barcode: product.barcode ?? recognized?.barcode,
    size: product.size ?? recognized?.size,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => Boolean(value)));
}

/** A suggestion never overwrites what the owner entered. */
export function omitEnteredFields(prefill: PieceChanges, piece: Piece): PieceChanges {
  const blankValues: PieceChanges = { name: UNIDENTIFIED_PIECE_NAME, category: 'other' };
  const isBlank = (field: keyof Piece & keyof PieceChanges): boolean =>
    piece[field] === (blankValues[field] ?? null);
  return Object.fromEntries(
    Object.entries(prefill).filter(([field]) => isBlank(field as keyof Piece & keyof PieceChanges)),
  );
}
