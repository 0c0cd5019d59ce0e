import { categorySchema, type Category } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Row, Text, Touchable } from '../../components';
import { createStyles, RADII, SPACING } from '../../theme';
import { CategoryImage } from './CategoryImage';

const CATALOG_CATEGORIES = categorySchema.exclude(['other']).options;

export function CategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" wrap>
      {CATALOG_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          aria-label={CATEGORY_LABELS[category]}
          onPress={() => onSelect(category)}
          style={styles.tile}
        >
          <CategoryImage category={category} size={52} />
          <Text variant="footnoteStrong" align="center">
            {CATEGORY_LABELS[category]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
