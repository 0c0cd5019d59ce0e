import { endpoints } from '@worthrobe/contract';
import { lt, sql } from 'drizzle-orm';
import { createFieldError } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { scheduleJob } from '../../infrastructure/job-queue';
import { idempotencyKeys } from './tables';
import { isKnownTimeZone } from './time-zones';
import { updateUser } from './user-write';
import { defineWriteRoute } from './write-route';

export const usersModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getServerInfo, ({ dependencies: { config } }) => ({
      supportEmail: config.SUPPORT_EMAIL ?? null,
      termsUrl: config.TERMS_URL ?? null,
      privacyUrl: config.PRIVACY_URL ?? null,
    })),
    defineRoute(endpoints.getCurrentUser, ({ user }) => user),
    defineWriteRoute(endpoints.updateCurrentUser, ({ write, body }) => {
      if (body.timeZone !== undefined && !isKnownTimeZone(body.timeZone)) {
        throw createFieldError('timeZone', 'That time zone is not recognized.');
      }
      return updateUser(write, body);
    }),
  ],
  jobs: [
    scheduleJob('delete_expired_idempotency_keys', '20 3 * * *', async ({ database, clock }) => {
      const cutoff = sql`${clock.now()}::timestamptz - interval '90 days'`;
      await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
    }),
  ],
};
