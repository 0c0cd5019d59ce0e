import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { LIST_CONTENT_STYLE } from './Screen';

/** By default FlashList scrolls to follow a visible row, which hides the rows inserted above it. */
const NO_POSITION_TRACKING = { disabled: true };

/** The list that fills a screen: it has the screen's gutters and centers its empty state. */
export function List<Item>({
  contentContainerStyle,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      contentContainerStyle={[styles.content, contentContainerStyle]}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, flexGrow: 1 } });
