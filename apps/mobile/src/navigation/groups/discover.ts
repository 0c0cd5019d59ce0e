import { DiscoverScreen } from '../../screens/DiscoverScreen';
import { PublicClosetScreen } from '../../screens/PublicClosetScreen';

export const discoverTabs = { Discover: DiscoverScreen };
export const discoverScreens = { PublicCloset: PublicClosetScreen };
