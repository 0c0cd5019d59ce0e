import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { emptyResponseSchema } from './primitives';
import { timeZoneSchema, userSchema } from './users';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address.').max(254, 'That e-mail address is too long.'));

const signInCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `Enter the ${LIMITS.signInCodeLength}-digit code.`,
  );

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const authEndpoints = {
  requestSignInCode: defineEndpoint({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a single-use sign-in code by e-mail',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  signIn: defineEndpoint({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Exchange a sign-in code for tokens; the first sign-in creates the account',
    access: 'public',
    body: z.object({
      email: emailSchema,
      signInCode: signInCodeSchema,
      timeZone: timeZoneSchema.optional(),
    }),
    response: tokenPairSchema.extend({ user: userSchema }),
  }),
  refreshSession: defineEndpoint({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token and issue a new access token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the session of a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: emptyResponseSchema,
  }),
};
