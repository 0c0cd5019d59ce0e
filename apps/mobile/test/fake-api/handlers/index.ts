import type { FakeHandlers } from '../fake-handlers';
import { accountDeletionHandlers } from './account-deletion';
import { authHandlers } from './auth';
import { closetsHandlers } from './closets';
import { discoverHandlers } from './discover';
import { evidenceHandlers } from './evidence';
import { exportsHandlers } from './exports';
import { historyHandlers } from './history';
import { identificationHandlers } from './identification';
import { importsHandlers } from './imports';
import { linkImportHandlers } from './link-import';
import { mediaHandlers } from './media';
import { membershipHandlers } from './membership';
import { moderationHandlers } from './moderation';
import { piecesHandlers } from './pieces';
import { productsHandlers } from './products';
import { shareCardsHandlers } from './share-cards';
import { syncHandlers } from './sync';
import { usersHandlers } from './users';

export const defaultHandlers: FakeHandlers = {
  ...accountDeletionHandlers,
  ...authHandlers,
  ...closetsHandlers,
  ...discoverHandlers,
  ...evidenceHandlers,
  ...exportsHandlers,
  ...historyHandlers,
  ...identificationHandlers,
  ...importsHandlers,
  ...linkImportHandlers,
  ...mediaHandlers,
  ...membershipHandlers,
  ...moderationHandlers,
  ...piecesHandlers,
  ...productsHandlers,
  ...shareCardsHandlers,
  ...syncHandlers,
  ...usersHandlers,
};
