import { randomUUID } from 'node:crypto';
import type { NewPiece, Piece, TokenPair, User } from '@worthrobe/contract';
import { createTestClient, type TestClient } from '../../../server/test/support/test-client';
import { nodeGlobals } from './node-globals';
import type { ServerUrls } from './server-process';

export type AccountOptions = Partial<Pick<User, 'role' | 'membership'>> & { email?: string };

/** An account on the real server, with a REST client of its own that bypasses the app. */
export interface ServerAccount extends TestClient {
  email: string;
  session: { user: User; tokens: TokenPair };
  closetId: string;
  shopUrl: string;
  createPiece(fields?: Partial<NewPiece>): Promise<Piece>;
}

export const generateEmail = (): string => `collector-${randomUUID()}@example.com`;

export async function fetchJson<Result>(url: string, init?: RequestInit): Promise<Result> {
  const response = await nodeGlobals.fetch(url, init);
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

export async function fetchSignInCode({ controlUrl }: ServerUrls, email: string): Promise<string> {
  const url = `${controlUrl}/sign-in-code?email=${encodeURIComponent(email)}`;
  return (await fetchJson<{ signInCode: string }>(url)).signInCode;
}

/** Starts a session for `email`, creating the account if it is new. */
export async function signInAccount(
  urls: ServerUrls,
  { email = generateEmail(), ...userFields }: AccountOptions = {},
): Promise<ServerAccount> {
  const { user, closetId, ...tokens } = await fetchJson<
    TokenPair & { user: User; closetId: string }
  >(`${urls.controlUrl}/users`, { method: 'POST', body: JSON.stringify({ email, ...userFields }) });
  const client = createTestClient(
    (path, init) => nodeGlobals.fetch(urls.serverUrl + path, init),
    async () => tokens.accessToken,
  );
  return {
    ...client,
    email,
    session: { user, tokens },
    closetId,
    shopUrl: urls.shopUrl,
    createPiece: (fields) =>
      client.call('createPiece', {
        body: { closetId, name: 'Test piece', category: 'sneakers', condition: 'new', ...fields },
      }),
  };
}
