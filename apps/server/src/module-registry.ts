import type { ServerModule } from './http/server-module';
import { accountDeletionModule } from './modules/account-deletion/module';
import { authModule } from './modules/auth/module';
import { closetsModule } from './modules/closets/module';
import { discoverModule } from './modules/discover/module';
import { evidenceModule } from './modules/evidence/module';
import { exchangeRatesModule } from './modules/exchange-rates/module';
import { exportsModule } from './modules/exports/module';
import { historyModule } from './modules/history/module';
import { identificationModule } from './modules/identification/module';
import { importsModule } from './modules/imports/module';
import { linkImportModule } from './modules/link-import/module';
import { marketIndexModule } from './modules/market-index/module';
import { mediaModule } from './modules/media/module';
import { membershipModule } from './modules/membership/module';
import { moderationModule } from './modules/moderation/module';
import { piecesModule } from './modules/pieces/module';
import { shareCardsModule } from './modules/share-cards/module';
import { syncModule } from './modules/sync/module';
import { usersModule } from './modules/users/module';

export const serverModules: readonly ServerModule[] = [
  accountDeletionModule,
  authModule,
  closetsModule,
  discoverModule,
  evidenceModule,
  exchangeRatesModule,
  exportsModule,
  historyModule,
  identificationModule,
  importsModule,
  linkImportModule,
  marketIndexModule,
  mediaModule,
  membershipModule,
  moderationModule,
  piecesModule,
  shareCardsModule,
  syncModule,
  usersModule,
];

export const routes = serverModules.flatMap((serverModule) => serverModule.routes ?? []);
export const jobHandlers = serverModules.flatMap((serverModule) => serverModule.jobs ?? []);
