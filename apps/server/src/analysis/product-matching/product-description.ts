import type { Category, Condition, Piece } from '@worthrobe/contract';

/** What an owner or a seller says about a product. Only the title is required. */
export interface ProductDescription {
  title: string;
  category?: Category | null;
  brand?: string | null;
  model?: string | null;
  colorway?: string | null;
  styleCode?: string | null;
  barcode?: string | null;
  size?: string | null;
  condition?: Condition | null;
}

export type PieceIdentity = Pick<
  Piece,
  | 'name'
  | 'brand'
  | 'model'
  | 'colorway'
  | 'styleCode'
  | 'barcode'
  | 'category'
  | 'size'
  | 'condition'
>;

export function describePiece(piece: PieceIdentity): ProductDescription {
  const { name, brand, model, colorway, styleCode, barcode, category, size, condition } = piece;
  return { title: name, brand, model, colorway, styleCode, barcode, category, size, condition };
}
