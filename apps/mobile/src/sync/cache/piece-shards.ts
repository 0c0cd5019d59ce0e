import type { Piece } from '@worthrobe/contract';

/** Keeps a shard far below Android's limit of about 2 MB per entry, and cheap to rewrite. */
const MAX_SHARD_SIZE = 100;

export type PieceShards = readonly (readonly Piece[])[];

/**
 * Returns the shards after a page of changes. A piece stays in its shard and new pieces are
 * appended, so a full pull writes each shard about once. Unchanged shards keep their identity.
 */
export function applyChangesToShards(
  shards: PieceShards,
  changedPieces: readonly Piece[],
  deletedPieceIds: readonly string[],
): PieceShards {
  if (changedPieces.length === 0 && deletedPieceIds.length === 0) return shards;

  const changeByPieceId = new Map<string, Piece | null>();
  for (const piece of changedPieces) changeByPieceId.set(piece.id, piece);
  for (const pieceId of deletedPieceIds) changeByPieceId.set(pieceId, null);

  const nextShards = shards.map((shard) => {
    if (!shard.some((piece) => changeByPieceId.has(piece.id))) return shard;
    return shard.flatMap((piece) => {
      const change = changeByPieceId.get(piece.id);
      changeByPieceId.delete(piece.id);
      return change === undefined ? piece : (change ?? []);
    });
  });

  const newPieces = [...changeByPieceId.values()].filter((piece) => piece !== null);
  if (newPieces.length > 0) {
    const tail = [...(nextShards.pop() ?? []), ...newPieces];
    for (let start = 0; start < tail.length; start += MAX_SHARD_SIZE) {
      nextShards.push(tail.slice(start, start + MAX_SHARD_SIZE));
    }
  }
  return nextShards;
}
