import { timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { computeKeyedHash } from '../../infrastructure/keyed-hash';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const ALGORITHM = 'HS256';

export interface AccessClaims {
  authSubject: string;
  sessionId: string;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

export function createAccessToken(secret: string, claims: AccessClaims, now: Date): string {
  const signToken = createSigner({
    key: secret,
    algorithm: ALGORITHM,
    clockTimestamp: now.getTime(),
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  return signToken({ sub: claims.authSubject, sid: claims.sessionId });
}

/** Synchronous, because Web Crypto would queue each request behind the photos in the thread pool. */
export function verifyAccessToken(
  secret: string,
  accessToken: string,
  now: Date,
): AccessClaims | null {
  const verifyToken = createVerifier({
    key: secret,
    algorithms: [ALGORITHM],
    clockTimestamp: now.getTime(),
  });
  try {
    const { sub, sid } = verifyToken(accessToken) as { sub: string; sid: string };
    return { authSubject: sub, sessionId: sid };
  } catch (error) {
    if (error instanceof TokenError) return null;
    throw error;
  }
}

/** Deterministic, so that a retry after a lost response can get the same successor. */
export function createRefreshToken(secret: string, claims: RefreshClaims): string {
  const body = `${claims.sessionId}.${claims.generation}`;
  return `${body}.${computeKeyedHash(secret, 'refresh_token', body)}`;
}

export function verifyRefreshToken(secret: string, refreshToken: string): RefreshClaims | null {
  const [sessionId = '', generation] = refreshToken.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const expected = Buffer.from(createRefreshToken(secret, claims));
  const actual = Buffer.from(refreshToken);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? claims : null;
}
