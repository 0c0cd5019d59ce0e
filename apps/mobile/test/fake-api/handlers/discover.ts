import { randomUUID } from 'node:crypto';
import type { Closet, Piece, PublicPiece, User } from '@worthrobe/contract';
import {
  computePublicTotals,
  isListedPublicly,
  normalizeSearchText,
  toPublicPiece,
} from '@worthrobe/valuation';
import type { FakeHandlers } from '../fake-handlers';
import { defineFeatureState, getById, listOwnedClosets, type FakeState } from '../fake-state';
import { buildPiece, FIXTURE_TIMESTAMP } from '../fixtures';

export const getDiscoverState = defineFeatureState(() => ({
  blockedUserIds: new Set<string>(),
  reasonsByClosetId: new Map<string, string>(),
}));

function isPublic(closet: Closet): boolean {
  return closet.visibility === 'public' && closet.hiddenReason === null;
}

function listVisibleClosets(state: FakeState): Closet[] {
  const { blockedUserIds } = getDiscoverState(state);
  return state.closets.filter((closet) => isPublic(closet) && !blockedUserIds.has(closet.ownerId));
}

function getOwner(state: FakeState, closet: Closet): User {
  return getById(state.users, closet.ownerId);
}

function getListedPieces(state: FakeState, closet: Closet): Piece[] {
  return state.pieces.filter((piece) => piece.closetId === closet.id && isListedPublicly(piece));
}

function getPublicPieces(state: FakeState, closet: Closet): PublicPiece[] {
  return getListedPieces(state, closet).map((piece) => toPublicPiece(piece, closet.showPnlPublic));
}

export const discoverHandlers: FakeHandlers = {
  listFeedPieces({ query: { search = '', category } }, { state }) {
    const pieces = listVisibleClosets(state)
      .flatMap((closet) =>
        getPublicPieces(state, closet).map((piece) => ({
          ...piece,
          ownerDisplayName: getOwner(state, closet).displayName,
        })),
      )
      .filter((piece) => piece.category === (category ?? piece.category))
      .filter((piece) => normalizeSearchText(piece.name).includes(normalizeSearchText(search)));
    return { pieces, nextCursor: null };
  },
  getPublicCloset({ params }, { state }) {
    const closet = getById(listVisibleClosets(state), params.closetId);
    return {
      id: closet.id,
      ownerDisplayName: getOwner(state, closet).displayName,
      totals: computePublicTotals(getListedPieces(state, closet), closet.showPnlPublic),
    };
  },
  listPublicPieces: ({ params }, { state }) => ({
    pieces: getPublicPieces(state, getById(listVisibleClosets(state), params.closetId)),
    nextCursor: null,
  }),
  saveToWishlist({ params, body }, { state, user }) {
    const visiblePieces = listVisibleClosets(state).flatMap((closet) =>
      getListedPieces(state, closet),
    );
    const { id: savedFromPieceId, name, brand, category } = getById(visiblePieces, params.pieceId);
    const closetId = body.closetId ?? listOwnedClosets(state, user)[0]!.id;
    const identity = { name, brand, category, purchasePriceCents: null, paidUsd: null };
    const copy = buildPiece({ ...identity, closetId, list: 'wishlist', savedFromPieceId });
    state.pieces.push(copy);
    return copy;
  },
  reportCloset({ params, body }, { state }) {
    getDiscoverState(state).reasonsByClosetId.set(params.closetId, body.reason);
    return {};
  },
  blockCollector({ body }, { state }) {
    getDiscoverState(state).blockedUserIds.add(getById(state.closets, body.closetId).ownerId);
    return {};
  },
  listBlocks: (_request, { state }) => ({
    blocks: [...getDiscoverState(state).blockedUserIds].map((id) => ({
      id,
      displayName: getById(state.users, id).displayName,
      createdAt: FIXTURE_TIMESTAMP,
    })),
  }),
  unblockCollector({ params }, { state }) {
    getDiscoverState(state).blockedUserIds.delete(params.blockId);
    return {};
  },
  listReportedClosets({ query }, { state }) {
    const closets = state.closets
      .map((closet) => {
        const reason = getDiscoverState(state).reasonsByClosetId.get(closet.id);
        const reports = reason ? [{ id: randomUUID(), reason, createdAt: FIXTURE_TIMESTAMP }] : [];
        return {
          closetId: closet.id,
          ownerDisplayName: getOwner(state, closet).displayName,
          isVisible: isPublic(closet),
          hiddenReason: closet.hiddenReason,
          openReportCount: reports.length,
          reports,
        };
      })
      .filter((closet) =>
        query.state === 'hidden' ? closet.hiddenReason !== null : closet.openReportCount > 0,
      );
    return { closets, totalCount: closets.length, nextCursor: null };
  },
  hideCloset({ params, body }, { state }) {
    getById(state.closets, params.closetId).hiddenReason = body.reason;
    getDiscoverState(state).reasonsByClosetId.delete(params.closetId);
    return {};
  },
  unhideCloset({ params }, { state }) {
    getById(state.closets, params.closetId).hiddenReason = null;
    return {};
  },
  dismissReports({ params }, { state }) {
    getDiscoverState(state).reasonsByClosetId.delete(params.closetId);
    return {};
  },
};
