import type { Piece } from '@worthrobe/contract';
import { useState } from 'react';
import { usePiece } from '../../sync';

/** Outlives a deletion on another phone, so that an open form keeps its input. */
export function useEditedPiece(pieceId: string | undefined): Piece | undefined {
  const piece = usePiece(pieceId);
  const [initialPiece] = useState(piece);
  return piece ?? initialPiece;
}
