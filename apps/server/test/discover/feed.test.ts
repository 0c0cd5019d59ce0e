import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FEED_PIECES_PER_CLOSET_PER_DAY } from '../../src/modules/discover/feed';
import { FIRST_SCAN_LIMIT, LIMIT_GROWTH_FACTOR } from '../../src/modules/discover/feed-search';
import { createPieces } from '../../src/modules/pieces/creation';
import { users } from '../../src/modules/users/tables';
import { runUserWrite } from '../../src/modules/users/user-write';
import { createPublicAccount } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';
import { listFeed } from './feed-pages';

const server = await startTestServer();

let owner: TestAccount;
let viewer: TestAccount;

beforeEach(async () => {
  await server.dependencies.database.delete(users);
  server.setTime('2024-06-15T12:00:00Z');
  owner = await createPublicAccount(server);
  viewer = await server.createAccount();
});

async function importPieces(pieceCount: number, { closetId, user } = owner): Promise<void> {
  const input = { closetId, name: 'Imported', category: 'bag', condition: 'new' } as const;
  const inputs = Array.from({ length: pieceCount }, () => input);
  await runUserWrite(server.dependencies, user.id, (write) => createPieces(write, inputs));
}

describe('the feed', () => {
  it('pages through pieces, newest first', async () => {
    const expected: string[] = [];
    for (let day = 1; day <= 30; day++) {
      server.setTime(new Date(Date.UTC(2024, 4, day)));
      expected.unshift((await owner.createPiece()).id);
    }

    expect((await listFeed(viewer)).map((piece) => piece.id)).toEqual(expected);
  });

  it('is not flooded by a bulk import', async () => {
    await (await createPublicAccount(server)).createPiece({ name: 'Earlier' });
    server.setTime('2024-06-15T13:00:00Z');
    await importPieces(500);

    const names = (await listFeed(viewer)).map((piece) => piece.name);

    expect(names).toEqual([
      ...Array(MAX_FEED_PIECES_PER_CLOSET_PER_DAY).fill('Imported'),
      'Earlier',
    ]);
  });

  it('keeps the daily limit across pages', async () => {
    for (let closetCount = 0; closetCount < 9; closetCount++) {
      await importPieces(30, await createPublicAccount(server));
    }

    expect(await listFeed(viewer)).toHaveLength(9 * MAX_FEED_PIECES_PER_CLOSET_PER_DAY);
  });
});

describe('feed search', () => {
  it.each([{ search: 'tank' }, { category: 'watch' as const }])(
    'finds by %j a piece that newer ones keep out of the feed',
    async (query) => {
      await owner.createPiece({ name: 'Tank', category: 'watch' });
      server.setTime('2024-06-15T13:00:00Z');
      await importPieces(20);

      expect(await listFeed(viewer, query)).toMatchObject([{ name: 'Tank' }]);
    },
  );

  it.each([
    ['hermes', 1],
    ['BIRK 30', 1],
    ['h-0412', 1],
    ['bag', 1],
    ['birk birkin her', 1],
    ['birkin kelly', 0],
    ['birkins', 0],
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

    expect(await listFeed(viewer, { search })).toHaveLength(expected);
  });

  it('finds a renamed piece by its new name', async () => {
    const params = { pieceId: (await owner.createPiece()).id };
    await owner.call('updatePiece', { params, body: { name: 'Speedmaster' } });

    expect(await listFeed(viewer, { search: 'speed' })).toHaveLength(1);
  });

  it('does not find a renamed piece by its earlier name', async () => {
    const params = { pieceId: (await owner.createPiece({ name: 'Seamaster' })).id };
    await owner.call('updatePiece', { params, body: { name: 'Speedmaster' } });

    expect(await listFeed(viewer, { search: 'seamaster' })).toEqual([]);
  });

  it('pages through the matches, newest first', async () => {
    const expected: string[] = [];
    for (let day = 1; day <= 30; day++) {
      server.setTime(new Date(Date.UTC(2024, 4, day)));
      expected.unshift((await owner.createPiece({ name: 'Tank Must' })).id);
      await owner.createPiece({ name: 'Tank Solo' });
    }

    const pieces = await listFeed(viewer, { search: 'must tank' });

    expect(pieces.map((piece) => piece.id)).toEqual(expected);
  });

  it('keeps the daily limit across pages', async () => {
    for (let closetCount = 0; closetCount < 9; closetCount++) {
      await importPieces(10, await createPublicAccount(server));
    }

    const pieces = await listFeed(viewer, { search: 'imported' });

    expect(pieces).toHaveLength(9 * MAX_FEED_PIECES_PER_CLOSET_PER_DAY);
  });

  it.each([
    ['few', 'tank'],
    ['many', 'imported'],
  ])('finds a piece behind a large private import, of which %s match', async (_count, search) => {
    await owner.createPiece({ name: 'Imported Tank' });
    server.setTime('2024-06-15T13:00:00Z');
    await importPieces(FIRST_SCAN_LIMIT * LIMIT_GROWTH_FACTOR, viewer);

    expect(await listFeed(viewer, { search })).toMatchObject([{ name: 'Imported Tank' }]);
  });
});
