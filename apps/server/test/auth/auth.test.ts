import { randomUUID } from 'node:crypto';
import type { ErrorResponse, TokenPair } from '@worthrobe/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { createAccessToken } from '../../src/modules/auth/tokens';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { anonymous } = server;

const MINUTE_MS = 60_000;
const SESSION_LIFETIME_MS = 180 * 24 * 60 * MINUTE_MS;
const PLAIN_REFRESH_ERROR = { code: 'unauthenticated', message: expect.any(String) as string };

afterEach(() => server.setTime(null));

async function requestCode(
  email = `${randomUUID()}@example.com`,
): Promise<{ email: string; signInCode: string }> {
  await anonymous.call('requestSignInCode', { body: { email } });
  return { email, signInCode: server.sentMails.at(-1)!.text.match(/\d{6}/)![0] };
}

function getWrongCode(signInCode: string): string {
  return signInCode === '000000' ? '000001' : '000000';
}

async function signIn(): Promise<TokenPair> {
  return anonymous.call('signIn', { body: await requestCode() });
}

function refreshSession({ refreshToken }: TokenPair): Promise<TokenPair> {
  return anonymous.call('refreshSession', { body: { refreshToken } });
}

function toHeaders({ accessToken }: Pick<TokenPair, 'accessToken'>): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

async function getStatusWithToken(tokens: Pick<TokenPair, 'accessToken'>): Promise<number> {
  return (await anonymous.send('getCurrentUser', { headers: toHeaders(tokens) })).status;
}

async function deleteAccount(tokens: TokenPair): Promise<void> {
  await anonymous.call('deleteAccount', { headers: toHeaders(tokens) });
}

async function getRefreshError({ refreshToken }: TokenPair): Promise<ErrorResponse['error']> {
  const response = await anonymous.send('refreshSession', { body: { refreshToken } });
  return ((await response.json()) as ErrorResponse).error;
}

describe('the first sign-in', () => {
  it('creates a free collector whose name does not come from the address', async () => {
    const { user } = await anonymous.call('signIn', { body: await requestCode() });

    expect(user).toMatchObject({
      role: 'collector',
      membership: 'free',
      displayName: expect.stringMatching(/^Collector \d{4}$/),
    });
  });

  it('creates one private closet named My Closet', async () => {
    const { closets } = await anonymous.call('listClosets', { headers: toHeaders(await signIn()) });

    expect(closets).toMatchObject([
      { name: 'My Closet', visibility: 'private', showPnlPublic: false },
    ]);
  });

  it.each([
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ['Mars/Olympus', 'UTC'],
  ])('stores the time zone %s as %s', async (timeZone, expected) => {
    const { user } = await anonymous.call('signIn', {
      body: { ...(await requestCode()), timeZone },
    });

    expect(user.timeZone).toBe(expected);
  });
});

