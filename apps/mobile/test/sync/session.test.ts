import { createFakeApi, type FakeApi } from '../fake-api';
import { phoneState, type NetworkResponse } from '../support/fake-native/phone-state';
import {
  buildNewPiece,
  launchRuntime,
  startSignedInRuntime,
  waitUntil,
  type TestRuntime,
} from './runtime-support';

let api: FakeApi;
let runtime: TestRuntime;

beforeEach(async () => {
  api = createFakeApi();
  api.addPiece({ name: 'Private piece' }, [{}]);
  runtime = await startSignedInRuntime(api);
});

const getCurrentUser = (): Promise<unknown> => runtime.client.call('getCurrentUser', {});
const isSignedIn = (): boolean => runtime.sessionStore.getState().session !== null;
const expireAccessTokens = (): void => api.state.userIdsByAccessToken.clear();

async function revokeSession(): Promise<void> {
  expireAccessTokens();
  api.state.userIdsByRefreshToken.clear();
  await runtime.sync();
  await waitUntil(() => runtime.device.imageCache.clearCache.mock.calls.length > 0);
}

describe('an expired access token', () => {
  beforeEach(expireAccessTokens);

  it('causes one refresh for all requests in flight', async () => {
    const users = await Promise.all([getCurrentUser(), getCurrentUser(), getCurrentUser()]);

    expect(users).toEqual([api.user, api.user, api.user]);
    expect(api.getRequests('refreshSession')).toHaveLength(1);
  });

  it('is replaced in storage', async () => {
    await getCurrentUser();
    await (await launchRuntime()).sync();

    expect(api.getRequests('refreshSession')).toHaveLength(1);
  });

  it('signs out when the request is refused again after the refresh', async () => {
    api.failEndpoint('getCurrentUser', 'unauthenticated');
    await expect(getCurrentUser()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(runtime.sessionStore.getState()).toEqual({ session: null, signOutReason: 'expired' });
  });

  it.each<[string, () => unknown]>([
    [
      'a network failure',
      () => (api.handlers.refreshSession = () => Promise.reject(new Error('Reset'))),
    ],
    ['a server error', () => api.failEndpoint('refreshSession', 'internal_error')],
    ['a rate limit', () => api.failEndpoint('refreshSession', 'rate_limited')],
  ])('stays signed in when the refresh meets %s', async (_description, breakRefresh) => {
    breakRefresh();
    await expect(getCurrentUser()).rejects.toThrow();

    expect(isSignedIn()).toBe(true);
  });
});

describe('a forced sign-out', () => {
  beforeEach(async () => {
    api.failEndpoint('createPiece', 'service_unavailable');
    await runtime.writes.createPiece(buildNewPiece(api));
    await revokeSession();
  });

  it("keeps the unsent changes for the account's next sign-in", async () => {
    await runtime.signInAs(api.user.email);

    expect(runtime.view.pieces.map((piece) => piece.name)).toEqual(['Private piece', 'Flap bag']);
  });

  it('shows another account none of them', async () => {
    await runtime.signInAs('other@example.com');

    expect(runtime.view).toMatchObject({ pieces: [], outboxEntries: [] });
  });
});

describe('signing out', () => {
  it('erases all stored data, unsent changes included', async () => {
    phoneState.isOnline = false;
    await runtime.writes.createPiece(buildNewPiece(api));
    await runtime.signOut();

    expect([...phoneState.asyncStorage, ...phoneState.secureStorage]).toEqual([]);
    expect(runtime.device.imageCache.clearCache).toHaveBeenCalled();
  });

  it('deletes exported files', async () => {
    const uri = await runtime.device.fileSystem.writeTemporaryFile('pieces.csv', 'name,price');
    await runtime.signOut();

    expect(phoneState.files.has(uri)).toBe(false);
  });

  it('removes the queries that screens cached', async () => {
    runtime.queryClient.setQueryData(['store', 'status'], 'active');
    await runtime.signOut();

    expect(runtime.queryClient.getQueryData(['store', 'status'])).toBeUndefined();
  });

  it("does not repeat the previous account's request with the next account's token", async () => {
    let resolveResponse = (_response: NetworkResponse): void => undefined;
    phoneState.handleRequest = () => new Promise((resolve) => (resolveResponse = resolve));
    const deletion = runtime.client.call('deleteAccount', {});
    await waitUntil(() => phoneState.requests.at(-1)?.method === 'DELETE');
    phoneState.handleRequest = api.handleRequest;
    await runtime.signOut();
    await runtime.signInAs('other@example.com');
    resolveResponse({
      status: 401,
      body: JSON.stringify({ error: { code: 'unauthenticated', message: '' } }),
    });

    await expect(deletion).rejects.toMatchObject({ code: 'cancelled' });
    expect(api.getRequests('deleteAccount')).toEqual([]);
  });
});

describe('a keychain that cannot be read', () => {
  beforeEach(async () => {
    api.failEndpoint('createPiece', 'service_unavailable');
    await runtime.writes.createPiece(buildNewPiece(api));
    const { device } = runtime;
    jest.spyOn(device.secureStorage, 'getItem').mockRejectedValue(new Error('Decryption failed'));
    runtime = await launchRuntime(device);
  });

  it('starts the app signed out', () => {
    expect(isSignedIn()).toBe(false);
  });

  it('loses no unsent change', async () => {
    await runtime.signInAs(api.user.email);

    expect(runtime.view.pieces.map((piece) => piece.name)).toContain('Flap bag');
  });
});

it('starts signed out after a reinstall that left tokens in the keychain', async () => {
  phoneState.asyncStorage.clear();
  runtime = await launchRuntime();

  expect(isSignedIn()).toBe(false);
});

it.each([
  [401, 'invalid_response'],
  [200, 'invalid_response'],
  [502, 'service_unavailable'],
])(
  "reports a proxy's HTML page with status %i as %s, and stays signed in",
  async (status, code) => {
    phoneState.handleRequest = () => ({ status, body: '<html></html>' });

    await expect(getCurrentUser()).rejects.toMatchObject({ code });
    expect(isSignedIn()).toBe(true);
  },
);

it('is offline while the server does not respond, and online once it does', async () => {
  phoneState.isOnline = false;
  await runtime.sync();
  expect(runtime.connectivityStore.getState().isServerReachable).toBe(false);

  phoneState.isOnline = true;
  await runtime.sync();
  expect(runtime.connectivityStore.getState().isServerReachable).toBe(true);
});
