import type { AuthorizationCases } from './authorization-case';
import { accountDeletionCases } from './account-deletion-cases';
import { authCases } from './auth-cases';
import { closetsCases } from './closets-cases';
import { discoverCases } from './discover-cases';
import { evidenceCases } from './evidence-cases';
import { exchangeRatesCases } from './exchange-rates-cases';
import { exportsCases } from './exports-cases';
import { historyCases } from './history-cases';
import { identificationCases } from './identification-cases';
import { importsCases } from './imports-cases';
import { linkImportCases } from './link-import-cases';
import { marketIndexCases } from './market-index-cases';
import { mediaCases } from './media-cases';
import { membershipCases } from './membership-cases';
import { moderationCases } from './moderation-cases';
import { piecesCases } from './pieces-cases';
import { shareCardsCases } from './share-cards-cases';
import { syncCases } from './sync-cases';
import { usersCases } from './users-cases';

export const authorizationCases: AuthorizationCases = {
  ...accountDeletionCases,
  ...authCases,
  ...closetsCases,
  ...discoverCases,
  ...evidenceCases,
  ...exchangeRatesCases,
  ...exportsCases,
  ...historyCases,
  ...identificationCases,
  ...importsCases,
  ...linkImportCases,
  ...marketIndexCases,
  ...mediaCases,
  ...membershipCases,
  ...moderationCases,
  ...piecesCases,
  ...shareCardsCases,
  ...syncCases,
  ...usersCases,
};
