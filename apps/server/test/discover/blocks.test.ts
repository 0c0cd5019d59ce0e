import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables';
import { changeCloset, createPublicAccount } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';
import { listFeed } from './feed-pages';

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
    expect(await listFeed(owner)).toMatchObject([{ name: 'Blocked piece' }]);
  });

  it("does not hide the blocker's pieces from a moderator", async () => {
    await owner.changeUser({ role: 'moderator' });

    expect(await listFeed(owner)).toHaveLength(2);
  });

  it('can be removed', async () => {
    const { blocks } = await viewer.call('listBlocks');
    await viewer.call('unblockCollector', { params: { blockId: blocks[0]!.id } });

    expect(await listFeed(viewer)).toHaveLength(2);
  });

  it("is refused for the caller's own closet", async () => {
    const error = await owner.callForError('blockCollector', { body: closetParams });

    expect(error.code).toBe('conflict');
  });
});
