import { randomUUID } from 'node:crypto';
import type { Piece, Source } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { defineFeatureState, listOwnedClosets, listOwnedPieces } from '../fake-state';

/** What a client that holds a cursor has received, as JSON. */
interface Checkpoint {
  account: string;
  piecesById: Map<string, string>;
}

const getCheckpointsByCursor = defineFeatureState(() => new Map<string, Checkpoint>());

export const pullChanges: NonNullable<FakeHandlers['pullChanges']> = (
  { query: { cursor } },
  { state, user },
) => {
  const listSources = (piece: Piece): Source[] =>
    state.sources.filter((source) => source.pieceId === piece.id);
  const serializePiece = (piece: Piece): string => JSON.stringify([piece, listSources(piece)]);

  const checkpoint = getCheckpointsByCursor(state).get(cursor ?? '');
  const piecesById = new Map(checkpoint?.piecesById);
  const ownedPieces = listOwnedPieces(state, user);
  const ownedIds = new Set(ownedPieces.map((piece) => piece.id));
  const deletedPieceIds = [...piecesById.keys()].filter((pieceId) => !ownedIds.has(pieceId));
  const changed = ownedPieces.filter((piece) => piecesById.get(piece.id) !== serializePiece(piece));
  const pieces = changed.slice(0, state.syncPageSize);
  const account = { user, closets: listOwnedClosets(state, user) };
  const hasChanges =
    pieces.length + deletedPieceIds.length > 0 || checkpoint?.account !== JSON.stringify(account);

  for (const pieceId of deletedPieceIds) piecesById.delete(pieceId);
  for (const piece of pieces) piecesById.set(piece.id, serializePiece(piece));
  const nextCursor = hasChanges || cursor === undefined ? randomUUID() : cursor;
  getCheckpointsByCursor(state).set(nextCursor, { account: JSON.stringify(account), piecesById });

  return {
    account: hasChanges ? account : null,
    pieces,
    sources: pieces.flatMap(listSources),
    deletedPieceIds,
    cursor: nextCursor,
    hasMore: changed.length > pieces.length,
    isReset: cursor !== undefined && checkpoint === undefined,
  };
};

export const syncHandlers: FakeHandlers = { pullChanges };
