import { normalizeHeader } from './table-layout';

interface FieldDefinition {
  label: string;
  /** Headers that mean this field, the best first. */
  headers: string;
}

export const IMPORT_FIELDS = {
  name: {
    label: 'Name',
    headers:
      'name, item name, product name, piece name, shoe name, sneaker name, watch name, bag name, title, listing title, item title, product title, item, piece, product, shoe, shoes, sneaker, sneakers, watch, bag, item description, description',
  },
  brand: { label: 'Brand', headers: 'brand, brand name, manufacturer, make, maker, designer' },
  category: {
    label: 'Category',
    headers: 'category, product category, item category, product type, type, kind',
  },
  size: { label: 'Size', headers: 'size, shoe size, us size, size us, case size, sz' },
  condition: { label: 'Condition', headers: 'condition, item condition, cond' },
  price: {
    label: 'Price paid',
    headers:
      'price paid, purchase price, purchased price, paid, amount paid, cost, cost price, unit cost, purchase cost, buy price, buying price, bought for, price, unit price',
  },
  date: {
    label: 'Purchase date',
    headers:
      'purchase date, date purchased, date of purchase, purchased on, purchased time, purchased, date bought, bought on, buy date, date acquired, acquisition date, acquired, date',
  },
  url: {
    label: 'Link',
    headers: 'url, link, source url, product url, product link, listing url, listing link, website',
  },
  currency: { label: 'Currency', headers: 'currency, purchase currency, currency code, ccy' },
  model: { label: 'Model', headers: 'model, model name, silhouette' },
  colorway: { label: 'Colorway', headers: 'colorway, colourway, color, colour, variant' },
  styleCode: {
    label: 'Style code',
    headers:
      'style code, style id, style number, style no, reference number, reference no, reference, ref, ref no, model number, model no, product code, sku',
  },
  quantity: { label: 'Quantity', headers: 'quantity, qty, pairs, units, count' },
  serial: { label: 'Serial number', headers: 'serial, serial number, serial no, sn' },
  notes: { label: 'Notes', headers: 'notes, note, comments, comment, remarks, description' },
  barcode: { label: 'Barcode', headers: 'barcode, upc, ean, gtin' },
  list: { label: 'Owned, sold or wishlist', headers: 'list, status' },
  paidUsd: { label: 'Your USD value of the price paid', headers: 'own usd paid' },
  salePrice: { label: 'Sale price', headers: 'sale price, sold price, sold for, selling price' },
  saleFees: { label: 'Sale fees', headers: 'sale fees, selling fees, fees' },
  saleDate: { label: 'Sale date', headers: 'sale date, sold date, date sold, sold on, sold time' },
  saleCurrency: { label: 'Sale currency', headers: 'sale currency' },
  saleNetUsd: { label: 'Your USD value of the sale', headers: 'own usd proceeds' },
} satisfies Record<string, FieldDefinition>;

export type ImportField = keyof typeof IMPORT_FIELDS;

export const IMPORT_FIELD_NAMES = Object.keys(IMPORT_FIELDS) as ImportField[];

/** For each field that the file provides, the index of its column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function findMappedField(
  mapping: ColumnMapping,
  columnIndex: number,
): ImportField | undefined {
  return IMPORT_FIELD_NAMES.find((field) => mapping[field] === columnIndex);
}

export function listFieldHeaders(field: ImportField): string[] {
  return IMPORT_FIELDS[field].headers.split(', ').map(normalizeHeader);
}

const KNOWN_HEADERS = new Set(IMPORT_FIELD_NAMES.flatMap(listFieldHeaders));

export function isKnownHeader(normalizedHeader: string): boolean {
  return KNOWN_HEADERS.has(normalizedHeader);
}
