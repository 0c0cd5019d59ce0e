import type { Category } from '@worthrobe/contract';
import { ACCESSORIES } from './accessories';
import { APPAREL } from './apparel';
import { BAGS } from './bags';
import type { CatalogSection } from './catalog-section';
import { JEWELRY } from './jewelry';
import { JORDAN_SNEAKERS } from './jordan-sneakers';
import { NIKE_SNEAKERS } from './nike-sneakers';
import { OTHER_SNEAKERS } from './other-sneakers';
import { WATCHES } from './watches';

export interface SeedProduct {
  brand: string;
  model: string;
  colorway: string | null;
  styleCode: string | null;
  category: Category;
  colors: string[];
}

const SECTIONS: [Category, CatalogSection][] = [
  ['sneakers', JORDAN_SNEAKERS],
  ['sneakers', NIKE_SNEAKERS],
  ['sneakers', OTHER_SNEAKERS],
  ['watch', WATCHES],
  ['bag', BAGS],
  ['jewelry', JEWELRY],
  ['apparel', APPAREL],
  ['accessory', ACCESSORIES],
];

/** One product per colorway, and one for each model that lists no colorway. */
export function listSeedProducts(): SeedProduct[] {
  return SECTIONS.flatMap(([category, section]) =>
    Object.entries(section).flatMap(([brand, models]) =>
      Object.entries(models).flatMap(([model, colorways]): SeedProduct[] =>
        colorways.length === 0
          ? [{ brand, model, colorway: null, styleCode: null, category, colors: [] }]
          : colorways.map(([colorway, colors, styleCode = null]) => ({
              brand,
              model,
              colorway,
              styleCode,
              category,
              colors: colors.split(' '),
            })),
      ),
    ),
  );
}
