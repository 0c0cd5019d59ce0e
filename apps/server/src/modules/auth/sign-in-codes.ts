import { randomInt } from 'node:crypto';
import { LIMITS } from '@worthrobe/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { enforceRateLimit } from '../../http/rate-limit';
import type { Dependencies } from '../../infrastructure/dependencies';
import { computeKeyedHash } from '../../infrastructure/keyed-hash';
import { signInCodes } from './tables';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SEND_RATE_LIMITS = [
  { name: 'sign_in_codes', maxCount: 5, windowSeconds: 15 * 60 },
  { name: 'daily_sign_in_codes', maxCount: 20, windowSeconds: 24 * 60 * 60 },
];

function computeHashes(
  secret: string,
  email: string,
  signInCode: string,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeKeyedHash(secret, 'email', email),
    codeHash: computeKeyedHash(secret, 'sign_in_code', `${email}:${signInCode}`),
  };
}

/** The new code replaces any earlier one for the address. */
export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { config, database, clock, logger, mailer, rateLimiter } = dependencies;
  for (const rateLimit of SEND_RATE_LIMITS) await enforceRateLimit(rateLimiter, rateLimit, email);

  const digitCount = LIMITS.signInCodeLength;
  const signInCode = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  const row = {
    ...computeHashes(config.TOKEN_SECRET, email, signInCode),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  try {
    await mailer.sendMail({
      to: email,
      subject: `${signInCode} is your Worthrobe code`,
      text: [
        `Your Worthrobe sign-in code is ${signInCode}.`,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this e-mail.",
      ].join('\n\n'),
    });
  } catch (error) {
    logger.error({ error }, 'Sending a sign-in code failed');
    throw new ApiError('service_unavailable', 'The SMTP server did not accept the e-mail');
  }
}

export async function consumeSignInCode(
  { config, database, clock }: Dependencies,
  email: string,
  signInCode: string,
): Promise<void> {
  const { emailHash, codeHash } = computeHashes(config.TOKEN_SECRET, email, signInCode);
  const isCorrect = eq(signInCodes.codeHash, codeHash);
  // One statement counts the attempt and spends a correct code, so parallel requests gain nothing.
  const [attempt] = await database
    .update(signInCodes)
    .set({
      attemptCount: sql`case when ${isCorrect} then ${MAX_ATTEMPT_COUNT} else ${signInCodes.attemptCount} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ isCorrect: sql<boolean>`${isCorrect}` });
  if (!attempt?.isCorrect) {
    throw new ApiError('invalid_sign_in_code', 'signInCode is wrong, expired or already used');
  }
}
