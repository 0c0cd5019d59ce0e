import type { Category } from '@worthrobe/contract';
import type { ComponentType, ReactElement } from 'react';
import Svg from 'react-native-svg';
import { AccessoryDrawing } from './AccessoryDrawing';
import { ApparelDrawing } from './ApparelDrawing';
import { BagDrawing } from './BagDrawing';
import { BoxDrawing } from './BoxDrawing';
import { getIllustrationColors, type IllustrationSubject } from './illustration-colors';
import type { DrawingColors } from './illustration-palette';
import { JewelryDrawing } from './JewelryDrawing';
import { SneakersDrawing } from './SneakersDrawing';
import { WatchDrawing } from './WatchDrawing';

const DRAWINGS: Record<Category, ComponentType<DrawingColors>> = {
  sneakers: SneakersDrawing,
  watch: WatchDrawing,
  jewelry: JewelryDrawing,
  bag: BagDrawing,
  apparel: ApparelDrawing,
  accessory: AccessoryDrawing,
  other: BoxDrawing,
};

interface CategoryIllustrationProps {
  piece: IllustrationSubject;
  size: number | `${number}%`;
}

/** The drawing alone, on a transparent background. */
export function CategoryIllustration({ piece, size }: CategoryIllustrationProps): ReactElement {
  const Drawing = DRAWINGS[piece.category];
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Drawing {...getIllustrationColors(piece).drawing} />
    </Svg>
  );
}
