import { setImmediate } from 'node:timers/promises';
import {
  buildImportPreview,
  listImportedPieces,
  parseImportTable,
  suggestImportOptions,
} from '@worthrobe/csv';
import { extractText } from 'unpdf';
import { beforeAll, describe, expect, it } from 'vitest';
import { addApprovedSource, buildProduct } from './support/evidence';
import { buildBatchRequest, buildImportedPiece } from './support/import-batch';
import { createPlainImage, uploadPhotos } from './support/photo-upload';
import { createPublicAccount, storePhoto } from './support/public-closet';
import type { TestAccount } from './support/test-account';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

const createMember = () => server.createAccount({ membership: 'member' });

async function downloadReport(owner: TestAccount) {
  const response = await owner.send('exportInsuranceReport', {});
  const bytes = Buffer.from(await response.arrayBuffer());
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { bytes, text: text.replace(/\s+/g, ' ') };
}

describe('an export', () => {
  it.each(['exportPieces', 'exportInsuranceReport'] as const)(
    'needs a membership: %s',
    async (name) => {
      const owner = await server.createAccount();

      expect(await owner.callForError(name, { query: {} })).toMatchObject({
        code: 'membership_required',
      });
    },
  );

  it('imports again to the same pieces', async () => {
    const owner = await createMember();
    const sale = {
      salePriceCents: 15000,
      feesCents: 1000,
      currency: 'EUR',
      saleDate: '2024-01-05',
      netUsdOverrideCents: null,
    };
    const expected = [
      buildImportedPiece({ name: '=Birkin', purchasePriceCents: 980000, currency: 'EUR' }),
      buildImportedPiece({ name: 'Dunk', list: 'wishlist' }),
      buildImportedPiece({ name: 'Samba', list: 'sold', sale }),
    ];
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId, expected));

    const table = await parseImportTable(
      await (await owner.send('exportPieces', {})).text(),
      setImmediate,
    );
    const { validRows } = await buildImportPreview(
      table,
      suggestImportOptions(table),
      '2027-01-10',
      setImmediate,
    );

    expect(
      listImportedPieces(validRows).sort((left, right) => (left.name < right.name ? -1 : 1)),
    ).toEqual(expected);
  });
});

describe('the insurance report', () => {
  let report: Awaited<ReturnType<typeof downloadReport>>;

  beforeAll(async () => {
    const owner = await createMember();
    const moderator = await server.createAccount({ role: 'moderator' });
    const photoKeys = await uploadPhotos(owner, [await createPlainImage().jpeg().toBuffer()]);
    const piece = await owner.createPiece({
      ...buildProduct(),
      colorway: 'Żółty',
      serialNumber: 'SN-00417',
      purchasePriceCents: 19000,
      currency: 'EUR',
      photoKeys,
    });
    await addApprovedSource(
      { owner, moderator, pieceId: piece.id },
      { priceCents: 28000, priceDate: '2026-12-12' },
    );
    await owner.createPiece({ name: 'Wishlist only', list: 'wishlist' });
    report = await downloadReport(owner);
  });

  it.each([
    'This is not an appraisal',
    'Żółty',
    'Serial SN-00417',
    'Paid €190',
    '$280',
    'Limited evidence',
    'Dec 12, 2026 Sold · Unconfirmed price',
  ])('shows "%s"', (expected) => {
    expect(report.text).toContain(expected);
  });

  it("embeds the piece's photo", () => {
    expect(report.bytes.includes('/DCTDecode')).toBe(true);
  });

  it('leaves out the wishlist', () => {
    expect(report.text).not.toContain('Wishlist only');
  });

  it.each([
    ['a name in another script', { name: 'ナイキ ダンク Low' }, '[6 characters not printed] Low'],
    ['an emoji', { name: 'Dunk 👟' }, 'Dunk [1 character not printed]'],
    ['a full-width serial number', { serialNumber: 'ＡＢ１２' }, 'Serial AB12'],
    ['a price in won', { purchasePriceCents: 330_000, currency: 'KRW' }, 'Paid KRW 330,000'],
  ])('accounts for %s, which its font lacks', async (_name, fields, expected) => {
    const owner = await createMember();
    await owner.createPiece(fields);

    expect((await downloadReport(owner)).text).toContain(expected);
  });

  it("leaves out the photo of a saved copy, which is another collector's", async () => {
    const collector = await createPublicAccount(server);
    const original = await collector.createPiece({
      photoKeys: [await storePhoto(server, collector)],
    });
    const owner = await createMember();
    const copy = await owner.call('saveToWishlist', { params: { pieceId: original.id }, body: {} });
    await owner.call('updatePiece', { params: { pieceId: copy.id }, body: { list: 'owned' } });

    expect((await downloadReport(owner)).text).toContain('No photo');
  });

  it('lists every piece of a closet that spans many pages', async () => {
    const owner = await createMember();
    const pieces = Array.from({ length: 105 }, () => buildImportedPiece());
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId, pieces));

    expect((await downloadReport(owner)).text.match(/Samba OG/g)).toHaveLength(105);
  });
});
