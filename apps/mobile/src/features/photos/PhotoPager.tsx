import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { SPACING, useBreakpoints } from '../../theme';

interface PhotoPagerProps {
  photoKeys: readonly string[];
  initialIndex?: number;
  height: number;
  scrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoKey: string, index: number) => ReactElement;
}

export function describePhotoIndex(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}

/** One photo a page, through the screen's gutters. */
export function PhotoPager({
  photoKeys,
  initialIndex,
  height,
  scrollEnabled,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const width = useBreakpoints().contentWidth + 2 * SPACING.gutter;
  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={scrollEnabled}
      showsHorizontalScrollIndicator={false}
      data={photoKeys}
      keyExtractor={(photoKey) => photoKey}
      initialScrollIndex={initialIndex}
      getItemLayout={(_photoKeys, index) => ({ length: width, offset: width * index, index })}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
      scrollEventThrottle={50}
    />
  );
}
