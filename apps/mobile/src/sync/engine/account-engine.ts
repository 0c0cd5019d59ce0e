import type { SyncPage, User } from '@worthrobe/contract';
import { isConnectionError } from '../../api/api-error';
import type { ApiClient } from '../../api/api-types';
import { createEmptyServerData, loadServerData, storeSyncPage } from '../cache/account-cache';
import type { Databases } from '../key-value-storage';
import { loadOutbox } from '../outbox/outbox';
import { isPhotoUpload, type OutboxEntry } from '../outbox/outbox-entry';
import { createOutboxSender } from '../outbox/outbox-sender';
import {
  createPhotoUploader,
  type PhotoFileSystem,
  type PhotoUploader,
} from '../outbox/photo-uploader';
import { sendChange } from '../outbox/send-change';
import { createWrites, type Writes } from '../outbox/writes';
import { buildAccountView, findPiece, type AccountView } from './account-view';
import { createSerialTask } from './serial-task';

interface AccountEngineOptions {
  user: User;
  client: ApiClient;
  databases: Databases;
  fileSystem: PhotoFileSystem;
  generateUuid: () => string;
  onViewChange: (view: AccountView) => void;
  onPageStored: (page: SyncPage) => void;
  onChangeQueued: () => void;
}

/** One account's cache and outbox. It has no timers: the caller decides when to sync. */
export interface AccountEngine {
  writes: Writes;
  uploadProgressStore: PhotoUploader['progressStore'];
  getView(): AccountView;
  /** Sends the pending changes, then pulls. */
  syncChanges(): Promise<void>;
  /** Separate from `syncChanges`, so that a slow upload delays no other change. */
  uploadPhotos(): Promise<void>;
  /** Aborts the requests in flight and resolves once nothing more will be stored. */
  stop(): Promise<void>;
  eraseOutbox(): Promise<void>;
}

export async function startAccountEngine(options: AccountEngineOptions): Promise<AccountEngine> {
  const { user, client, databases, fileSystem, generateUuid } = options;
  const stopController = new AbortController();
  const { signal } = stopController;
  const photoUploader = createPhotoUploader(client, fileSystem);

  let serverData = await loadServerData(databases.cache, user);
  const outbox = await loadOutbox({
    storage: databases.durable,
    userId: user.id,
    generateUuid,
    onChange: publishView,
  });
  let view = buildAccountView(serverData, outbox.getEntries());
  options.onViewChange(view);

  function publishView(): void {
    if (signal.aborted) return;
    view = buildAccountView(serverData, outbox.getEntries(), view);
    options.onViewChange(view);
  }

  async function removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await outbox.remove(entries);
    for (const { change } of entries) {
      if (change.type === 'uploadPhoto') await fileSystem.deletePath(change.relativePath);
    }
  }

  async function storePage(page: SyncPage): Promise<void> {
    if (page.isReset) {
      await databases.cache.clear();
      serverData = createEmptyServerData(serverData.user);
    }
    if (page.cursor === serverData.cursor && serverData.hasSynced) return;
    serverData = await storeSyncPage(databases.cache, serverData, page);
    publishView();
    options.onPageStored(page);
  }

  async function pullChanges(): Promise<void> {
    const acceptedEntries = outbox.getEntries().filter((entry) => entry.status === 'accepted');
    let page: SyncPage;
    do {
      page = await client.call('pullChanges', { query: { cursor: serverData.cursor } }, { signal });
      await storePage(page);
    } while (page.hasMore);
    await removeEntries(acceptedEntries);
  }

  const sendChanges = createOutboxSender({
    outbox,
    includesEntry: (entry) => !isPhotoUpload(entry),
    sendEntry: (entry) => sendChange(client, entry, signal),
  });

  const syncTask = createSerialTask(async () => {
    try {
      await sendChanges();
    } catch (error) {
      // A change that the server postpones must not keep the server's changes from arriving.
      if (!isConnectionError(error)) await pullChanges();
      throw error;
    }
    await pullChanges();
  });

  const uploadTask = createSerialTask(
    createOutboxSender({
      outbox,
      includesEntry: (entry) => isPhotoUpload(entry) && !signal.aborted,
      sendEntry: (entry) => photoUploader.uploadPhoto(entry),
    }),
  );

  return {
    writes: createWrites({
      userId: user.id,
      outbox,
      photoUploader,
      generateUuid,
      findPiece: (pieceId) => findPiece(view.pieces, pieceId),
      removeEntries,
      onQueued: options.onChangeQueued,
    }),
    uploadProgressStore: photoUploader.progressStore,
    getView: () => view,
    syncChanges: () => syncTask.run(),
    uploadPhotos: () => uploadTask.run(),
    async stop() {
      stopController.abort();
      photoUploader.cancelUpload();
      await Promise.all([syncTask.waitUntilIdle(), uploadTask.waitUntilIdle()]);
    },
    eraseOutbox: () => removeEntries(outbox.getEntries()),
  };
}
