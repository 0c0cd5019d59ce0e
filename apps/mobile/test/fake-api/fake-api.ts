import {
  HTTP_STATUS_BY_ERROR_CODE,
  IDEMPOTENCY_KEY_HEADER,
  type Closet,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type ErrorCode,
  type ErrorResponse,
  type Piece,
  type Source,
  type User,
  type ValidatedRequest,
} from '@worthrobe/contract';
import { computeEstimate } from '@worthrobe/valuation';
import type { Session } from '../../src/state/session-store';
import type { NetworkRequest, NetworkResponse } from '../support/fake-native/phone-state';
import type { FakeHandlers } from './fake-handlers';
import {
  addAccount,
  createFakeState,
  FakeApiError,
  issueTokens,
  type FakeState,
} from './fake-state';
import { buildPiece, buildSource, FIXTURE_TIMESTAMP } from './fixtures';
import { defaultHandlers } from './handlers';
import { findRoute, parseRequest, type ParsedRequest } from './request-parsing';

/** An in-memory implementation of the REST interface, with one account to begin with. */
export interface FakeApi {
  state: FakeState;
  user: User;
  closet: Closet;
  /** Assign to a handler to replace it for one test. */
  handlers: FakeHandlers;
  handleRequest: (request: NetworkRequest) => Promise<NetworkResponse>;
  createSession(user?: User): Session;
  /** Adds a piece to `closet`. With sources, its estimate is computed from them. */
  addPiece(overrides?: Partial<Piece>, sources?: Partial<Source>[]): Piece;
  /** Makes an endpoint answer with an error until the returned function is called. */
  failEndpoint(name: EndpointName, errorCode: ErrorCode): () => void;
  /** The validated requests that reached an endpoint's handler, in order. */
  getRequests<Name extends EndpointName>(name: Name): ValidatedRequest<Endpoints[Name]>[];
}

type UntypedHandler = (request: ParsedRequest, context: object) => unknown;

function authenticate(
  state: FakeState,
  endpoint: Endpoint,
  request: NetworkRequest,
): User | undefined {
  if (endpoint.access === 'public') return undefined;
  const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
  const user = state.users.find(({ id }) => id === state.userIdsByAccessToken.get(accessToken));
  if (user === undefined) throw new FakeApiError('unauthenticated');
  if (endpoint.access === 'moderator' && user.role !== 'moderator') {
    throw new FakeApiError('forbidden');
  }
  return user;
}

function createResponse({ response }: Endpoint, result: unknown): NetworkResponse {
  if ('mediaType' in response) {
    const headers = { 'content-type': response.mediaType };
    return { status: 200, headers, body: result as Buffer | string };
  }
  return { status: 200, body: JSON.stringify(response.parse(result)) };
}

function createErrorResponse(error: unknown): NetworkResponse {
  if (!(error instanceof FakeApiError)) throw error;
  const { code, message, fields } = error;
  const body: ErrorResponse = { error: { code, message, fields } };
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], body: JSON.stringify(body) };
}

/** A handler that throws anything but a FakeApiError appears to the app as a network failure. */
export function createFakeApi(userOverrides: Partial<User> = {}): FakeApi {
  const state = createFakeState();
  const { user, closet } = addAccount(state, userOverrides);
  const handlers = { ...defaultHandlers };
  const receivedRequests: { name: EndpointName; request: ParsedRequest }[] = [];
  const errorCodesByEndpoint = new Map<EndpointName, ErrorCode>();
  const responsesByIdempotencyKey = new Map<string | undefined, NetworkResponse>();

  async function dispatchRequest(networkRequest: NetworkRequest): Promise<NetworkResponse> {
    const route = findRoute(networkRequest);
    const { name, endpoint } = route;
    const caller = authenticate(state, endpoint, networkRequest);
    const request = parseRequest(route, networkRequest);
    const idempotencyKey = networkRequest.headers[IDEMPOTENCY_KEY_HEADER.toLowerCase()];
    const recordedResponse = responsesByIdempotencyKey.get(idempotencyKey);
    if (recordedResponse !== undefined) return recordedResponse;

    receivedRequests.push({ name, request });
    const errorCode = errorCodesByEndpoint.get(name);
    if (errorCode !== undefined) throw new FakeApiError(errorCode);
    const handler = handlers[name] as UntypedHandler | undefined;
    if (handler === undefined) throw new FakeApiError('not_found');

    const context = { state, user: caller, files: networkRequest.files };
    const response = createResponse(endpoint, await handler(request, context));
    if (idempotencyKey !== undefined) responsesByIdempotencyKey.set(idempotencyKey, response);
    return response;
  }

  return {
    state,
    user,
    closet,
    handlers,
    handleRequest: (request) => dispatchRequest(request).catch(createErrorResponse),
    createSession: (sessionUser = user) => ({
      user: sessionUser,
      tokens: issueTokens(state, sessionUser.id),
    }),
    addPiece(overrides = {}, sourceOverrides = []) {
      const piece = buildPiece({ closetId: closet.id, ...overrides });
      const sources = sourceOverrides.map((source) =>
        buildSource({ ...source, pieceId: piece.id }),
      );
      if (sources.length > 0) piece.estimate = computeEstimate(sources, FIXTURE_TIMESTAMP);
      state.pieces.push(piece);
      state.sources.push(...sources);
      return piece;
    },
    failEndpoint(name, errorCode) {
      errorCodesByEndpoint.set(name, errorCode);
      return () => void errorCodesByEndpoint.delete(name);
    },
    getRequests: <Name extends EndpointName>(name: Name) =>
      receivedRequests
        .filter((received) => received.name === name)
        .map(({ request }) => request as ValidatedRequest<Endpoints[Name]>),
  };
}
