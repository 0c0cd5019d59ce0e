import { authEndpoints } from './auth';
import { closetModerationEndpoints } from './closet-moderation';
import { closetEndpoints } from './closets';
import { discoverEndpoints } from './discover';
import { exchangeRateEndpoints } from './exchange-rates';
import { exportEndpoints } from './exports';
import { historyEndpoints } from './history';
import { identificationEndpoints } from './identification';
import { importEndpoints } from './imports';
import { linkImportEndpoints } from './link-import';
import { mediaEndpoints } from './media';
import { membershipEndpoints } from './membership';
import { moderationEndpoints } from './moderation';
import { pieceEndpoints } from './pieces';
import { productEndpoints } from './products';
import { shareCardEndpoints } from './share-cards';
import { sourceEndpoints } from './sources';
import { syncEndpoints } from './sync';
import { userEndpoints } from './users';

/** The route table: every REST call, by operation id. */
export const endpoints = {
  ...authEndpoints,
  ...closetEndpoints,
  ...discoverEndpoints,
  ...closetModerationEndpoints,
  ...exchangeRateEndpoints,
  ...exportEndpoints,
  ...historyEndpoints,
  ...identificationEndpoints,
  ...importEndpoints,
  ...linkImportEndpoints,
  ...mediaEndpoints,
  ...membershipEndpoints,
  ...moderationEndpoints,
  ...pieceEndpoints,
  ...productEndpoints,
  ...shareCardEndpoints,
  ...sourceEndpoints,
  ...syncEndpoints,
  ...userEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
