import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { NewPiece } from '@worthrobe/contract';
import type { AccountView } from '../../src/sync/engine/account-view';
import { createSessionStorage } from '../../src/sync/engine/session-storage';
import { startSyncRuntime, type SyncRuntime } from '../../src/sync/engine/sync-runtime';
import { DATABASE_NAMES } from '../../src/sync/key-value-storage';
import type { Writes } from '../../src/sync/outbox/writes';
import { FAKE_SIGN_IN_CODE, type FakeApi } from '../fake-api';
import { phoneState } from '../support/fake-native/phone-state';
import { createTestDevice, type TestDevice } from '../support/test-device';

export const SERVER_URL = 'https://api.worthrobe.test';

export const databases = {
  cache: createAsyncStorage(DATABASE_NAMES.cache),
  durable: createAsyncStorage(DATABASE_NAMES.durable),
};

export interface TestRuntime extends SyncRuntime {
  device: TestDevice;
  readonly view: AccountView;
  readonly writes: Writes;
  /** Waits for the uploads and for a sync after them. */
  sync(): Promise<void>;
  signInAs(email: string): Promise<void>;
}

const runtimes: SyncRuntime[] = [];
afterEach(() => Promise.all(runtimes.splice(0).map((runtime) => runtime.stop())));

/** Ends the running app, if any, and launches it on the same storage. */
export async function launchRuntime(device = createTestDevice()): Promise<TestRuntime> {
  await runtimes.pop()?.stop();
  const runtime = await startSyncRuntime({ serverUrl: SERVER_URL, databases, device });
  runtimes.push(runtime);

  async function sync(): Promise<void> {
    const { engine, scheduler } = runtime.getAccount();
    scheduler.pausePolling();
    await engine.uploadPhotos().catch(() => undefined);
    await scheduler.syncNow();
  }

  return {
    ...runtime,
    device,
    get view() {
      return runtime.getAccount().engine.getView();
    },
    get writes() {
      return runtime.getAccount().engine.writes;
    },
    sync,
    async signInAs(email) {
      await runtime.client.call('requestSignInCode', { body: { email } });
      await runtime.signIn({ email, signInCode: FAKE_SIGN_IN_CODE });
      await sync();
    },
  };
}

/** The data layer without any screen, signed in to the fake API and synced. */
export async function startSignedInRuntime(
  api: FakeApi,
  device = createTestDevice(),
): Promise<TestRuntime> {
  phoneState.handleRequest = api.handleRequest;
  await createSessionStorage(device.secureStorage, databases.durable).saveSession(
    api.createSession(),
  );
  const runtime = await launchRuntime(device);
  await runtime.sync();
  return runtime;
}

export function buildNewPiece(api: FakeApi, fields: Partial<NewPiece> = {}): NewPiece {
  return {
    closetId: api.closet.id,
    name: 'Flap bag',
    category: 'bag',
    condition: 'good',
    ...fields,
  };
}

export async function waitUntil(isDone: () => boolean): Promise<void> {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 5));
}
