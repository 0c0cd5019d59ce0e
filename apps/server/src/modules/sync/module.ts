import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { pullChanges } from './changes';

export const syncModule: ServerModule = {
  routes: [
    defineRoute(endpoints.pullChanges, ({ dependencies, user, query }) =>
      pullChanges(dependencies.database, user.id, query.cursor),
    ),
  ],
};
