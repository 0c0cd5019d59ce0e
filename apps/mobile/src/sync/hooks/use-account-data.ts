import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Closet, Piece, Source, User } from '@worthrobe/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { readPieceSources } from '../cache/account-cache';
import { findPiece } from '../engine/account-view';
import { getSourcesQueryKey } from '../query-keys';
import { useAccountView } from './use-account-view';
import { useSyncRuntime } from './use-sync-runtime';

const NO_CLOSETS: Closet[] = [];
const NO_PIECES: Piece[] = [];

export function useOptionalUser(): User | null {
  return useAccountView((view) => view.user) ?? null;
}

/** For screens that need a signed-in user. */
export function useUser(): User {
  const runtime = useSyncRuntime();
  return useOptionalUser() ?? runtime.getAccount().engine.getView().user;
}

/** Oldest first. */
export function useClosets(): Closet[] {
  return useAccountView((view) => view.closets) ?? NO_CLOSETS;
}

/** Null only before the first pull. */
export function useSelectedCloset(): Closet | null {
  const closets = useClosets();
  const { closetId } = useStore(useSyncRuntime().getAccount().selectionStore);
  return closets.find((closet) => closet.id === closetId) ?? closets[0] ?? null;
}

export function useSelectCloset(): (closetId: string) => void {
  return useSyncRuntime().getAccount().selectCloset;
}

/** In no particular order. Without `closetId`, the pieces of every closet. */
export function usePieces(closetId?: string): readonly Piece[] {
  const pieces = useAccountView((view) => view.pieces) ?? NO_PIECES;
  return useMemo(
    () => (closetId === undefined ? pieces : pieces.filter((piece) => piece.closetId === closetId)),
    [pieces, closetId],
  );
}

export function usePiece(pieceId: string | undefined): Piece | undefined {
  return useAccountView((view) =>
    pieceId === undefined ? undefined : findPiece(view.pieces, pieceId),
  );
}

/** Read from the phone's storage, so it works offline. */
export function usePieceSources(pieceId: string): UseQueryResult<Source[]> {
  const { databases } = useSyncRuntime();
  return useQuery({
    queryKey: getSourcesQueryKey(pieceId),
    queryFn: () => readPieceSources(databases.cache, pieceId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
