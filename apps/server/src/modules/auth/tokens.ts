import { timingSafeEqual } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { computeKeyedHash } from '../../infrastructure/keyed-hash';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface AccessClaims {
  authSubject: string;
  sessionId: string;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

export function createAccessToken(
  secret: string,
  claims: AccessClaims,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.authSubject)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000))
    .sign(Buffer.from(secret));
}

export async function verifyAccessToken(
  secret: string,
  accessToken: string,
  now: Date,
): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      Buffer.from(secret),
      { algorithms: ['HS256'], currentDate: now },
    );
    return { authSubject: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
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
