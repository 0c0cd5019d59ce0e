import type { Category, FeedPiece, Piece } from '@worthrobe/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FEED_PIECES_PER_CLOSET_PER_DAY } from '../../src/modules/discover/feed';
import { createPieces } from '../../src/modules/pieces/creation';
import { users } from '../../src/modules/users/tables';
import { runUserWrite } from '../../src/modules/users/user-write';
import {
  changeCloset,
  createPublicAccount,
  setEstimate,
  storePhoto,
} from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

let owner: TestAccount;
let viewer: TestAccount;
let closetParams: { closetId: string };

beforeEach(async () => {
  await server.dependencies.database.delete(users);
  server.setTime('2024-06-15T12:00:00Z');
  owner = await createPublicAccount(server);
  viewer = await server.createAccount();
  closetParams = { closetId: owner.closetId };
});

async function listFeed(
  query: { search?: string; category?: Category; cursor?: string } = {},
  account = viewer,
): Promise<FeedPiece[]> {
  const { pieces, nextCursor: cursor } = await account.call('listFeedPieces', { query });
  return cursor === null ? pieces : [...pieces, ...(await listFeed({ ...query, cursor }, account))];
}

async function importPieces(pieceCount: number, { closetId, user } = owner): Promise<void> {
  const input = { closetId, name: 'Imported', category: 'bag', condition: 'new' } as const;
  const inputs = Array.from({ length: pieceCount }, () => input);
  await runUserWrite(server.dependencies, user.id, (write) => createPieces(write, inputs));
}

function savePiece(piece: Piece): Promise<Piece> {
  return viewer.call('saveToWishlist', { params: { pieceId: piece.id }, body: {} });
}

describe('the feed', () => {
  it('pages through pieces, newest first', async () => {
    const expected: string[] = [];
    for (let day = 1; day <= 30; day++) {
      server.setTime(new Date(Date.UTC(2024, 4, day)));
      expected.unshift((await owner.createPiece()).id);
    }

    expect((await listFeed()).map((piece) => piece.id)).toEqual(expected);
  });

  it('is not flooded by a bulk import', async () => {
    await (await createPublicAccount(server)).createPiece({ name: 'Earlier' });
    server.setTime('2024-06-15T13:00:00Z');
    await importPieces(500);

    const names = (await listFeed()).map((piece) => piece.name);

    expect(names).toEqual([
      ...Array(MAX_FEED_PIECES_PER_CLOSET_PER_DAY).fill('Imported'),
      'Earlier',
    ]);
  });

  it('keeps the daily limit across pages', async () => {
    for (let closetCount = 0; closetCount < 9; closetCount++) {
      await importPieces(30, await createPublicAccount(server));
    }

    expect(await listFeed()).toHaveLength(9 * MAX_FEED_PIECES_PER_CLOSET_PER_DAY);
  });

  it.each([{ search: 'tank' }, { category: 'watch' as const }])(
    'finds by %j a piece that newer ones keep out of the feed',
    async (query) => {
      await owner.createPiece({ name: 'Tank', category: 'watch' });
      server.setTime('2024-06-15T13:00:00Z');
      await importPieces(20);

      expect(await listFeed(query)).toMatchObject([{ name: 'Tank' }]);
    },
  );

  it.each([
    ['hermes', 1],
    ['BIRK 30', 1],
    ['h-0412', 1],
    ['bag', 1],
    ['birkin kelly', 0],
    ['attic', 0],
    ["%' | !x:* \\", 0],
    ['%', 0],
  ])('finds for "%s" %i pieces', async (search, expected) => {
    const identity = { name: 'Birkin 30', brand: 'Hermès', styleCode: 'H-0412' };
    await owner.createPiece({
      ...identity,
      category: 'bag',
      notes: 'attic',
      serialNumber: 'attic',
    });

    expect(await listFeed({ search })).toHaveLength(expected);
  });

  it('finds a renamed piece by its new name', async () => {
    const params = { pieceId: (await owner.createPiece()).id };
    await owner.call('updatePiece', { params, body: { name: 'Speedmaster' } });

    expect(await listFeed({ search: 'speed' })).toHaveLength(1);
  });
});

describe("a public closet's totals", () => {
  beforeEach(async () => {
    for (const purchasePriceCents of [20_000, null]) {
      const piece = await owner.createPiece({ purchasePriceCents });
      await setEstimate(server, { owner, pieceId: piece.id }, 28_000);
    }
  });

  it('do not reveal which prices are known while P&L is hidden', async () => {
    const { totals } = await viewer.call('getPublicCloset', { params: closetParams });

    expect(totals).toMatchObject({ valuedCount: 2, totalEstimateCents: 56_000, pnl: null });
  });

  it('cover the pieces with a price and an estimate when P&L is shown', async () => {
    await changeCloset(owner, { showPnlPublic: true });

    const { totals } = await viewer.call('getPublicCloset', { params: closetParams });

    expect(totals).toMatchObject({
      pieceCount: 2,
      valuedCount: 1,
      limitedCount: 1,
      totalEstimateCents: 28_000,
      pnl: { totalPaidCents: 20_000, differenceCents: 8000, percent: 40 },
    });
  });
});

