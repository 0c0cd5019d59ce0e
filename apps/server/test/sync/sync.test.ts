import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER, type NewPiece, type SyncPage } from '@worthrobe/contract';
import { describe, expect, it } from 'vitest';
import { createPieces } from '../../src/modules/pieces/creation';
import { SYNC_PAGE_SIZE } from '../../src/modules/sync/changes';
import { runUserWrite } from '../../src/modules/users/user-write';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function buildNewPiece(closetId: string): NewPiece {
  return { closetId, name: 'Tank', category: 'watch', condition: 'good' };
}

function pullPage(owner: TestAccount, cursor?: string): Promise<SyncPage> {
  return owner.call('pullChanges', { query: { cursor } });
}

async function pullAllPages(owner: TestAccount, cursor?: string): Promise<SyncPage[]> {
  const page = await pullPage(owner, cursor);
  return page.hasMore ? [page, ...(await pullAllPages(owner, page.cursor))] : [page];
}

function listPieceIds(pages: SyncPage[]): string[] {
  return pages.flatMap((page) => page.pieces.map((piece) => piece.id)).sort();
}

async function createInOneWrite(
  owner: TestAccount,
  pieceCount: number,
  closetId = owner.closetId,
): Promise<string[]> {
  const inputs = Array.from({ length: pieceCount }, () => buildNewPiece(closetId));
  const pieces = await runUserWrite(server.dependencies, owner.user.id, (write) =>
    createPieces(write, inputs),
  );
  return pieces.map((piece) => piece.id).sort();
}

describe('pulling changes', () => {
  it("starts with the account and none of another user's pieces", async () => {
    await (await server.createAccount()).createPiece();
    const owner = await server.createAccount();

    expect(await pullPage(owner)).toMatchObject({
      account: { user: owner.user, closets: [{ id: owner.closetId }] },
      pieces: [],
      hasMore: false,
      isReset: false,
    });
  });

  it('returns nothing when nothing changed', async () => {
    const owner = await server.createAccount();
    await owner.createPiece();
    const { cursor } = await pullPage(owner);

    expect(await pullPage(owner, cursor)).toMatchObject({ account: null, pieces: [], cursor });
  });

  it('returns only the changed piece', async () => {
    const owner = await server.createAccount();
    const [pieceId] = await createInOneWrite(owner, 3);
    const { cursor } = await pullPage(owner);
    await owner.call('updatePiece', { params: { pieceId: pieceId! }, body: { notes: 'Box' } });

    expect((await pullPage(owner, cursor)).pieces).toMatchObject([{ id: pieceId, notes: 'Box' }]);
  });

  it("returns an operator's change to the user", async () => {
    const owner = await server.createAccount();
    const { cursor } = await pullPage(owner);
    await owner.changeUser({ membership: 'member' });

    expect((await pullPage(owner, cursor)).account?.user.membership).toBe('member');
  });

  it('returns the sources of a changed piece', async () => {
    const owner = await server.createAccount();
    const params = { pieceId: (await owner.createPiece()).id };
    const { cursor } = await pullPage(owner);
    const body = { url: 'https://shop.example/tank' };
    const source = await owner.call('submitSource', { params, body });

    expect((await pullPage(owner, cursor)).sources).toEqual([source]);
  });

  it.each([SYNC_PAGE_SIZE, 2050])('returns each of %i pieces of one write once', async (count) => {
    const owner = await server.createAccount();
    const expected = await createInOneWrite(owner, count);

    expect(listPieceIds(await pullAllPages(owner))).toEqual(expected);
  });

  it('returns a piece again when it changes between two pages', async () => {
    const owner = await server.createAccount();
    await createInOneWrite(owner, SYNC_PAGE_SIZE + 1);
    const firstPage = await pullPage(owner);
    const pieceId = firstPage.pieces[0]!.id;
    await owner.call('updatePiece', { params: { pieceId }, body: { notes: 'Box' } });

    expect(listPieceIds(await pullAllPages(owner, firstPage.cursor))).toContain(pieceId);
  });

  it('returns a tombstone for each piece of a deleted closet', async () => {
    const owner = await server.createAccount({ membership: 'member' });
    const { id: closetId } = await owner.call('createCloset', { body: { name: 'Old' } });
    const expected = await createInOneWrite(owner, SYNC_PAGE_SIZE + 5, closetId);
    const cursor = (await pullAllPages(owner)).at(-1)!.cursor;
    await owner.call('deleteCloset', { params: { closetId } });

    const pages = await pullAllPages(owner, cursor);

    expect(pages.flatMap((page) => page.deletedPieceIds)).toEqual(expected);
  });

  it('returns no tombstone for an id that was created again', async () => {
    const owner = await server.createAccount();
    const { id } = await owner.createPiece();
    await owner.call('deletePiece', { params: { pieceId: id } });
    await owner.createPiece({ id });

    expect(await pullPage(owner)).toMatchObject({ pieces: [{ id }], deletedPieceIds: [] });
  });

  it('misses no piece while writes commit concurrently', async () => {
    const owner = await server.createAccount();
    const pages: SyncPage[] = [];
    let isWriting = true;
    const writes = Promise.all(
      [1, 2, 3, 4].map(async () => {
        for (let index = 0; index < 15; index++) await owner.createPiece();
      }),
    ).finally(() => (isWriting = false));

    while (isWriting) pages.push(await pullPage(owner, pages.at(-1)?.cursor));
    await writes;
    pages.push(await pullPage(owner, pages.at(-1)?.cursor));

    expect(new Set(listPieceIds(pages)).size).toBe(60);
  });

  it.each([
    ['malformed', () => 'not-a-cursor'],
    ['ahead of the counter', (cursor: string) => cursor.replace(/_\d+_/, '_999_')],
    ['from another copy of the database', (cursor: string) => `1${cursor}`],
  ])('starts over for a cursor that is %s', async (_description, changeCursor) => {
    const owner = await server.createAccount();
    const { id } = await owner.createPiece();
    const cursor = changeCursor((await pullPage(owner)).cursor);

    expect(await pullPage(owner, cursor)).toMatchObject({ isReset: true, pieces: [{ id }] });
  });
});

