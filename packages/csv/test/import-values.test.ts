import { describe, expect, it } from 'vitest';
import { formatFailedRowsCsv } from '../src';
import { previewFile } from './preview-file';

describe('prices', () => {
  it.each([
    ['"$1,250.00"', 125000, 'USD'],
    ['"1.250,00 €"', 125000, 'EUR'],
    ['"¥33,000"', 33000, 'JPY'],
    ['gift', 0, 'USD'],
    ['N/A', null, 'USD'],
  ])('reads %s', async (cell, purchasePriceCents, currency) => {
    expect((await previewFile(['name,price', `Samba,${cell}`])).pieces).toMatchObject([
      { purchasePriceCents, currency },
    ]);
  });

  it.each(['Price (EUR)', 'Cost €', 'price_eur'])(
    'takes the currency from the header %s',
    async (header) => {
      expect((await previewFile([`name,${header}`, 'Samba,90'])).pieces).toMatchObject([
        { purchasePriceCents: 9000, currency: 'EUR' },
      ]);
    },
  );

  it('resolves "1.250" from the decimal commas of other rows', async () => {
    expect(
      (await previewFile(['name;price', 'Birkin;1.250', 'Samba;89,90'])).pieces[0]
        ?.purchasePriceCents,
    ).toBe(125000);
  });
});

describe('currencies', () => {
  it("reads a symbol in the currency column as the file's currency", async () => {
    const { pieces } = await previewFile(['name,price,currency', 'Samba,900,kr'], {
      currency: 'NOK',
    });

    expect(pieces[0]?.currency).toBe('NOK');
  });

  it.each([
    ['Price (USD)', 'Sale price (EUR)', 'EUR'],
    ['Price (EUR)', 'Sale price', 'EUR'],
    ['Price (CAD)', 'Sale price ($)', 'CAD'],
  ])('gives a sale under "%s" and "%s" the currency %s', async (price, salePrice, expected) => {
    const { pieces } = await previewFile([
      `name,${price},${salePrice},Sale date`,
      'Samba,90,120,2024-03-31',
    ]);

    expect(pieces[0]?.sale).toMatchObject({ salePriceCents: 12000, currency: expected });
  });

  it.each([
    ['Fees (USD)', '12'],
    ['Fees', '$12'],
  ])('rejects fees in another currency than the sale: %s %s', async (header, cell) => {
    const { errors } = await previewFile([
      `name,Sale price (EUR),Sale date,${header}`,
      `Samba,120,2024-03-31,${cell}`,
    ]);

    expect(errors).toMatchObject([{ message: 'These fees are in USD, but the sale is in EUR.' }]);
  });
});

describe('dates', () => {
  const lines = ['name,date', 'Samba,01/02/2024', 'Dunk,03/04/2024'];

  it('asks once for all ambiguous dates', async () => {
    expect(await previewFile(lines)).toMatchObject({
      pieces: [],
      dateAmbiguity: { rowNumber: 2, rowCount: 2, text: '01/02/2024' },
    });
  });

  it("applies the user's answer", async () => {
    expect((await previewFile(lines, { dateOrder: 'day_first' })).pieces[0]?.purchaseDate).toBe(
      '2024-02-01',
    );
  });

  it('infers the order from an unambiguous row', async () => {
    expect((await previewFile([...lines, 'Gazelle,12/25/2024'])).pieces[0]?.purchaseDate).toBe(
      '2024-01-02',
    );
  });

  it('asks when rows prove both orders', async () => {
    expect(
      (await previewFile([...lines, 'A,12/25/2024', 'B,25/12/2024'])).dateAmbiguity,
    ).not.toBeNull();
  });
});

describe('rows', () => {
  it('makes two pieces of two identical rows', async () => {
    expect((await previewFile(['name,price', 'Samba,90', 'Samba,90'])).pieces).toHaveLength(2);
  });

  it.each(['3', '3 pairs', 'x3', '３'])('makes three pieces of the quantity %s', async (cell) => {
    expect((await previewFile(['name,qty', `Samba,${cell}`])).pieces).toHaveLength(3);
  });

  it("applies the file's category to a cell that is not understood", async () => {
    expect(
      (await previewFile(['name,category', 'Samba,snekers'], { category: 'sneakers' })).pieces[0]
        ?.category,
    ).toBe('sneakers');
  });

  it.each([
    ['Cost', '-5', "A price can't be negative."],
    ['Cost', '1.250', 'That could be read two ways. Write it like 1250.50.'],
    ['Date', '2024-02-30', 'Write the date like 2024-03-31.'],
    ['Date', '2027-01-11', 'This date is in the future.'],
    ['Qty', '0', 'Use a whole number from 1 to 100.'],
    ['Link', 'notaurl', 'Enter a full link that starts with http:// or https://.'],
    ['UPC', '1.95866E+11', 'The spreadsheet shortened this number. Format the column as text.'],
    ['Brand', 'x'.repeat(81), 'Use at most 80 characters.'],
  ])('names the row, column and cause for %s %s', async (column, value, message) => {
    expect((await previewFile([`name,${column}`, '', `Samba,${value}`])).errors).toEqual([
      { rowNumber: 3, column, value, message },
    ]);
  });

  it('rejects an amount that contradicts the currency column', async () => {
    expect((await previewFile(['name,price,currency', 'Samba,€90,USD'])).errors).toMatchObject([
      { message: 'This amount is in EUR, but the row says USD.' },
    ]);
  });

  it('rejects an unquoted thousands separator instead of reading $1', async () => {
    expect(await previewFile(['name,price', 'Birkin,$1,250.00'])).toMatchObject({
      pieces: [],
      errors: [{ column: null }],
    });
  });

  it('imports the valid rows beside a failed one', async () => {
    expect((await previewFile(['name,price', 'Samba,90', 'Dunk,abc'])).pieces).toMatchObject([
      { name: 'Samba' },
    ]);
  });

  it('saves failed rows in a file that imports once corrected', async () => {
    const { table, options, failedRows } = await previewFile([
      'name,price',
      'Samba,90',
      'Dunk,abc',
    ]);
    const corrected = formatFailedRowsCsv(table.headers, options.mapping, failedRows).replace(
      'abc',
      '120',
    );
    expect((await previewFile(corrected)).pieces).toMatchObject([
      { name: 'Dunk', purchasePriceCents: 12000 },
    ]);
  });
});
