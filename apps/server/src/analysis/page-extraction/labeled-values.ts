import { normalizeSearchText } from '@worthrobe/valuation';
import { listAncestors, listVisibleLines, type TextLine } from './page';
import { isInPeripheralBlock, type PageContext } from './page-context';

const LABELS = {
  brand: `brand, brand name, designer, manufacturer, make, make/manufacturer, marke, hersteller, marque,
    marca, merk, marka, producent, proizvajalec, výrobca, výrobce, ražotājs, бренд, производитель,
    ブランド, 品牌, 브랜드`,
  styleCode: `style, style code, style id, style no, style number, style #, reference, reference number,
    reference no, ref, ref. no, mpn, model number, model no, manufacturer sku, referenznummer, référence,
    numéro de référence, referenza, 型番`,
  barcode: 'ean, upc, gtin, barcode',
  color: 'colorway, colourway, color, colour, shown, farbe, couleur, colore, 色, カラー',
  size: 'size, us shoe size, uk shoe size, eu shoe size, shoe size, ring size, größe, taille, taglia, talla, サイズ',
  condition:
    'condition, item condition, zustand, artikelzustand, état, condizione, estado, 商品の状態',
};

export type LabeledField = keyof typeof LABELS;

const FIELDS_BY_LABEL = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels
      .split(/,\s+/)
      .map((label) => [normalizeSearchText(label), field as LabeledField] as const),
  ),
);
/** These labels also head a list of options, whose first entry is not the product's value. */
const SELECTABLE_FIELDS: readonly LabeledField[] = ['size', 'color'];
const WINDOW_LENGTH = 8000;
const MAX_LABEL_LENGTH = 24;

function isTableLabel({ element }: TextLine): boolean {
  return listAncestors(element, 5).some(({ tag }) => tag === 'dt' || tag === 'th' || tag === 'td');
}

/** Values after the heading written as "Brand: Nike", or as a label with its value beneath. */
export function findLabeledValues(context: PageContext): Partial<Record<LabeledField, string>> {
  const lines = listVisibleLines(context.page, context.heading?.start ?? 0, 0, WINDOW_LENGTH);
  const values: Partial<Record<LabeledField, string>> = {};

  for (const [index, line] of lines.entries()) {
    const [label = '', inlineValue] = line.text.split(/\s*[:：]\s*(.*)/);
    if (label.length > MAX_LABEL_LENGTH) continue;
    const field = FIELDS_BY_LABEL.get(
      normalizeSearchText(label).replace(/[.\s\u200e\u200f]+$/, ''),
    );
    if (!field || isInPeripheralBlock(context, line.element)) continue;
    if (!inlineValue && SELECTABLE_FIELDS.includes(field) && !isTableLabel(line)) continue;
    values[field] ??= (inlineValue || lines[index + 1]?.text)
      ?.replace(/[\u200e\u200f]/g, '')
      .trim();
  }
  return values;
}
