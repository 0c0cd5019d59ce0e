import type { QueryClient } from '@tanstack/query-core';
import type { SyncPage, User } from '@worthrobe/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../../api/api-error';
import type { ApiClient } from '../../api/api-types';
import type { Device } from '../../device/device';
import { selectIsOnline, type ConnectivityStore } from '../../state/connectivity-store';
import type { SessionStore } from '../../state/session-store';
import type { Databases } from '../key-value-storage';
import type { PhotoFileSystem } from '../outbox/photo-uploader';
import { ACCOUNT_VIEW_KEY, SOURCES_KEY } from '../query-keys';
import { startAccountEngine, type AccountEngine } from './account-engine';
import { createSyncScheduler, type SyncScheduler } from './sync-scheduler';
import { createThumbnailPrefetcher } from './thumbnail-prefetcher';

const SELECTED_CLOSET_KEY = 'selected-closet';

export type SyncDevice = Pick<
  Device,
  'secureStorage' | 'imageCache' | 'crashReporter' | 'generateUuid' | 'getTimeZone'
> & { fileSystem: PhotoFileSystem & Pick<Device['fileSystem'], 'clearTemporaryFiles'> };

export interface AccountDependencies {
  client: ApiClient;
  databases: Databases;
  device: SyncDevice;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
}

/** Everything that exists only while one account is signed in. */
export interface Account {
  engine: AccountEngine;
  scheduler: SyncScheduler;
  selectionStore: StoreApi<{ closetId: string | null }>;
  selectCloset: (closetId: string) => void;
  close(): Promise<void>;
}

export async function openAccount(user: User, dependencies: AccountDependencies): Promise<Account> {
  const { client, databases, device, queryClient, sessionStore, connectivityStore } = dependencies;
  const reportError = (error: unknown): void => device.crashReporter.reportError(error);
  let isOpen = true;
  let reportedTimeZone: string | null = null;

  function invalidateSources(page: SyncPage): void {
    const pieceIds = new Set<unknown>(page.pieces.map((piece) => piece.id));
    void queryClient.invalidateQueries({
      queryKey: SOURCES_KEY,
      predicate: ({ queryKey }) => pieceIds.has(queryKey[1]),
    });
  }

  /**
   * Precedes the outbox, because the server checks dates against the owner's day. Each zone is
   * reported once per launch, so that two phones in different zones do not keep alternating.
   */
  async function reportTimeZone(): Promise<void> {
    const timeZone = device.getTimeZone();
    if (timeZone === reportedTimeZone) return;
    if (timeZone !== engine.getView().user.timeZone) {
      await client.call('updateCurrentUser', { body: { timeZone } }).catch((error: unknown) => {
        // A zone that the server does not know must not stop the sync.
        if (!hasErrorCode(error, 'invalid_request')) throw error;
      });
    }
    reportedTimeZone = timeZone;
  }

  async function prefetchThumbnail(photoKey: string): Promise<boolean> {
    const accessToken = sessionStore.getState().session?.tokens.accessToken ?? '';
    const params = { photoKey, variant: 'thumbnail' } as const;
    return device.imageCache.prefetchImage(
      client.buildFileSource('getPhoto', { params }, accessToken),
    );
  }

  const engine = await startAccountEngine({
    user,
    client,
    databases,
    fileSystem: device.fileSystem,
    generateUuid: () => device.generateUuid(),
    onViewChange: (view) => queryClient.setQueryData(ACCOUNT_VIEW_KEY, view),
    onPageStored: invalidateSources,
    onChangeQueued: () => void scheduler.syncNow(),
  });
  const thumbnailPrefetcher = createThumbnailPrefetcher({
    getView: () => engine.getView(),
    prefetchThumbnail,
    canPrefetch: () => isOpen && selectIsOnline(connectivityStore.getState()),
  });
  const scheduler = createSyncScheduler({
    engine,
    connectivityStore,
    reportError,
    prepareSync: reportTimeZone,
    onSynced: () => void thumbnailPrefetcher.run().catch(reportError),
  });

  const selectedClosetId = await databases.cache.getItem(SELECTED_CLOSET_KEY);
  const selectionStore = createStore(() => ({ closetId: selectedClosetId }));

  return {
    engine,
    scheduler,
    selectionStore,
    selectCloset(closetId) {
      selectionStore.setState({ closetId });
      databases.cache.setMany({ [SELECTED_CLOSET_KEY]: closetId }).catch(reportError);
    },
    async close() {
      isOpen = false;
      scheduler.pausePolling();
      await engine.stop();
    },
  };
}
