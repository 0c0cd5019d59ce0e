import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, SPACING } from '../theme';
import type { Option } from './options';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value extends string> {
  tabs: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Extends through the screen's gutters. */
export function UnderlinedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlinedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.count === undefined ? tab.label : `${tab.label}, ${tab.count}`}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected ? styles.selectedTab : null]}
          >
            <Row gap="sm" align="baseline">
              <Text variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
                {tab.label}
              </Text>
              {tab.count === undefined ? null : (
                <Text variant="mono" color="textSecondary">
                  {tab.count}
                </Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: { gap: SPACING.xl, paddingHorizontal: SPACING.gutter },
  tab: { justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: colors.transparent },
  selectedTab: { borderBottomColor: colors.accentText },
}));
