import { readPieceSources } from '../../src/sync/cache/account-cache';
import { computePollDelayMs } from '../../src/sync/engine/sync-scheduler';
import { buildPiece, createFakeApi, FakeApiError, type FakeApi } from '../fake-api';
import { pullChanges } from '../fake-api/handlers/sync';
import { phoneState } from '../support/fake-native/phone-state';
import {
  databases,
  launchRuntime,
  SERVER_URL,
  startSignedInRuntime,
  waitUntil,
} from './runtime-support';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

function addPieces(pieceCount: number): void {
  for (let index = 0; index < pieceCount; index += 1) api.addPiece({ name: `Piece ${index}` });
}

describe('pulling', () => {
  it('stores every page', async () => {
    addPieces(250);
    api.state.syncPageSize = 70;
    await startSignedInRuntime(api);
    phoneState.isOnline = false;

    expect((await launchRuntime()).view).toMatchObject({
      pieces: api.state.pieces,
      hasSynced: true,
    });
  });

  it('does not count as synced until the last page', async () => {
    addPieces(3);
    api.state.syncPageSize = 2;
    api.handlers.pullChanges = (request, context) => {
      if (request.query.cursor !== undefined) throw new FakeApiError('service_unavailable');
      return pullChanges(request, context);
    };

    expect((await startSignedInRuntime(api)).view).toMatchObject({
      pieces: { length: 2 },
      hasSynced: false,
    });
  });

  it('writes only the shard of a changed piece', async () => {
    addPieces(250);
    const runtime = await startSignedInRuntime(api);
    const setMany = jest.spyOn(databases.cache, 'setMany');
    Object.assign(api.state.pieces[150] ?? {}, { notes: 'Boxed' });
    await runtime.sync();

    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    expect(writtenKeys.filter((key) => key.startsWith('pieces/'))).toEqual(['pieces/1']);
  });

  it('pulls a page again after storage failed to keep it', async () => {
    const runtime = await startSignedInRuntime(api);
    jest.spyOn(databases.cache, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    api.addPiece();
    await runtime.sync();
    await runtime.sync();
    phoneState.isOnline = false;

    expect((await launchRuntime()).view.pieces).toHaveLength(1);
  });

  it("removes a deleted piece's sources", async () => {
    const piece = api.addPiece({}, [{}]);
    const runtime = await startSignedInRuntime(api);
    api.state.pieces = [];
    await runtime.sync();

    expect(await readPieceSources(databases.cache, piece.id)).toEqual([]);
  });

  it('replaces everything when the server resets the cursor', async () => {
    api.addPiece({ name: 'Lost in a restore' });
    const runtime = await startSignedInRuntime(api);
    api.state.pieces = [];
    const piece = api.addPiece({ name: 'Restored' });
    api.handlers.pullChanges = (_request, context) =>
      pullChanges({ query: { cursor: 'unknown' } }, context);
    await runtime.sync();

    expect(runtime.view.pieces).toEqual([piece]);
  });

  it('prefetches thumbnails', async () => {
    const photoKey = '7b0b6a0e-3f0c-4b53-9d55-0c6a1f1f6a11';
    api.addPiece({ photoKeys: [photoKey] });
    const { prefetchImage } = (await startSignedInRuntime(api)).device.imageCache;
    await waitUntil(() => prefetchImage.mock.calls.length > 0);

    expect(prefetchImage.mock.calls).toMatchObject([
      [{ uri: `${SERVER_URL}/media/${photoKey}/thumbnail` }],
    ]);
  });
});

it.each<[string, string, (text: string) => string]>([
  ['a truncated shard', 'pieces/0', (text) => text.slice(0, -5)],
  ['an empty manifest', 'manifest', () => ''],
  [
    'another format version',
    'manifest',
    (text) => text.replace('"formatVersion":1', '"formatVersion":0'),
  ],
])('rebuilds a cache with %s', async (_description, key, changeText) => {
  const piece = api.addPiece();
  await startSignedInRuntime(api);
  await databases.cache.setItem(key, changeText(String(await databases.cache.getItem(key))));
  const runtime = await launchRuntime();
  expect(runtime.view.hasSynced).toBe(false);
  await runtime.sync();

  expect(runtime.view.pieces).toEqual([piece]);
});

it.each([
  ['right after a write', 0, false, 1_000],
  ['when idle', 8, false, 30_000],
  ['while a piece awaits its first estimate', 8, true, 2_000],
  ['when that estimate does not come', 30, true, 30_000],
])('sets the poll delay %s', (_description, pollCount, awaitsEstimate, expected) => {
  const pieces = [buildPiece(awaitsEstimate ? { estimate: null } : {})];

  expect(computePollDelayMs(pollCount, { pieces })).toBe(expected);
});
