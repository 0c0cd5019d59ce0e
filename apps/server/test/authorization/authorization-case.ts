import type { EndpointName, Piece } from '@worthrobe/contract';
import type { TestAccount } from '../support/test-account';
import type { RawRequest } from '../support/test-client';
import type { TestServer } from '../support/test-server';

export interface AuthorizationFixture {
  server: TestServer;
  /** A member with one private closet, new for each test. */
  owner: TestAccount;
  piece: Piece;
}

type RequestBuilder = (fixture: AuthorizationFixture) => RawRequest | Promise<RawRequest>;

export type AuthorizationCase =
  /** Needs no token. */
  | { kind: 'public' }
  /** The request names no resource of another user, so it has no non-owner. */
  | { kind: 'caller-only' }
  /** Any other user gets 404 for the request, which succeeds for the owner. */
  | { kind: 'owner'; buildRequest: RequestBuilder }
  /** Another user gets 404 for the request until the owner makes the closet public. */
  | { kind: 'public-closet'; buildRequest: RequestBuilder }
  /** A collector gets 403. */
  | { kind: 'moderator' };

export type AuthorizationCases = Partial<Record<EndpointName, AuthorizationCase>>;
