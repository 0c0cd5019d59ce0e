import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readListingRecords } from '../../src/modules/market-index/import/listing-file';
import {
  parseListingRow,
  type RowOptions,
  type RowResult,
} from '../../src/modules/market-index/import/listing-row';
import { buildCsv, ORIGIN_URL, writeTemporaryFile } from './listing-files';

const NOW = new Date('2025-06-30T12:00:00Z');

async function readRows(
  content: string | Buffer,
  options: RowOptions = { originUrl: ORIGIN_URL },
): Promise<RowResult[]> {
  const results: RowResult[] = [];
  for await (const record of readListingRecords(writeTemporaryFile(content))) {
    results.push(parseListingRow(record, options, NOW));
  }
  return results;
}

describe('a listings file', () => {
  const csv = buildCsv([{ title: 'Hermès Kelly 28', price: 9500.5 }]);

  it.each([
    ['gzip', gzipSync(csv)],
    ['a byte order mark', `\ufeff${csv}`],
    ['UTF-16', Buffer.from(`\ufeff${csv}`, 'utf16le')],
    ['CRLF', csv.replaceAll('\n', '\r\n')],
    ['semicolons', csv.replaceAll(',', ';')],
    ['a title above the header, and blank rows', `June sales\n\n${csv}\n,,\n`],
  ])('is read with %s', async (_variant, content) => {
    expect(await readRows(content)).toMatchObject([
      { listing: { title: 'Hermès Kelly 28', priceCents: 950_050 } },
    ]);
  });

  it.each([
    ['an empty file', '', 'No header row'],
    ['a missing column', 'title,price\nA,1\n', 'No header row'],
    ['a repeated column', 'title,price,type,Price\nA,1,ask,2\n', 'repeats column "price"'],
    ['a truncated archive', gzipSync(csv).subarray(0, 40), 'unexpected end of file'],
    ['an unclosed quote', buildCsv([{ title: '"Open' }, {}]), 'Row 2 has an unclosed quote'],
  ])('is refused for %s', async (_fault, content, message) => {
    await expect(readRows(content)).rejects.toThrow(message);
  });
});

describe('a listings row', () => {
  it.each([
    [{ title: '' }, 'title is empty'],
    [{ title: 'A\0B' }, 'title has unreadable'],
    [{ title: 'A,B', url: ORIGIN_URL }, 'has 14 cells'],
    [{ price: -5 }, 'price "-5" is negative'],
    [{ price: 0 }, 'price is zero'],
    [{ price: '1.226' }, 'price "1.226" is ambiguous'],
    [{ price: '€50' }, 'is not in currency USD'],
    [{ currency: '' }, 'currency is empty'],
    [{ type: 'sold out' }, 'type "sold out" is not one of'],
    [{ date: '2025-02-30' }, 'is invalid'],
    [{ date: '03/04/2025' }, 'pass --date-order'],
    [{ date: '2025-08-01' }, 'is in the future'],
    [{ url: 'javascript:alert(1)' }, 'url is not an http or https URL'],
    [{ url: 'https://shop.example:99999/a' }, 'url is not an http or https URL'],
  ])('is an error with %j', async (fields, message) => {
    expect(await readRows(buildCsv([fields]))).toEqual([
      { error: expect.stringContaining(message) },
    ]);
  });

  it('is an error when its bytes are not UTF-8', async () => {
    const content = Buffer.from(buildCsv([{ title: 'Hermès' }]), 'latin1');
    expect(await readRows(content)).toEqual([{ error: expect.stringContaining('as UTF-8') }]);
  });

  it('needs an origin URL when it has none', async () => {
    expect(await readRows(buildCsv([{}]), {})).toEqual([
      { error: 'url is empty; pass --origin-url' },
    ]);
  });

  it.each([
    [{ date: '' }, { priceType: 'historical', priceDate: null }],
    [
      { price: 33000, currency: 'jpy' },
      { priceCents: 33_000, currency: 'JPY' },
    ],
    [{ condition: 'Never worn' }, { condition: 'new', priceConfirmed: true, url: ORIGIN_URL }],
  ])('reads %j as %j', async (fields, listing) => {
    expect(await readRows(buildCsv([fields]))).toMatchObject([{ listing }]);
  });
});