describe('a saved copy', () => {
  it('takes the identity and no price, even from a closet that shows P&L', async () => {
    await changeCloset(owner, { showPnlPublic: true });
    const original = await owner.createPiece({ brand: 'Nike', purchasePriceCents: 20_000 });

    expect(await savePiece(original)).toMatchObject({
      closetId: viewer.closetId,
      list: 'wishlist',
      brand: 'Nike',
      savedFromPieceId: original.id,
      purchasePriceCents: null,
      paidUsd: null,
    });
  });

  it('is made once by parallel saves', async () => {
    const original = await owner.createPiece();

    const [first, second] = await Promise.all([savePiece(original), savePiece(original)]);

    expect(second.id).toBe(first.id);
  });

  it('loses its photo and back-reference in the next sync after the original is deleted', async () => {
    const original = await owner.createPiece({ photoKeys: [await storePhoto(server, owner)] });
    await savePiece(original);
    await server.runJobs();
    const { cursor } = await viewer.call('pullChanges', { query: {} });
    await owner.call('deletePiece', { params: { pieceId: original.id } });
    await server.runJobs();

    const { pieces } = await viewer.call('pullChanges', { query: { cursor } });

    expect(pieces).toMatchObject([{ name: original.name, photoKeys: [], savedFromPieceId: null }]);
  });

  it('can be duplicated with its photo', async () => {
    const photoKeys = [await storePhoto(server, owner)];
    await savePiece(await owner.createPiece({ photoKeys }));

    expect((await viewer.createPiece({ photoKeys })).photoKeys).toEqual(photoKeys);
  });
});

describe('a block', () => {
  beforeEach(async () => {
    await owner.createPiece({ name: 'Blocked piece' });
    await changeCloset(viewer, { visibility: 'public' });
    await viewer.createPiece({ name: 'Blocker piece' });
    await viewer.call('blockCollector', { body: closetParams });
  });

  it("is listed with the collector's name", async () => {
    const { blocks } = await viewer.call('listBlocks');

    expect(blocks).toMatchObject([{ displayName: owner.user.displayName }]);
  });

  it("hides the blocker's pieces from the blocked collector", async () => {
    expect(await listFeed({}, owner)).toMatchObject([{ name: 'Blocked piece' }]);
  });

  it("does not hide the blocker's pieces from a moderator", async () => {
    await owner.changeUser({ role: 'moderator' });

    expect(await listFeed({}, owner)).toHaveLength(2);
  });

  it('can be removed', async () => {
    const { blocks } = await viewer.call('listBlocks');
    await viewer.call('unblockCollector', { params: { blockId: blocks[0]!.id } });

    expect(await listFeed()).toHaveLength(2);
  });

  it("is refused for the caller's own closet", async () => {
    const error = await owner.callForError('blockCollector', { body: closetParams });

    expect(error.code).toBe('conflict');
  });
});

describe('reports', () => {
  let moderator: TestAccount;

  async function listQueue(state: 'reported' | 'hidden'): Promise<unknown[]> {
    return (await moderator.call('listReportedClosets', { query: { state } })).closets;
  }

  function hideCloset(): Promise<Response> {
    return moderator.send('hideCloset', {
      params: closetParams,
      body: { reason: 'Stolen photos' },
    });
  }

  beforeEach(async () => {
    moderator = await server.createAccount({ role: 'moderator' });
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Spam' } });
  });

  it('hold one open report for each reporter and closet', async () => {
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Fakes' } });

    expect(await listQueue('reported')).toMatchObject([
      { ...closetParams, isVisible: true, openReportCount: 1, reports: [{ reason: 'Fakes' }] },
    ]);
  });

  it('do not name the reporter', async () => {
    const { id, email, displayName } = viewer.user;
    await owner.call('updateCurrentUser', { body: { displayName: 'Owner' } });

    const queueText = JSON.stringify(await listQueue('reported'));

    expect(queueText).not.toMatch(new RegExp([id, email, displayName].join('|')));
  });

  it('leave the queue when dismissed', async () => {
    await moderator.call('dismissReports', { params: closetParams });

    expect(await listQueue('reported')).toEqual([]);
  });

  it('can be filed again after a dismissal', async () => {
    await moderator.call('dismissReports', { params: closetParams });
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Again' } });

    expect(await listQueue('reported')).toMatchObject([{ reports: [{ reason: 'Again' }] }]);
  });

  it('are resolved by hiding the closet', async () => {
    await hideCloset();

    expect(await listQueue('hidden')).toMatchObject([{ ...closetParams, openReportCount: 0 }]);
  });

  it("tell a hidden closet's owner the reason in the next sync", async () => {
    const { cursor } = await owner.call('pullChanges', { query: {} });
    await hideCloset();

    const { account } = await owner.call('pullChanges', { query: { cursor } });

    expect(account?.closets).toMatchObject([{ hiddenReason: 'Stolen photos' }]);
  });

  it('let a moderator hide a closet that went private after its report', async () => {
    await changeCloset(owner, { visibility: 'private' });

    expect((await hideCloset()).status).toBe(200);
  });

  it('do not let a moderator hide an unreported private closet', async () => {
    closetParams = { closetId: viewer.closetId };

    expect((await hideCloset()).status).toBe(404);
  });

  it('refuse a second decision', async () => {
    await hideCloset();

    expect((await hideCloset()).status).toBe(409);
  });

  it('let a moderator unhide a closet', async () => {
    await hideCloset();
    await moderator.call('unhideCloset', { params: closetParams });

    expect((await viewer.send('getPublicCloset', { params: closetParams })).status).toBe(200);
  });

  it('record the decision in the audit log', async () => {
    await hideCloset();

    const { entries } = await moderator.call('listAuditEntries', { query: {} });

    expect(entries[0]).toMatchObject({ action: 'hide_closet', subject: owner.user.displayName });
  });
});
