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
  /** What `pieces` was built from. */
  shards: ServerData['shards'];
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

function applyEntriesToPieces(
  pieces: readonly Piece[],
  entries: readonly OutboxEntry[],
): readonly Piece[] {
  if (entries.length === 0) return pieces;
  const nextPieces = pieces.slice();
  for (const entry of entries) {
    const { targetId } = entry.change;
    const index = nextPieces.findIndex((piece) => piece.id === targetId);
    const piece = applyChangeToPiece(nextPieces[index], entry);
    if (piece !== undefined) nextPieces[index === -1 ? nextPieces.length : index] = piece;
    else if (index !== -1) nextPieces.splice(index, 1);
  }
  return nextPieces;
}

function listAppliedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return entries.filter((entry) => entry.status !== 'rejected');
}

/** Continues from `previous` when entries were only appended, so that an edit replaces one piece. */
function buildPieces(
  { shards }: ServerData,
  entries: readonly OutboxEntry[],
  previous: AccountView | undefined,
): readonly Piece[] {
  if (previous?.shards === shards) {
    const previousEntries = listAppliedEntries(previous.outboxEntries);
    if (previousEntries.every((entry, index) => entry.change === entries[index]?.change)) {
      return applyEntriesToPieces(previous.pieces, entries.slice(previousEntries.length));
    }
  }
  return applyEntriesToPieces(([] as Piece[]).concat(...shards), entries);
}

/** What did not change since `previous` keeps its identity, so that it does not render again. */
export function buildAccountView(
  serverData: ServerData,
  outboxEntries: readonly OutboxEntry[],
  previous?: AccountView,
): AccountView {
  const appliedEntries = listAppliedEntries(outboxEntries);
  const { user, closets } = applyEntriesToAccount(serverData, appliedEntries);
  return {
    user: replaceEqualDeep(previous?.user, user),
    closets: replaceEqualDeep(previous?.closets, closets),
    pieces: buildPieces(serverData, appliedEntries, previous),
    hasSynced: serverData.hasSynced,
    shards: serverData.shards,
    outboxEntries,
  };
}
