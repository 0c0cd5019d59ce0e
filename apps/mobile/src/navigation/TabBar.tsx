import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, useReportBottomBar, type IconComponent } from '../components';
import { AddPieceButton } from '../features/pieces/AddPieceButton';
import { createStyles, MAX_CONTENT_WIDTH, SPACING } from '../theme';

const TAB_ICONS: Record<string, IconComponent> = {
  Closet: Shirt,
  History: ChartLine,
  Discover: Compass,
  Settings,
};

/** As in the system's tab bars, labels grow only a little with the font scale. */
const MAX_LABEL_FONT_SCALE = 1.2;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportBottomBar = useReportBottomBar();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accentText' : 'textSecondary';

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon icon={TAB_ICONS[route.name] ?? Shirt} size={22} color={color} />
        <Text variant="small" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {route.name}
        </Text>
      </Touchable>
    );
  });

  const middleIndex = tabs.length / 2;
  return (
    <View onLayout={reportBottomBar} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
        <View style={styles.addButton}>
          <AddPieceButton />
        </View>
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 6 },
  addButton: { flex: 1, alignItems: 'center', marginTop: -14 },
}));
