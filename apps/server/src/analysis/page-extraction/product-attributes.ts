import { LIMITS, type Condition, type ExtractedListing } from '@worthrobe/contract';
import { parseCategory, parseCondition } from '@worthrobe/valuation';
import { findSize, findStyleCodes, inferCategory, normalizeBarcode } from '../product-matching';
import { selectBrand } from './brand';
import { findLabeledValues } from './labeled-values';
import { getMarkupValue } from './markup/page-markup';
import type { PageContext } from './page-context';

type ProductAttributes = Pick<
  ExtractedListing,
  'brand' | 'imageUrl' | 'styleCode' | 'barcode' | 'colorway' | 'size' | 'condition' | 'category'
>;

const CODE_PATTERN = /^(?=.*\d)[a-z\d][a-z\d ./-]{3,24}$/i;
const PROMPT_PATTERN = /select|choose|guide|chart|wählen|choisi/i;

function acceptText(text: string | undefined, maxLength: number): string | null {
  return text && text.length <= maxLength && !PROMPT_PATTERN.test(text) ? text : null;
}

/** A shop's SKU is its own, so it counts only when it has the brand's format. */
function selectStyleCode(
  statedCodes: (string | undefined)[],
  otherTexts: (string | undefined)[],
  brand: string | null,
): string | null {
  const [formatted] = [...statedCodes, ...otherTexts].flatMap((text) =>
    findStyleCodes(text ?? '', brand),
  );
  const stated = statedCodes.find(
    (code) => code && CODE_PATTERN.test(code) && !normalizeBarcode(code),
  );
  return formatted?.styleCode ?? stated ?? null;
}

function selectCondition(texts: (string | undefined)[]): Condition | null {
  // "https://schema.org/UsedCondition" becomes "Used"; an explanation after the grade is dropped.
  const grades = texts.map((text) => text?.replace(/^http.*\/|Condition$|[:(].*/g, '') ?? '');
  return grades.map(parseCondition).find(Boolean) ?? null;
}

function findImageUrl({ page, markup }: PageContext, title: string): string | null {
  const source =
    getMarkupValue(markup, 'imageUrl') ??
    page.elements.find(({ tag, attributes }) => tag === 'img' && attributes.alt?.trim() === title)
      ?.attributes.src;
  const url = source === undefined ? null : URL.parse(source, page.url.href);
  const isUsable = url?.protocol.startsWith('http') && url.href.length <= LIMITS.maxUrlLength;
  return url && isUsable ? url.href : null;
}

export function extractAttributes(context: PageContext, title: string): ProductAttributes {
  const { markup } = context;
  const labeled = findLabeledValues(context);
  const brand = selectBrand(context, title, labeled.brand);
  const category =
    inferCategory(title, brand) ??
    parseCategory(getMarkupValue(markup, 'category') ?? '') ??
    inferCategory(context.page.url.pathname);
  const sku = getMarkupValue(markup, 'sku');
  const barcode = [getMarkupValue(markup, 'barcode'), labeled.barcode].find(
    (text) => text !== undefined && normalizeBarcode(text) !== null,
  );
  // Shops without the manufacturer's code fill that field with a number of their own.
  const manufacturerCode = getMarkupValue(markup, 'manufacturerCode');
  const isShopNumber = manufacturerCode === sku || /^\d{8,}$/.test(manufacturerCode ?? '');
  const statedCodes = [labeled.styleCode, isShopNumber ? undefined : manufacturerCode];
  const color = (getMarkupValue(markup, 'color') ?? labeled.color)?.replace(`${title} - `, '');
  const size = acceptText(getMarkupValue(markup, 'size') ?? labeled.size, LIMITS.maxSizeLength);

  return {
    brand,
    category,
    imageUrl: findImageUrl(context, title),
    styleCode: selectStyleCode(statedCodes, [title, sku], brand),
    barcode: barcode?.replace(/\D/g, '') ?? null,
    colorway: acceptText(color, LIMITS.maxAttributeLength),
    size: category ? (size ?? findSize(title, category)) : null,
    condition: selectCondition([labeled.condition, getMarkupValue(markup, 'condition')]),
  };
}
