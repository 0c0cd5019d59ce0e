import type { Category } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { PieceImage } from '../pieces/PieceImage';

const COLOR_WORDS: Record<Category, string> = {
  sneakers: 'red',
  watch: 'green',
  jewelry: 'teal',
  bag: 'burgundy',
  apparel: 'navy',
  accessory: 'brown',
  other: 'purple',
};

export function CategoryImage({
  category,
  size,
}: {
  category: Category;
  size: number;
}): ReactElement {
  return <PieceImage piece={{ name: '', category, colors: [COLOR_WORDS[category]] }} size={size} />;
}