describe('a sign-in code', () => {
  it('signs in to the same account whatever the case of the address', async () => {
    const { user } = await server.createAccount();

    const response = await anonymous.call('signIn', {
      body: await requestCode(user.email.toUpperCase()),
    });

    expect(response.user.id).toBe(user.id);
  });

  it('works once among parallel requests', async () => {
    const body = await requestCode();

    const responses = await Promise.all([1, 2, 3, 4].map(() => anonymous.send('signIn', { body })));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('expires after 10 minutes', async () => {
    const body = await requestCode();
    server.setTime(new Date(Date.now() + 10 * MINUTE_MS));

    expect((await anonymous.callForError('signIn', { body })).code).toBe('invalid_sign_in_code');
  });

  it('does not work for another address', async () => {
    const { signInCode } = await requestCode();

    const response = await anonymous.send('signIn', {
      body: { email: 'other@example.com', signInCode },
    });

    expect(response.status).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i parallel wrong attempts gets status %i', async (attemptCount, expected) => {
    const body = await requestCode();
    const wrongBody = { ...body, signInCode: getWrongCode(body.signInCode) };
    await Promise.all(
      Array.from({ length: attemptCount }, () => anonymous.send('signIn', { body: wrongBody })),
    );

    expect((await anonymous.send('signIn', { body })).status).toBe(expected);
  });

  it('is refused with Retry-After on the sixth request for one address', async () => {
    const { email } = await requestCode();
    await Promise.all([2, 3, 4, 5].map(() => requestCode(email)));

    const response = await anonymous.send('requestSignInCode', { body: { email } });

    expect([response.status, response.headers.has('Retry-After')]).toEqual([429, true]);
  });
});

describe('an access token', () => {
  it('expires after 15 minutes', async () => {
    const tokens = await signIn();
    server.setTime(new Date(Date.now() + 15 * MINUTE_MS));

    expect(await getStatusWithToken(tokens)).toBe(401);
  });

  it('is refused when another secret signed it', async () => {
    const { user, refreshToken } = await server.createAccount();
    const claims = { authSubject: user.authSubject, sessionId: refreshToken.split('.')[0]! };
    const accessToken = createAccessToken('x'.repeat(32), claims, new Date());

    expect(await getStatusWithToken({ accessToken })).toBe(401);
  });

  it('stops working at sign-out', async () => {
    const tokens = await signIn();
    await anonymous.call('signOut', { body: { refreshToken: tokens.refreshToken } });

    expect(await getStatusWithToken(tokens)).toBe(401);
  });
});

describe('a refresh token', () => {
  it('rotates', async () => {
    const tokens = await signIn();

    expect((await refreshSession(tokens)).refreshToken).not.toBe(tokens.refreshToken);
  });

  it('gives a working access token', async () => {
    expect(await getStatusWithToken(await refreshSession(await signIn()))).toBe(200);
  });

  it('returns the same successor when its response was lost', async () => {
    const tokens = await signIn();
    const lost = await refreshSession(tokens);

    expect((await refreshSession(tokens)).refreshToken).toBe(lost.refreshToken);
  });

  it('revokes the session when it is two rotations old', async () => {
    const oldest = await signIn();
    const newest = await refreshSession(await refreshSession(oldest));

    await anonymous.send('refreshSession', { body: { refreshToken: oldest.refreshToken } });

    expect(await getStatusWithToken(newest)).toBe(401);
  });

  it('is refused with a changed generation', async () => {
    const refreshToken = (await signIn()).refreshToken.replace('.0.', '.1.');

    expect((await anonymous.send('refreshSession', { body: { refreshToken } })).status).toBe(401);
  });

  it('expires after 180 days without use', async () => {
    const { refreshToken } = await signIn();
    server.setTime(new Date(Date.now() + SESSION_LIFETIME_MS));

    expect((await anonymous.send('refreshSession', { body: { refreshToken } })).status).toBe(401);
  });
});

describe('a refused refresh', () => {
  it('says so when the account was deleted from another session', async () => {
    const email = `${randomUUID()}@example.com`;
    const tokens = await anonymous.call('signIn', { body: await requestCode(email) });
    await deleteAccount(await anonymous.call('signIn', { body: await requestCode(email) }));

    expect(await getRefreshError(tokens)).toMatchObject({
      code: 'unauthenticated',
      isAccountDeleted: true,
    });
  });

  it('reports no deletion for a revoked session of a live account', async () => {
    const tokens = await signIn();
    await anonymous.call('signOut', { body: { refreshToken: tokens.refreshToken } });
    await deleteAccount(await signIn());

    expect(await getRefreshError(tokens)).toEqual(PLAIN_REFRESH_ERROR);
  });

  it('reports no deletion for an expired session', async () => {
    const tokens = await signIn();
    server.setTime(new Date(Date.now() + SESSION_LIFETIME_MS));

    expect(await getRefreshError(tokens)).toEqual(PLAIN_REFRESH_ERROR);
  });
});

describe('the cleanup of expired rows', () => {
  it('keeps a live session', async () => {
    const tokens = await signIn();

    await server.runScheduledJob('delete_expired_auth_rows');

    expect(await getStatusWithToken(tokens)).toBe(200);
  });

  it("forgets a deleted account's session once it has expired", async () => {
    const tokens = await signIn();
    await deleteAccount(tokens);
    server.setTime(new Date(Date.now() + SESSION_LIFETIME_MS + MINUTE_MS));

    await server.runScheduledJob('delete_expired_auth_rows');

    expect(await getRefreshError(tokens)).toEqual(PLAIN_REFRESH_ERROR);
  });
});
