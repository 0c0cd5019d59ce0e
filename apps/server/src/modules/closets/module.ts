import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { defineWriteRoute } from '../users/write-route';
import { listClosets } from './queries';
import { createCloset, updateCloset } from './service';

export const closetsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listClosets, async ({ dependencies, user }) => ({
      closets: await listClosets(dependencies.database, user.id),
    })),
    defineWriteRoute(endpoints.createCloset, ({ write, body }) => createCloset(write, body)),
    defineWriteRoute(endpoints.updateCloset, ({ write, params, body }) =>
      updateCloset(write, params.closetId, body),
    ),
  ],
};
