import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ClosetScreen } from '../screens/ClosetScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useIsSignedIn, useIsSignedOut } from '../sync';
import { bulkImportScreens } from './groups/bulk-import';
import { discoverScreens, discoverTabs } from './groups/discover';
import { evidenceScreens } from './groups/evidence';
import { exportScreens } from './groups/export';
import { helpScreens } from './groups/help';
import { historyTabs } from './groups/history';
import { identificationScreens } from './groups/identification';
import { linkImportScreens } from './groups/link-import';
import { membershipScreens } from './groups/membership';
import { moderationScreens } from './groups/moderation';
import { pieceScreens } from './groups/pieces';
import { privacyScreens } from './groups/privacy';
import { shareCardScreens } from './groups/share-cards';
import { renderTabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: renderTabBar,
  screens: { Closet: ClosetScreen, ...historyTabs, ...discoverTabs, Settings: SettingsScreen },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: { Welcome: WelcomeScreen, SignInCode: SignInCodeScreen },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...pieceScreens,
        ...identificationScreens,
        ...linkImportScreens,
        ...evidenceScreens,
        ...shareCardScreens,
        ...discoverScreens,
        ...privacyScreens,
        ...membershipScreens,
        ...bulkImportScreens,
        ...exportScreens,
        ...moderationScreens,
        ...helpScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the route types
  interface RootNavigator extends RootStackType {}
}
