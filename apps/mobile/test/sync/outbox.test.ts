import type { ErrorCode } from '@worthrobe/contract';
import { createFakeApi, FakeApiError, type FakeApi } from '../fake-api';
import { phoneState } from '../support/fake-native/phone-state';
import { createPickedImage, createTestDevice } from '../support/test-device';
import {
  buildNewPiece,
  launchRuntime,
  startSignedInRuntime,
  waitUntil,
  type TestRuntime,
} from './runtime-support';

const SALE = {
  salePriceCents: 15_000,
  feesCents: 1_000,
  currency: 'USD',
  saleDate: '2026-01-02',
  netUsdOverrideCents: null,
};

let api: FakeApi;
let pieceId: string;
let runtime: TestRuntime;

beforeEach(async () => {
  api = createFakeApi();
  pieceId = api.addPiece({ purchasePriceCents: 10_000 }).id;
  runtime = await startSignedInRuntime(api);
});

describe('changes made offline', () => {
  beforeEach(() => {
    phoneState.isOnline = false;
  });

  it('shows a new piece after the app is killed', async () => {
    await runtime.writes.createPiece(buildNewPiece(api, { purchasePriceCents: 5_000 }));

    expect((await launchRuntime()).view.pieces[1]).toMatchObject({
      name: 'Flap bag',
      paidUsd: { cents: 5_000 },
    });
  });

  it('shows a sale with its proceeds after the app is killed', async () => {
    await runtime.writes.saveSale(pieceId, SALE);

    expect((await launchRuntime()).view.pieces).toMatchObject([
      { list: 'sold', sale: { netUsd: { cents: 14_000 } } },
    ]);
  });

  it('hides a deleted piece after the app is killed', async () => {
    await runtime.writes.deletePiece(pieceId);

    expect((await launchRuntime()).view.pieces).toEqual([]);
  });

  it('has no USD value for a price in another currency until the server converts it', async () => {
    await runtime.writes.updatePiece(pieceId, { currency: 'EUR' });

    expect(runtime.view.pieces).toMatchObject([{ currency: 'EUR', paidUsd: null }]);
  });

  it('keeps a field that an edit names as undefined', async () => {
    await runtime.writes.updatePiece(pieceId, { name: undefined, notes: 'Boxed' });

    expect(runtime.view.pieces).toMatchObject([{ name: 'Air Jordan 1 Chicago' }]);
  });

  it('keeps the identity of the other pieces', async () => {
    await runtime.writes.createPiece(buildNewPiece(api));
    const [, pendingPiece] = runtime.view.pieces;
    await runtime.writes.updatePiece(pieceId, { notes: 'Boxed' });

    expect(runtime.view.pieces[1]).toBe(pendingPiece);
  });

  it('refuses an invalid change without queueing it', async () => {
    await expect(runtime.writes.updatePiece(pieceId, { purchasePriceCents: -1 })).rejects.toThrow();
    expect(runtime.view.outboxEntries).toEqual([]);
  });

  it('sends more than nine changes in order after a restart', async () => {
    const notes = Array.from({ length: 12 }, (_, index) => `Note ${index}`);
    for (const text of notes) await runtime.writes.updatePiece(pieceId, { notes: text });
    await runtime.sync();
    phoneState.isOnline = true;
    await (await launchRuntime()).sync();

    expect(api.getRequests('updatePiece').map(({ body }) => body.notes)).toEqual(notes);
  });

  it('reports a new time zone before sending a dated change', async () => {
    await runtime.writes.saveSale(pieceId, SALE);
    await runtime.sync();
    phoneState.isOnline = true;
    phoneState.requests.length = 0;
    await (
      await launchRuntime({ ...createTestDevice(), getTimeZone: () => 'Pacific/Auckland' })
    ).sync();

    expect(phoneState.requests[0]?.body).toBe('{"timeZone":"Pacific/Auckland"}');
  });
});

