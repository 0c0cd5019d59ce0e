import type { Category } from '@worthrobe/contract';
import {
  containsName,
  findPrintedColorway,
  findPrintedModel,
  inferPrintedCategory,
  listPassageTexts,
  matchModel,
  type Passage,
  repairStyleNumber,
  selectStyleCode,
  type StyleCodeTally,
  tallyStyleCodes,
  type TextLine,
} from '../../analysis/image-recognition';
import { findColors, resolveBrand } from '../../analysis/product-matching';
import { searchProducts } from '../market-index';
import { findByStyleCode, type KnownProduct, type Searcher } from './known-products';

/** Their size labels print a code beside a logo and no brand name. */
const LOGO_ONLY_BRANDS = ['Nike', 'adidas', 'New Balance'];
const MAX_LOOKED_UP_CODE_COUNT = 20;
const MAX_BRAND_PRODUCT_COUNT = 1000;

export interface StyleCodeSignal {
  styleCode: string;
  brand: string;
  products: KnownProduct[];
}

export interface WordSignal {
  /** What the photos spell out, which may be a brand alone. */
  product: KnownProduct;
  /** The catalog's colorways of the model, when the photos name none of them. */
  colorways: KnownProduct[];
  /** The catalog's style codes for the model. */
  modelCodes: string[];
}

/** Without a brand, a format that several brands share counts only for a known code. */
function tallyUnbrandedCodes(lines: readonly TextLine[]): StyleCodeTally[] {
  const distinctive = tallyStyleCodes(lines, null);
  const others = LOGO_ONLY_BRANDS.flatMap((brand) => tallyStyleCodes(lines, brand))
    .filter(({ styleCode }) => !distinctive.some((tally) => tally.styleCode === styleCode))
    .map((tally) => ({ ...tally, needsCatalog: true }));
  return [...distinctive, ...others];
}

export async function findStyleCodeSignal(
  searcher: Searcher,
  lines: readonly TextLine[],
  brandName: string | null,
): Promise<StyleCodeSignal | null> {
  const tallies = (
    brandName === null ? tallyUnbrandedCodes(lines) : tallyStyleCodes(lines, brandName)
  )
    .sort((left, right) => right.voteCount - left.voteCount)
    .slice(0, MAX_LOOKED_UP_CODE_COUNT);
  const productsByCode = new Map<string, KnownProduct[]>();
  for (const { styleCode, brand } of tallies) {
    const products = await findByStyleCode(searcher, styleCode, brand);
    if (products.length > 0) productsByCode.set(styleCode, products);
  }
  const selected = selectStyleCode(tallies, [...productsByCode.keys()]);
  return (
    selected && {
      styleCode: selected.styleCode,
      brand: selected.brand,
      products: productsByCode.get(selected.styleCode) ?? [],
    }
  );
}

/** For a code that the catalog lacks, beside a model that it knows. */
export async function findRepairedCodeSignal(
  searcher: Searcher,
  lines: readonly TextLine[],
  { product: { brand }, modelCodes }: WordSignal,
): Promise<StyleCodeSignal | null> {
  const styleCode = repairStyleNumber(tallyStyleCodes(lines, brand), modelCodes);
  if (styleCode === null || brand === null) return null;
  return { styleCode, brand, products: await findByStyleCode(searcher, styleCode, brand) };
}

function createProduct(
  brand: string,
  model: string | null,
  colorway: string | null,
  category: Category,
): KnownProduct {
  const brandPrefix = model !== null && containsName(model, brand) ? null : brand;
  const name = [brandPrefix, model, colorway].filter((part) => part !== null).join(' ');
  return {
    name,
    brand,
    model,
    colorway,
    styleCode: null,
    category,
    colors: findColors(colorway ?? ''),
  };
}

export async function findWordSignal(
  { executor }: Searcher,
  passages: readonly Passage[],
  brandName: string,
): Promise<WordSignal> {
  const family = resolveBrand(brandName)?.family ?? brandName;
  const catalog = await searchProducts(executor, { brand: family, limit: MAX_BRAND_PRODUCT_COUNT });
  const match = matchModel(passages, [...new Set(catalog.flatMap(({ model }) => model ?? []))]);
  const variants = catalog.filter(({ model }) => model === match?.model);
  const [firstVariant] = variants;

  if (match === null || firstVariant === undefined) {
    const model = findPrintedModel(passages, brandName);
    const category = inferPrintedCategory(passages, brandName, model);
    const colorway = model === null ? null : findPrintedColorway(passages, brandName, null);
    return {
      product: createProduct(brandName, model, colorway, category),
      colorways: [],
      modelCodes: [],
    };
  }

  const { brand, category } = firstVariant;
  const texts = listPassageTexts(match.passage);
  const [named] = variants
    .filter(({ colorway }) => texts.some((text) => containsName(text, colorway ?? '')))
    .sort((left, right) => right.name.length - left.name.length);
  const printed = findPrintedColorway(passages, brandName, category === 'sneakers' ? match : null);
  // "Black" is no match for a title that says "Black Sheep".
  const isNamed =
    named !== undefined &&
    (printed === null ||
      containsName(named.colorway ?? '', printed) ||
      named.colorway?.includes(' '));
  const modelCodes = variants.flatMap(({ styleCode }) => styleCode ?? []);
  if (isNamed) return { product: named, colorways: [], modelCodes };
  return {
    product: createProduct(brand ?? brandName, match.model, printed, category),
    colorways: variants.filter(({ colorway }) => colorway !== null),
    modelCodes,
  };
}