describe('an idempotency key', () => {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };

  it('gives parallel retries one effect and one response', async () => {
    const owner = await server.createAccount();
    const request = { headers, body: buildNewPiece(owner.closetId) };

    const responses = await Promise.all([1, 2, 3].map(() => owner.call('createPiece', request)));

    const { pieces } = await pullPage(owner);
    expect(responses).toEqual([...pieces, ...pieces, ...pieces]);
  });

  it('keeps a late retry from overwriting a newer edit', async () => {
    const owner = await server.createAccount();
    const params = { pieceId: (await owner.createPiece()).id };
    await owner.call('updatePiece', { headers, params, body: { notes: 'Old' } });
    await owner.call('updatePiece', { params, body: { notes: 'New' } });

    await owner.call('updatePiece', { headers, params, body: { notes: 'Old' } });

    expect((await owner.call('getPiece', { params })).notes).toBe('New');
  });

  it('is refused for a different request', async () => {
    const owner = await server.createAccount();
    await owner.call('updateCurrentUser', { headers, body: { appearance: 'dark' } });

    const error = await owner.callForError('updateCurrentUser', {
      headers,
      body: { appearance: 'light' },
    });

    expect(error.code).toBe('conflict');
  });

  it('is not recorded for a refused request', async () => {
    const owner = await server.createAccount();
    const request = { headers, body: { name: 'Watches' } };
    await owner.callForError('createCloset', request);
    await owner.changeUser({ membership: 'member' });

    expect((await owner.send('createCloset', request)).status).toBe(200);
  });
});
