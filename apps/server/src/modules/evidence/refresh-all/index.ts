import { endpoints } from '@worthrobe/contract';
import { defineRoute, type Route } from '../../../http/route';
import { handleJob, scheduleJob, type JobHandler } from '../../../infrastructure/job-queue';
import { getOwnedCloset } from '../../closets/queries';
import { startDailyRefreshes } from './daily-refresh';
import {
  cancelClosetRefresh,
  getClosetRefresh,
  refreshBatch,
  refreshBatchJob,
  startClosetRefresh,
} from './refresh-run';

export const refreshAllRoutes: Route[] = [
  defineRoute(
    endpoints.startClosetRefresh,
    async ({ dependencies, user, params }) => {
      const closet = await getOwnedCloset(dependencies.database, user.id, params.closetId);
      return startClosetRefresh(dependencies, user, closet.id);
    },
    { rateLimit: { name: 'refresh_all', maxCount: 20, windowSeconds: 3600 } },
  ),
  defineRoute(endpoints.getClosetRefresh, async ({ dependencies, user, params }) => {
    const closet = await getOwnedCloset(dependencies.database, user.id, params.closetId);
    return getClosetRefresh(dependencies, closet.id);
  }),
  defineRoute(endpoints.cancelClosetRefresh, async ({ dependencies, user, params }) => {
    const closet = await getOwnedCloset(dependencies.database, user.id, params.closetId);
    await cancelClosetRefresh(dependencies, closet.id);
    return {};
  }),
];

export const refreshAllJobs: JobHandler[] = [
  handleJob(refreshBatchJob, refreshBatch),
  scheduleJob('start_daily_refreshes', '5 * * * *', startDailyRefreshes),
];
