import { categorySchema, type Category } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OptionCard, Row, Text } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';
import { CategoryImage } from './CategoryImage';

const CATALOG_CATEGORIES = categorySchema.exclude(['other']).options;

export function CategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}): ReactElement {
  const flexBasis = useBreakpoints().isLargeText ? '45%' : '30%';
  return (
    <Row gap="sm" align="stretch" wrap>
      {CATALOG_CATEGORIES.map((category) => (
        <OptionCard
          key={category}
          aria-label={CATEGORY_LABELS[category]}
          onPress={() => onSelect(category)}
          style={[styles.tile, { flexBasis }]}
        >
          <CategoryImage category={category} size={52} />
          <Text variant="footnoteStrong" align="center">
            {CATEGORY_LABELS[category]}
          </Text>
        </OptionCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,

    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 0,
  },
});
