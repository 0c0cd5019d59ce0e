import { ShareCardScreen } from '../../screens/ShareCardScreen';

export const shareCardScreens = { ShareCard: ShareCardScreen };
