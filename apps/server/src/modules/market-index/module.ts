import { endpoints } from '@worthrobe/contract';
import { findColors } from '../../analysis/product-matching';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import {
  BACKGROUND_PRIORITY,
  enqueueJob,
  handleJob,
  scheduleJob,
} from '../../infrastructure/job-queue';
import { listBrands, listModels, searchProducts } from './catalog-queries';
import { loadSeedCatalog } from './catalog-seeding';
import { registerListingCommands, registerSiteCommands } from './commands';
import { refreshSiteJob } from './jobs';
import { listSites, refreshSite } from './sites/site-list';

export const marketIndexModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listBrands, async ({ dependencies, query }) => ({
      brands: await listBrands(dependencies.database, query),
    })),
    defineRoute(endpoints.listModels, async ({ dependencies, query }) => ({
      models: await listModels(dependencies.database, query),
    })),
    defineRoute(endpoints.searchProducts, async ({ dependencies, query }) => ({
      products: await searchProducts(dependencies.database, {
        ...query,
        colors: findColors(query.colors ?? ''),
      }),
    })),
  ],
  jobs: [
    handleJob(refreshSiteJob, (dependencies, { siteId }) => refreshSite(dependencies, siteId)),
    scheduleJob('refresh_sites', '40 2 * * *', async ({ database }) => {
      for (const { id: siteId } of await listSites(database)) {
        const jobKey = `${refreshSiteJob.name}:${siteId}`;
        await enqueueJob(
          database,
          refreshSiteJob,
          { siteId },
          { jobKey, priority: BACKGROUND_PRIORITY },
        );
      }
    }),
  ],
  initialize: ({ database }) => loadSeedCatalog(database),
  registerCommands(program, runCommand) {
    registerListingCommands(program, runCommand);
    registerSiteCommands(program, runCommand);
  },
};
