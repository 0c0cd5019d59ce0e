import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listings } from '../../src/modules/market-index/tables';
import { buildBatchRequest } from '../support/import-batch';
import { createPublicAccount, storePhoto } from '../support/public-closet';
import { startTestServer } from '../support/test-server';
import { createSentinelAccount, SENTINELS } from './sentinel-account';

const server = await startTestServer();
const { config, database } = server.dependencies;

const APPROVED_URL = 'https://shop.example/approved-listing';

async function listTablesContaining(values: string[]): Promise<string[]> {
  const { rows: tables } = await database.execute<{ name: string }>(sql`
    select format('%I.%I', table_schema, table_name) as name from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema')`);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const isMatch = sql`stored_row::text ~ ${values.join('|')}`;
    if ((await database.$count(sql.raw(`${name} as stored_row`), isMatch)) > 0)
      tableNames.push(name);
  }
  return tableNames;
}

async function listStoredFiles(): Promise<string[]> {
  return (await readdir(config.STORAGE_DIRECTORY!, { recursive: true })).filter((path) =>
    path.endsWith('.jpg'),
  );
}

// The account uses every feature that stores something, and others interact with it.
const otherUser = await createPublicAccount(server);
await storePhoto(server, otherUser);
const otherUserFiles = await listStoredFiles();

const { owner, ids } = await createSentinelAccount(server);
await owner.changeUser({ role: 'moderator' });
const copy = await otherUser.call('saveToWishlist', { params: ids, body: {} });
await otherUser.call('reportCloset', { params: ids, body: { reason: SENTINELS.notes } });
await owner.call('dismissReports', { params: ids });
await owner.call('reportCloset', { params: otherUser, body: { reason: SENTINELS.notes } });
await owner.call('blockCollector', { body: { closetId: otherUser.closetId } });

const moderator = await server.createAccount({ role: 'moderator' });
await owner.call('submitSource', { params: ids, body: { url: APPROVED_URL } });
await server.runJobs();
const { groups } = await moderator.call('listPendingSources');
const { id: sourceId, revision } = groups
  .flatMap((group) => group.sources)
  .find((source) => source.url === APPROVED_URL)!;
const price = { priceCents: 25_000, currency: 'USD', priceType: 'sold', priceDate: null } as const;
const values = { ...price, match: 'exact', isPriceSeen: true } as const;
await moderator.call('decideSources', {
  body: { decisions: [{ action: 'approve', sourceId, revision, values }] },
});
await owner.call('researchPiece', { params: ids });
await owner.call('deletePiece', { params: { pieceId: (await owner.createPiece()).id } });
await owner.call('saveImportBatch', buildBatchRequest(ids.closetId));
await owner.call('createShareCard', {
  body: {
    scope: 'piece',
    targetId: ids.pieceId,
    style: 'ticker',
    background: 'black',
    unit: 'pct',
  },
});
await owner.call('startClosetRefresh', { params: ids });

const { id: userId, authSubject, displayName } = owner.user;
const { condition: _sharedEnumValue, ...uniqueSentinels } = SENTINELS;
const traces = [userId, authSubject, displayName, sourceId].concat(
  Object.values(ids),
  Object.values(uniqueSentinels),
);
const tablesBeforeDeletion = await listTablesContaining(traces);
const filesBeforeDeletion = await listStoredFiles();

await owner.call('deleteAccount');

describe('account deletion', () => {
  it('revokes the access token at once', async () => {
    expect((await owner.send('getCurrentUser')).status).toBe(401);
  });

  it('revokes the refresh token at once', async () => {
    const body = { refreshToken: owner.refreshToken };

    expect((await server.anonymous.send('refreshSession', { body })).status).toBe(401);
  });

  it('leaves no row of the user in any table', async () => {
    await server.runJobs();

    expect(tablesBeforeDeletion).toContain('graphile_worker._private_jobs');
    expect(await listTablesContaining(traces)).toEqual([]);
  });

  it("leaves none of the user's files, and all of another user's", async () => {
    await server.runJobs();

    expect(filesBeforeDeletion.length).toBeGreaterThan(otherUserFiles.length);
    expect(await listStoredFiles()).toEqual(otherUserFiles);
  });

  it('leaves a saved copy with its text, and without the photo and the back-reference', async () => {
    await server.runJobs();

    expect(await otherUser.call('getPiece', { params: { pieceId: copy.id } })).toMatchObject({
      name: copy.name,
      photoKeys: [],
      savedFromPieceId: null,
    });
  });

  it('leaves an approved listing in the market index', async () => {
    expect(await database.select().from(listings)).toMatchObject([{ url: APPROVED_URL }]);
  });

  it('is available to the operator', async () => {
    const account = await server.createAccount();

    await server.runCommand('delete-account', account.user.email);

    expect((await account.send('getCurrentUser')).status).toBe(401);
  });
});
