import type { EndpointName } from '@worthrobe/contract';
import { describe, expect, it } from 'vitest';
import type { TestAccount } from '../support/test-account';
import type { RawRequest } from '../support/test-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const newClosetRequest = { body: { name: 'Watches' } };

describe('creating a closet', () => {
  it('needs a membership for the second one', async () => {
    const owner = await server.createAccount();

    const error = await owner.callForError('createCloset', newClosetRequest);

    expect(error.code).toBe('membership_required');
  });

  it('stops at 10 under parallel requests', async () => {
    const owner = await server.createAccount({ membership: 'member' });

    await Promise.all(
      Array.from({ length: 20 }, () => owner.send('createCloset', newClosetRequest)),
    );

    expect((await owner.call('listClosets')).closets).toHaveLength(10);
  });

  it("refuses the id of another user's closet", async () => {
    const { closetId } = await server.createAccount();
    const owner = await server.createAccount({ membership: 'member' });

    const error = await owner.callForError('createCloset', {
      body: { id: closetId, name: 'Mine' },
    });

    expect(error.code).toBe('conflict');
  });
});

describe('deleting a closet', () => {
  it('is refused for the only one', async () => {
    const owner = await server.createAccount();

    const error = await owner.callForError('deleteCloset', {
      params: { closetId: owner.closetId },
    });

    expect(error.code).toBe('last_closet');
  });

  it('keeps its pieces when it is refused', async () => {
    const owner = await server.createAccount();
    const params = { closetId: owner.closetId };
    await owner.createPiece();

    await owner.callForError('deleteCloset', { params });

    expect((await owner.call('listPieces', { params, query: {} })).pieces).toHaveLength(1);
  });

  it('leaves one closet when the last two are deleted in parallel', async () => {
    const owner = await server.createAccount({ membership: 'member' });
    const second = await owner.call('createCloset', newClosetRequest);

    await Promise.all(
      [owner.closetId, second.id].map((closetId) =>
        owner.send('deleteCloset', { params: { closetId } }),
      ),
    );

    expect((await owner.call('listClosets')).closets).toHaveLength(1);
  });
});

describe('after a downgrade', () => {
  type ExtraCloset = Record<'closetId' | 'pieceId', string>;
  type Case = [string, EndpointName, (extra: ExtraCloset) => RawRequest];

  async function createDowngradedAccount(): Promise<{ owner: TestAccount } & ExtraCloset> {
    const owner = await server.createAccount({ membership: 'member' });
    const { id: closetId } = await owner.call('createCloset', newClosetRequest);
    const { id: pieceId } = await owner.createPiece({ closetId });
    await owner.changeUser({ membership: 'free' });
    return { owner, closetId, pieceId };
  }

  const sale = { salePriceCents: 100, saleDate: '2024-01-01' };
  const newPiece = { name: 'Tank', category: 'watch', condition: 'good' };

  it.each<Case>([
    ['renamed', 'updateCloset', (params) => ({ params, body: { name: 'New' } })],
    ['made public', 'updateCloset', (params) => ({ params, body: { visibility: 'public' } })],
    ['set to show P&L', 'updateCloset', (params) => ({ params, body: { showPnlPublic: true } })],
    ['given a piece', 'createPiece', ({ closetId }) => ({ body: { ...newPiece, closetId } })],
    ['edited', 'updatePiece', (params) => ({ params, body: { notes: 'New' } })],
    ['sold from', 'saveSale', (params) => ({ params, body: sale })],
    ['emptied', 'deletePiece', (params) => ({ params })],
  ])('an extra closet cannot be %s', async (_description, name, buildRequest) => {
    const { owner, ...extra } = await createDowngradedAccount();

    expect((await owner.callForError(name, buildRequest(extra))).code).toBe('closet_read_only');
  });

  it.each<Case>([
    ['read', 'listPieces', (params) => ({ params })],
    ['made private', 'updateCloset', (params) => ({ params, body: { visibility: 'private' } })],
    ['set to hide P&L', 'updateCloset', (params) => ({ params, body: { showPnlPublic: false } })],
    ['deleted', 'deleteCloset', (params) => ({ params })],
  ])('an extra closet can be %s', async (_description, name, buildRequest) => {
    const { owner, ...extra } = await createDowngradedAccount();

    expect((await owner.send(name, buildRequest(extra))).status).toBe(200);
  });

  it('the oldest closet stays writable', async () => {
    const { owner } = await createDowngradedAccount();

    expect((await owner.createPiece()).closetId).toBe(owner.closetId);
  });

  it('a piece cannot move into an extra closet', async () => {
    const { owner, closetId } = await createDowngradedAccount();
    const params = { pieceId: (await owner.createPiece()).id };

    const error = await owner.callForError('updatePiece', { params, body: { closetId } });

    expect(error.code).toBe('closet_read_only');
  });
});
