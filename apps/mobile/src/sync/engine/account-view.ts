import { replaceEqualDeep } from '@tanstack/query-core';
import type { Closet, Piece, User } from '@worthrobe/contract';
import type { ServerData } from '../cache/account-cache';
import { applyChangeToPiece } from '../outbox/optimistic-piece';
import type { OutboxEntry } from '../outbox/outbox-entry';

/** What screens show: the server's data with the outbox applied. */
export interface AccountView {
  user: User;
  closets: Closet[];
  pieces: readonly Piece[];
  hasSynced: boolean;
  outboxEntries: readonly OutboxEntry[];
}

export function findPiece(pieces: readonly Piece[], pieceId: string): Piece | undefined {
  return pieces.find((piece) => piece.id === pieceId);
}

function applyEntriesToAccount(
  serverData: ServerData,
  entries: readonly OutboxEntry[],
): Pick<AccountView, 'user' | 'closets'> {
  let { user, closets } = serverData;
  for (const { change } of entries) {
    if (change.type === 'updateUser') user = { ...user, ...change.body };
    if (change.type === 'updateCloset') {
      closets = closets.map((closet) =>
        closet.id === change.targetId ? { ...closet, ...change.body } : closet,
      );
    }
  }
  return { user, closets };
}

/**
 * Returns a function that builds successive views. Whatever did not change keeps its identity from
 * one view to the next, so that an edit renders one row.
 */
export function createViewBuilder(): (
  serverData: ServerData,
  outboxEntries: readonly OutboxEntry[],
) => AccountView {
  let previousView: AccountView | undefined;
  let previousEditedPieces = new Map<string, Piece | undefined>();

  function applyEntriesToPieces(serverPieces: Piece[], entries: readonly OutboxEntry[]): Piece[] {
    const editedPieces = new Map<string, Piece | undefined>();
    if (entries.length === 0) {
      previousEditedPieces = editedPieces;
      return serverPieces;
    }

    const targetIds = new Set(entries.map((entry) => entry.change.targetId));
    const pieces: Piece[] = [];
    serverPieces.forEach((piece) => {
      if (targetIds.has(piece.id)) editedPieces.set(piece.id, piece);
      else pieces.push(piece);
    });
    for (const entry of entries) {
      const { targetId } = entry.change;
      editedPieces.set(targetId, applyChangeToPiece(editedPieces.get(targetId), entry));
    }
    for (const [pieceId, editedPiece] of editedPieces) {
      const piece = replaceEqualDeep(previousEditedPieces.get(pieceId), editedPiece);
      editedPieces.set(pieceId, piece);
      if (piece !== undefined) pieces.push(piece);
    }
    previousEditedPieces = editedPieces;
    return pieces;
  }

  return (serverData, outboxEntries) => {
    const appliedEntries = outboxEntries.filter((entry) => entry.status !== 'rejected');
    const { user, closets } = applyEntriesToAccount(serverData, appliedEntries);
    const serverPieces = ([] as Piece[]).concat(...serverData.shards);
    previousView = {
      user: replaceEqualDeep(previousView?.user, user),
      closets: replaceEqualDeep(previousView?.closets, closets),
      pieces: applyEntriesToPieces(serverPieces, appliedEntries),
      hasSynced: serverData.hasSynced,
      outboxEntries,
    };
    return previousView;
  };
}
