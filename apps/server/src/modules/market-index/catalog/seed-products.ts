import type { Category } from '@worthrobe/contract';
import { ACCESSORIES } from './accessories';
import { ADIDAS_SNEAKERS } from './adidas-sneakers';
import { APPAREL } from './apparel';
import { BAGS } from './bags';
import type { CatalogColorway, CatalogSection } from './catalog-section';
import { HIGH_END_WATCHES } from './high-end-watches';
import { JEWELRY } from './jewelry';
import { JORDAN_1_SNEAKERS } from './jordan-1-sneakers';
import { JORDAN_2_TO_5_SNEAKERS } from './jordan-2-to-5-sneakers';
import { LATER_JORDAN_SNEAKERS } from './later-jordan-sneakers';
import { NIKE_DUNK_SNEAKERS } from './nike-dunk-sneakers';
import { NIKE_SNEAKERS } from './nike-sneakers';
import { OMEGA_WATCHES } from './omega-watches';
import { OTHER_SNEAKERS } from './other-sneakers';
import { OTHER_WATCHES } from './other-watches';
import { ROLEX_WATCHES } from './rolex-watches';

export interface SeedProduct {
  brand: string;
  model: string;
  colorway: string | null;
  styleCode: string | null;
  category: Category;
  colors: string[];
}

type SeedVariant = Pick<SeedProduct, 'colorway' | 'styleCode' | 'colors'>;

/** Among equally good search results, an earlier section comes first. */
const SECTIONS: [Category, CatalogSection][] = [
  ['sneakers', JORDAN_1_SNEAKERS],
  ['sneakers', JORDAN_2_TO_5_SNEAKERS],
  ['sneakers', LATER_JORDAN_SNEAKERS],
  ['sneakers', NIKE_DUNK_SNEAKERS],
  ['sneakers', ADIDAS_SNEAKERS],
  ['sneakers', NIKE_SNEAKERS],
  ['sneakers', OTHER_SNEAKERS],
  ['watch', ROLEX_WATCHES],
  ['watch', OMEGA_WATCHES],
  ['watch', HIGH_END_WATCHES],
  ['watch', OTHER_WATCHES],
  ['bag', BAGS],
  ['jewelry', JEWELRY],
  ['apparel', APPAREL],
  ['accessory', ACCESSORIES],
];

/** Every model offers a variant without a style code, for the owner of one that is not listed. */
function listVariants(colorways: readonly CatalogColorway[]): SeedVariant[] {
  const variants = colorways.map(([colorway, colors, styleCode = null]) => ({
    colorway,
    styleCode,
    colors: colors.split(' '),
  }));
  return variants.some(({ styleCode }) => styleCode === null)
    ? variants
    : [...variants, { colorway: null, styleCode: null, colors: [] }];
}

/** Each model's products are adjacent, the best known first. */
export function listSeedProducts(): SeedProduct[] {
  return SECTIONS.flatMap(([category, section]) =>
    Object.entries(section).flatMap(([brand, models]) =>
      Object.entries(models).flatMap(([model, colorways]) =>
        listVariants(colorways).map((variant) => ({ brand, model, category, ...variant })),
      ),
    ),
  );
}
