import type { Category } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components';

const CHIPS: { label: string; category?: Category }[] = [
  { label: 'All' },
  { label: 'Sneakers', category: 'sneakers' },
  { label: 'Watches', category: 'watch' },
  { label: 'Bags', category: 'bag' },
  { label: 'Jewelry', category: 'jewelry' },
  { label: 'Apparel', category: 'apparel' },
  { label: 'Accessories', category: 'accessory' },
  { label: 'Other', category: 'other' },
];

interface CategoryChipsProps {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  return (
    <ChipRow>
      {CHIPS.map(({ label, category }) => (
        <Chip
          key={label}
          label={label}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
