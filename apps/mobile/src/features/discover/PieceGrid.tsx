import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { PublicPiece } from '@worthrobe/contract';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Row, Skeleton, Stack } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';

const CELL_PADDING = SPACING.md / 2;

export type GridListProps = Pick<
  FlashListProps<PublicPiece>,
  'onEndReached' | 'onRefresh' | 'refreshing' | 'ListFooterComponent'
>;

interface PieceGridProps<Item> extends GridListProps {
  pieces: readonly Item[];
  renderCard: (piece: Item) => ReactElement;
  header: ReactNode;
  /** Shown while there is no piece: a skeleton, an error or an empty state. */
  placeholder: ReactNode;
}

function useColumnCount(): number {
  const { isWide, isLargeText } = useBreakpoints();
  return (isWide ? 3 : 2) - (isLargeText ? 1 : 0);
}

export function PieceGrid<Item extends PublicPiece>({
  pieces,
  renderCard,
  header,
  placeholder,
  ...listProps
}: PieceGridProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <List
      ref={listRef}
      data={pieces}
      numColumns={useColumnCount()}
      keyExtractor={(piece) => piece.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <Stack gap="lg" style={styles.section}>
          {header}
        </Stack>
      }
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      ListFooterComponentStyle={styles.section}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

export function PieceGridSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  const imageSize = (useBreakpoints().contentWidth - (columnCount - 1) * SPACING.md) / columnCount;
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label="Loading">
      {[0, 1, 2].map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Stack key={columnIndex} gap="sm" fill>
              <Skeleton height={imageSize} />
              <Skeleton width="80%" />
              <Skeleton width="55%" height={18} />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  section: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.sm },
  placeholder: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.lg },
});
