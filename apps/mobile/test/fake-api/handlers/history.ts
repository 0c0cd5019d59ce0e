import { randomUUID } from 'node:crypto';
import type { ClosetHistory, PieceValue, ValueMovement, ValueSnapshot } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { defineFeatureState, getOwnedCloset, getOwnedPiece, type FakeState } from '../fake-state';

/** Canned responses: the fake does not compute history. */
export const getFakeHistory = defineFeatureState(() => ({
  closetHistory: buildClosetHistory([]),
  pieceValues: [] as PieceValue[],
}));

export function buildSnapshot(
  date: string,
  totalEstimateCents: number | null,
  overrides: Partial<ValueSnapshot> = {},
): ValueSnapshot {
  return {
    id: randomUUID(),
    closetId: randomUUID(),
    date,
    totalEstimateCents,
    totalPaidCents: totalEstimateCents === null ? null : 20_000,
    isPaidApproximate: false,
    pieceCount: 1,
    valuedCount: totalEstimateCents === null ? 0 : 1,
    limitedCount: 0,
    unconfirmedCount: 0,
    ...overrides,
  };
}

/** Every range covers all of the snapshots. */
export function buildClosetHistory(
  snapshots: ValueSnapshot[],
  movement: ValueMovement | null = null,
): ClosetHistory {
  const range = { startDate: snapshots[0]?.date ?? null, movement };
  return { snapshots, ranges: { '1M': range, '6M': range, '1Y': range, All: range } };
}

function countUnsoldPieces(state: FakeState, closetId: string): number {
  return state.pieces.filter((piece) => piece.closetId === closetId && piece.list !== 'sold')
    .length;
}

export const historyHandlers: FakeHandlers = {
  getClosetHistory({ params }, { state, user }) {
    getOwnedCloset(state, user, params.closetId);
    return getFakeHistory(state).closetHistory;
  },
  getPieceHistory({ params }, { state, user }) {
    getOwnedPiece(state, user, params.pieceId);
    return { values: getFakeHistory(state).pieceValues };
  },
  startClosetRefresh: ({ params }, { state }) => ({
    status: 'running',
    completedCount: 0,
    totalCount: countUnsoldPieces(state, params.closetId),
  }),
  getClosetRefresh({ params }, { state }) {
    const totalCount = countUnsoldPieces(state, params.closetId);
    return { status: 'finished', completedCount: totalCount, totalCount };
  },
  cancelClosetRefresh: () => ({}),
};
