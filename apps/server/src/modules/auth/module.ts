import { endpoints } from '@worthrobe/contract';
import { lt } from 'drizzle-orm';
import { enforceRateLimit } from '../../http/rate-limit';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { Dependencies } from '../../infrastructure/dependencies';
import { scheduleJob } from '../../infrastructure/job-queue';
import { rateLimits } from '../../infrastructure/tables';
import { findOrCreateAccount } from './accounts';
import { createSession, refreshSession, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { deletedSessions, sessions, signInCodes } from './tables';

function enforceSignInRateLimit(
  { config, rateLimiter }: Dependencies,
  clientAddress: string,
): Promise<void> {
  const maxCount = config.SIGN_IN_REQUESTS_PER_HOUR_PER_IP;
  const rateLimit = { name: 'sign_in_requests', maxCount, windowSeconds: 60 * 60 };
  return enforceRateLimit(rateLimiter, rateLimit, clientAddress);
}

async function deleteExpiredAuthRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(deletedSessions).where(lt(deletedSessions.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

export const authModule: ServerModule = {
  routes: [
    defineRoute(endpoints.requestSignInCode, async ({ dependencies, body, clientAddress }) => {
      await enforceSignInRateLimit(dependencies, clientAddress);
      await sendSignInCode(dependencies, body.email);
      return {};
    }),
    defineRoute(endpoints.signIn, async ({ dependencies, body, clientAddress }) => {
      const { email, signInCode, timeZone } = body;
      await enforceSignInRateLimit(dependencies, clientAddress);
      await consumeSignInCode(dependencies, email, signInCode);
      const user = await findOrCreateAccount(dependencies, { email, timeZone });
      return { ...(await createSession(dependencies, user.id)), user };
    }),
    defineRoute(endpoints.refreshSession, ({ dependencies, body }) =>
      refreshSession(dependencies, body.refreshToken),
    ),
    defineRoute(endpoints.signOut, async ({ dependencies, body }) => {
      await revokeSession(dependencies, body.refreshToken);
      return {};
    }),
  ],
  jobs: [scheduleJob('delete_expired_auth_rows', '10 * * * *', deleteExpiredAuthRows)],
};
