import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import { dismissReports, hideCloset, unhideCloset } from './report-decisions';
import { listReportedClosets } from './report-queue';

export const reportRoutes = [
  defineRoute(endpoints.listReportedClosets, ({ dependencies, query }) =>
    listReportedClosets(dependencies.database, query),
  ),
  defineRoute(endpoints.hideCloset, async ({ dependencies, user, params, body }) => {
    await hideCloset(dependencies, { ...params, moderatorId: user.id }, body.reason);
    return {};
  }),
  defineRoute(endpoints.unhideCloset, async ({ dependencies, user, params }) => {
    await unhideCloset(dependencies, { ...params, moderatorId: user.id });
    return {};
  }),
  defineRoute(endpoints.dismissReports, async ({ dependencies, user, params }) => {
    await dismissReports(dependencies, { ...params, moderatorId: user.id });
    return {};
  }),
];
