import {
  importedPieceSchema,
  type ImportedPiece,
  type PieceList,
  type SaleInput,
} from '@worthrobe/contract';
import { parseCategory, parseCondition } from '@worthrobe/valuation';
import type { CellReader } from './cell-reader';
import type { ImportField } from './import-fields';
import { DEFAULT_CATEGORY, DEFAULT_CONDITION, type ImportOptions } from './import-options';

const MAX_QUANTITY = 100;

/** The piece properties whose import field has another name. */
const FIELD_BY_PROPERTY: Record<string, ImportField> = {
  serialNumber: 'serial',
  sourceUrl: 'url',
  purchasePriceCents: 'price',
  purchaseDate: 'date',
  paidUsdOverrideCents: 'paidUsd',
  sale: 'salePrice',
};

function readName(reader: CellReader): string {
  const name = reader.readText('name');
  if (name !== null) return name;

  const brand = reader.readText('brand') ?? '';
  const model = reader.readText('model');
  if (model === null) return '';
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function readChoice<Value>(
  reader: CellReader,
  field: 'category' | 'condition',
  parseValue: (text: string) => Value | null,
  fileValue: Value | null,
): Value | null {
  const text = reader.readText(field);
  if (text === null) return fileValue;
  return (
    parseValue(text) ??
    fileValue ??
    reader.rejectCell(
      field,
      `This is not a ${field} that we know. Correct it, or choose a ${field} for the file.`,
    )
  );
}

function readFeesCents(reader: CellReader, saleCurrency: string): number {
  const fees = reader.readAmount(
    'saleFees',
    null,
    reader.getColumnCurrency('saleFees', saleCurrency),
  );
  if (fees !== null && fees.cents > 0 && fees.currency !== saleCurrency) {
    reader.rejectCell(
      'saleFees',
      `These fees are in ${fees.currency}, but the sale is in ${saleCurrency}.`,
    );
  }
  return fees?.cents ?? 0;
}

function readSale(
  reader: CellReader,
  purchaseDate: string | null,
  rowCurrency: string,
): SaleInput | null {
  const columnCurrency = reader.getColumnCurrency('salePrice', rowCurrency);
  const statedCurrency = reader.readCurrency('saleCurrency', columnCurrency);
  const price = reader.readAmount('salePrice', statedCurrency, columnCurrency);
  // Inventory apps write 0 in the sale price of an unsold item.
  if (price === null || (price.cents === 0 && readList(reader) !== 'sold')) return null;

  const saleDate = reader.readDate('saleDate');
  if (saleDate === null) return reader.rejectCell('saleDate', 'A sold piece needs a sale date.');
  if (purchaseDate !== null && saleDate < purchaseDate) {
    return reader.rejectCell('saleDate', 'The sale is before the purchase.');
  }
  return {
    salePriceCents: price.cents,
    feesCents: readFeesCents(reader, price.currency),
    currency: price.currency,
    saleDate,
    netUsdOverrideCents: reader.readAmount('saleNetUsd', 'USD', 'USD')?.cents ?? null,
  };
}

function readList(reader: CellReader): PieceList {
  const text = reader.readText('list') ?? '';
  if (/^sold\b/i.test(text)) return 'sold';
  return /^(wish|want)/i.test(text) ? 'wishlist' : 'owned';
}

function readUrl(reader: CellReader): string | null {
  return reader.readText('url')?.replace(/^(?=[\w-]+(\.[\w-]+)+\/|www\.)/i, 'https://') ?? null;
}

export function readQuantity(reader: CellReader): number | null {
  const text = reader.readText('quantity')?.normalize('NFKC') ?? '1';
  const quantity = Number(/^x? ?(\d+)(?:[.,]00?)? ?(?:x|pairs?|pcs)?$/i.exec(text)?.[1]);
  if (quantity >= 1 && quantity <= MAX_QUANTITY) return quantity;
  return reader.rejectCell('quantity', `Use a whole number from 1 to ${MAX_QUANTITY}.`);
}

/** The result is valid only when `reader` holds no error and no ambiguous date afterwards. */
export function readPiece(reader: CellReader, options: ImportOptions): ImportedPiece | null {
  const statedCurrency = reader.readCurrency('currency', options.currency);
  const price = reader.readAmount('price', statedCurrency, options.currency);
  const purchaseDate = reader.readDate('date');
  const sale = readSale(reader, purchaseDate, statedCurrency ?? options.currency);

  const result = importedPieceSchema.safeParse({
    list: sale === null ? readList(reader) : 'sold',
    name: readName(reader),
    brand: reader.readText('brand'),
    model: reader.readText('model'),
    colorway: reader.readText('colorway'),
    styleCode: reader.readIdentifier('styleCode'),
    barcode: reader.readIdentifier('barcode'),
    serialNumber: reader.readIdentifier('serial'),
    category: readChoice(reader, 'category', parseCategory, options.category) ?? DEFAULT_CATEGORY,
    size: reader.readText('size'),
    condition:
      readChoice(reader, 'condition', parseCondition, options.condition) ?? DEFAULT_CONDITION,
    purchasePriceCents: price?.cents ?? null,
    currency: price?.currency ?? statedCurrency ?? options.currency,
    purchaseDate,
    paidUsdOverrideCents: reader.readAmount('paidUsd', 'USD', 'USD')?.cents ?? null,
    notes: reader.readText('notes') ?? '',
    sourceUrl: readUrl(reader),
    sale,
  } satisfies ImportedPiece);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    const property = String(issue.path[0]);
    reader.rejectCell(FIELD_BY_PROPERTY[property] ?? (property as ImportField), issue.message);
  }
  return null;
}
