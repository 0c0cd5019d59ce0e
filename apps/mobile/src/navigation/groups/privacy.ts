import { BlockedCollectorsScreen } from '../../screens/BlockedCollectorsScreen';
import { PrivacyPreviewScreen } from '../../screens/PrivacyPreviewScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';

export const privacyScreens = {
  Privacy: PrivacyScreen,
  PrivacyPreview: PrivacyPreviewScreen,
  BlockedCollectors: BlockedCollectorsScreen,
};
