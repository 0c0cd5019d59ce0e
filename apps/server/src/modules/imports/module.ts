import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { defineWriteRoute } from '../users/write-route';
import { listImports } from './queries';
import { saveImportBatch, undoImport } from './service';

const BATCH_ROUTE_OPTIONS = {
  maxBodySizeBytes: 2 * 1024 * 1024,
  rateLimit: { name: 'import-batch', maxCount: 500, windowSeconds: 3600 },
};

export const importsModule: ServerModule = {
  routes: [
    defineWriteRoute(
      endpoints.saveImportBatch,
      async ({ write, params, body }) => ({
        importedCount: await saveImportBatch(write, params.importId, body),
      }),
      BATCH_ROUTE_OPTIONS,
    ),
    defineRoute(endpoints.listImports, async ({ dependencies, user }) => ({
      imports: await listImports(dependencies.database, user.id),
    })),
    defineWriteRoute(endpoints.undoImport, async ({ write, params }) => ({
      deletedCount: await undoImport(write, params.importId),
    })),
  ],
};