describe('a change that the server does not accept', () => {
  async function editWithError(errorCode: ErrorCode): Promise<() => void> {
    const restoreEndpoint = api.failEndpoint('updatePiece', errorCode);
    await runtime.writes.updatePiece(pieceId, { notes: 'Boxed' });
    await runtime.sync();
    return restoreEndpoint;
  }

  it('keeps its content in the outbox and leaves the piece unchanged', async () => {
    await editWithError('closet_read_only');

    expect((await launchRuntime()).view).toMatchObject({
      pieces: [{ notes: '' }],
      outboxEntries: [
        { rejection: { code: 'closet_read_only' }, change: { body: { notes: 'Boxed' } } },
      ],
    });
  });

  it('does not block later changes', async () => {
    await editWithError('closet_read_only');
    await runtime.writes.updateUser({ displayName: 'Archive' });
    await runtime.sync();

    expect(api.user.displayName).toBe('Archive');
  });

  it('keeps a rejected sale when the rejected fields are discarded', async () => {
    await editWithError('closet_read_only');
    api.failEndpoint('saveSale', 'closet_read_only');
    await runtime.writes.saveSale(pieceId, SALE);
    await runtime.sync();
    await runtime.writes.discardRejectedFields(pieceId);

    expect(runtime.view.outboxEntries).toMatchObject([{ change: { type: 'saveSale' } }]);
  });

  it('can be sent again', async () => {
    (await editWithError('closet_read_only'))();
    await runtime.writes.retryChanges(pieceId);
    await runtime.sync();

    expect(runtime.view).toMatchObject({ pieces: [{ notes: 'Boxed' }], outboxEntries: [] });
  });

  it.each<[ErrorCode, string]>([
    ['rate_limited', 'pending'],
    ['service_unavailable', 'pending'],
    ['internal_error', 'rejected'],
  ])('after ten responses with %s is %s', async (errorCode, status) => {
    await editWithError(errorCode);
    for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) await runtime.sync();

    expect(runtime.view.outboxEntries).toMatchObject([{ status }]);
  });

  it("does not keep the server's changes from arriving while it waits", async () => {
    api.addPiece();
    await editWithError('rate_limited');

    expect(runtime.view.pieces).toHaveLength(2);
  });
});

it('keeps showing an accepted change until a pull includes it', async () => {
  api.failEndpoint('pullChanges', 'service_unavailable');
  await runtime.writes.updatePiece(pieceId, { notes: 'Boxed' });
  await runtime.sync();

  expect(runtime.view).toMatchObject({
    pieces: [{ notes: 'Boxed' }],
    outboxEntries: [{ status: 'accepted' }],
  });
});

describe('photo uploads', () => {
  const PATH = 'photos/label.jpg';

  async function addPhoto(): Promise<string> {
    await runtime.device.fileSystem.importFile(createPickedImage().uri, PATH);
    return runtime.writes.addPhoto({ path: PATH });
  }

  function blockUploads(): void {
    api.handlers.uploadPhotos = () => new Promise(() => undefined);
  }

  it('uploads a photo added offline after a restart, under its key', async () => {
    phoneState.isOnline = false;
    const photoKey = await addPhoto();
    await runtime.sync();
    phoneState.isOnline = true;
    await (await launchRuntime()).sync();

    expect([...api.state.photosByKey.keys()]).toEqual([photoKey]);
  });

  it('deletes the file once it is uploaded', async () => {
    await addPhoto();
    await runtime.sync();

    expect(await runtime.device.fileSystem.hasFile(PATH)).toBe(false);
  });

  it('keeps the file of a rejected photo', async () => {
    api.handlers.uploadPhotos = () => Promise.reject(new FakeApiError('photo_quota_exceeded'));
    await addPhoto();
    await runtime.sync();

    expect(await runtime.device.fileSystem.hasFile(PATH)).toBe(true);
  });

  it('rejects a photo whose file is gone', async () => {
    await runtime.writes.addPhoto({ path: PATH });
    await runtime.sync();

    expect(runtime.view.outboxEntries).toMatchObject([{ rejection: { code: 'missing_file' } }]);
  });

  it('sends other changes during a slow upload', async () => {
    blockUploads();
    await addPhoto();
    await runtime.writes.updatePiece(pieceId, { notes: 'Boxed' });
    await runtime.getAccount().scheduler.syncNow();

    expect(api.state.pieces).toMatchObject([{ notes: 'Boxed' }]);
  });

  it('cancels the running upload of a discarded photo', async () => {
    blockUploads();
    const photoKey = await addPhoto();
    await waitUntil(() => api.getRequests('uploadPhotos').length === 1);
    await runtime.writes.discardPhoto(photoKey);
    await runtime.sync();

    expect(runtime.view.outboxEntries).toEqual([]);
  });
});
