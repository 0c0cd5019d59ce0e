import type { Category } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { ListRow, Stack } from '../../components';
import { CategoryImage } from './CategoryImage';

const LABEL_LOCATIONS: [Category, string][] = [
  ['sneakers', 'The box end, or the size tag inside the tongue'],
  ['watch', 'The dial, the case back or the warranty card'],
  ['bag', 'The inside stamp, the pocket tab or the receipt'],
  ['jewelry', 'The engraving, the clasp or the certificate'],
  ['apparel', 'The neck label, the care label or the swing tag'],
  ['accessory', 'The inner arm, the buckle or the box'],
];

export function LabelLocations(): ReactElement {
  return (
    <Stack>
      {LABEL_LOCATIONS.map(([category, location]) => (
        <ListRow
          key={category}
          isFlush
          leading={<CategoryImage category={category} size={44} />}
          title={CATEGORY_LABELS[category]}
          subtitle={location}
        />
      ))}
    </Stack>
  );
}
