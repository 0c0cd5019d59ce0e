import { randomUUID } from 'node:crypto';
import type {
  Closet,
  ErrorCode,
  ErrorResponse,
  ExchangeRate,
  Piece,
  Source,
  TokenPair,
  User,
} from '@worthrobe/contract';
import { buildCloset, buildUser } from './fixtures';

/** Tests and handlers change this directly; the next pull reports whatever differs. */
export interface FakeState {
  users: User[];
  closets: Closet[];
  pieces: Piece[];
  sources: Source[];
  photosByKey: Map<string, Buffer>;
  ratesByCurrency: Record<string, ExchangeRate>;
  signInCodesByEmail: Map<string, string>;
  userIdsByAccessToken: Map<string, string>;
  userIdsByRefreshToken: Map<string, string>;
  syncPageSize: number;
}

/** A handler throws this to answer with an error response. */
export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: ErrorResponse['error']['fields'],
  ) {
    super(`The fake API refused the request with ${code}`);
  }
}

export function createFakeState(): FakeState {
  return {
    users: [],
    closets: [],
    pieces: [],
    sources: [],
    photosByKey: new Map(),
    ratesByCurrency: { EUR: { usdPerUnit: '1.1', rateDate: '2026-01-05' } },
    signInCodesByEmail: new Map(),
    userIdsByAccessToken: new Map(),
    userIdsByRefreshToken: new Map(),
    syncPageSize: 500,
  };
}

/** Gives a feature its own data, created once for each fake API. */
export function defineFeatureState<Data>(createData: () => Data): (state: FakeState) => Data {
  const dataByState = new WeakMap<FakeState, Data>();
  return (state) => {
    const data = dataByState.get(state) ?? createData();
    dataByState.set(state, data);
    return data;
  };
}

export function addAccount(
  state: FakeState,
  overrides: Partial<User> = {},
): { user: User; closet: Closet } {
  const user = buildUser(overrides);
  const closet = buildCloset({ ownerId: user.id });
  state.users.push(user);
  state.closets.push(closet);
  return { user, closet };
}

export function issueTokens(state: FakeState, userId: string): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  state.userIdsByAccessToken.set(tokens.accessToken, userId);
  state.userIdsByRefreshToken.set(tokens.refreshToken, userId);
  return tokens;
}

export function listOwnedClosets(state: FakeState, user: User): Closet[] {
  return state.closets.filter((closet) => closet.ownerId === user.id);
}

export function listOwnedPieces(state: FakeState, user: User): Piece[] {
  const closetIds = listOwnedClosets(state, user).map((closet) => closet.id);
  return state.pieces.filter((piece) => closetIds.includes(piece.closetId));
}

/** Throws `not_found` when no item has the id. */
export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) throw new FakeApiError('not_found');
  return item;
}

export function getOwnedCloset(state: FakeState, user: User, closetId: string): Closet {
  return getById(listOwnedClosets(state, user), closetId);
}

export function getOwnedPiece(state: FakeState, user: User, pieceId: string): Piece {
  return getById(listOwnedPieces(state, user), pieceId);
}
