import { describe, expect, it, vi } from 'vitest';
import { parseImportTable } from '../src';
import { previewFile } from './preview-file';

const HEADER = 'name,brand,category,size,condition,price,date,url';
const ROW = 'Birkin,Hermès,bag,30,new,1250.50,2022-02-14,https://shop.example/birkin';

describe('a file as people save it', () => {
  it('reads the eight standard columns', async () => {
    expect((await previewFile([HEADER, ROW])).pieces).toMatchObject([
      {
        name: 'Birkin',
        brand: 'Hermès',
        category: 'bag',
        size: '30',
        condition: 'new',
        purchasePriceCents: 125050,
        currency: 'USD',
        purchaseDate: '2022-02-14',
        sourceUrl: 'https://shop.example/birkin',
      },
    ]);
  });

  it.each([
    [
      'semicolons and a decimal comma',
      [HEADER, ROW].map((line) => line.replaceAll(',', ';').replace('1250.50', '1.250,50')),
    ],
    ['tabs', [HEADER, ROW].map((line) => line.replaceAll(',', '\t'))],
    ['a byte-order mark and CRLF', [`\ufeff${HEADER}\r`, `${ROW}\r`]],
    ['uppercase headers', [HEADER.toUpperCase(), ROW]],
    ['reversed columns', [HEADER, ROW].map((line) => line.split(',').reverse().join(','))],
    ['a title above the header', ['My closet; spring, 2022', '', HEADER, ROW]],
    ['empty rows and dividers', [HEADER, ',,,', '-----', ROW, '']],
    ['a total row', [HEADER, ROW, 'Total,,,,,1250.50']],
    ['a repeated header', [HEADER, ROW, HEADER]],
    [
      'synonyms',
      [
        'Item Name,Maker,Type,Size,Cond.,Cost ($),Date Bought,Link',
        'Birkin,Hermès,Handbag,30,DS,"$1,250.50","Feb 14, 2022",shop.example/birkin',
      ],
    ],
  ])('reads %s like a clean file', async (_name, lines) => {
    const expected = await previewFile([HEADER, ROW]);
    expect(await previewFile(lines)).toMatchObject({ pieces: expected.pieces, errors: [] });
  });

  it('finds the columns of a file with no header', async () => {
    const { pieces } = await previewFile(['for sale', 'Dunk Low Panda,10.5,ds', 'Samba OG,9,used']);
    expect(pieces).toMatchObject([
      { name: 'Dunk Low Panda', size: '10.5', condition: 'new' },
      { name: 'Samba OG', size: '9', condition: 'good' },
    ]);
  });

  it('accepts a last column with no header', async () => {
    expect((await previewFile(['name,price,', 'Samba,90,thrifted'])).errors).toEqual([]);
  });

  it('names a piece after its brand and model when the file has no name', async () => {
    expect((await previewFile(['brand,model', 'Tudor,Black Bay'])).pieces[0]?.name).toBe(
      'Tudor Black Bay',
    );
  });

  it('takes the category from a header such as "Shoe Name"', async () => {
    expect((await previewFile(['Shoe Name,Size', 'Samba,9'])).pieces[0]?.category).toBe('sneakers');
  });

  it('does not take the category from an accessories column', async () => {
    expect(
      (await previewFile(['Name,Price,Bracelet', 'Explorer,5000,Oyster'])).pieces[0]?.category,
    ).toBe('other');
  });

  it('does not treat an asking price as a sale', async () => {
    expect((await previewFile(['name,sale price', 'Samba,90'])).pieces[0]?.list).toBe('owned');
  });

  it('keeps quoted multi-line cells intact across chunks', async () => {
    const notes = 'line one, "quoted"\nline two '.repeat(10).trim();
    const rows = Array.from(
      { length: 1000 },
      (_, index) => `Piece ${index},"${notes.replaceAll('"', '""')}"`,
    );
    const { pieces } = await previewFile(['name,notes', ...rows]);
    expect(pieces.map((piece) => piece.notes)).toEqual(rows.map(() => notes));
  });

  it('yields between chunks of a large file', async () => {
    const yieldControl = vi.fn(() => Promise.resolve());
    await parseImportTable(`${HEADER}\n${`${ROW}\n`.repeat(10_000)}`, yieldControl);
    expect(yieldControl.mock.calls.length).toBeGreaterThan(10);
  });
});

describe('an unusable file', () => {
  it.each([
    ['undecodable', Buffer.from('name\nHermès', 'latin1').toString('utf8')],
    ['undecodable', Buffer.from('name\nSamba', 'utf16le').toString('utf8')],
    ['empty', ''],
    ['empty', HEADER],
    ['not_a_table', 'DUNK LOW,90\n10\n\nSAMBA,80\n9.5\n11'],
    ['too_many_rows', `name\n${'Samba\n'.repeat(10_001)}`],
    ['too_many_rows', `name,qty\n${'Samba,100\n'.repeat(101)}`],
    ['too_many_columns', `name${',x'.repeat(200)}`],
    ['too_large', 'x'.repeat(10 * 1024 * 1024 + 1)],
  ])('is rejected as %s (case %#)', async (errorCode, text) => {
    await expect(previewFile(text)).rejects.toMatchObject({ errorCode });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(previewFile(['name', 'Samba', '"Dunk', 'Gazelle'])).rejects.toMatchObject({
      errorCode: 'unclosed_quote',
      rowNumber: 3,
    });
  });
});
