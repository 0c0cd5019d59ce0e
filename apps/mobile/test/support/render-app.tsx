import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import type { User } from '@worthrobe/contract';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Device, MembershipService } from '../../src/device';
import type { Session } from '../../src/state/session-store';
import { createSessionStorage } from '../../src/sync/engine/session-storage';
import { DATABASE_NAMES } from '../../src/sync/key-value-storage';
import type { FakeApi } from '../fake-api';
import { abortAllRequests } from './fake-native/networking';
import { phoneState } from './fake-native/phone-state';
import { forwardRequest, getServerUrls } from './real-server';
import type { ServerAccount } from './server-account';
import { createTestDevice, type TestDevice } from './test-device';

const FAKE_SERVER_URL = 'https://api.worthrobe.test';
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

configure({ asyncUtilTimeout: 15_000 });

/** The whole app runs on real timers and requests, so it updates between a test's own steps. */
function disableActEnvironment(): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

beforeAll(disableActEnvironment);
beforeEach(disableActEnvironment);

interface LaunchOptions {
  membershipService?: MembershipService;
  ImageView?: Device['ImageView'];
}

export interface RenderedApp {
  device: TestDevice;
  /** Ends the app and launches it again. Storage, files and connectivity stay as they are. */
  restartApp: () => Promise<void>;
}

async function mountApp(device: TestDevice, serverUrl: string): Promise<void> {
  device.hideSplashScreen.mockClear();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App device={device} serverUrl={serverUrl} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(device.hideSplashScreen).toHaveBeenCalled(), { interval: 10 });
}

async function launchApp(
  serverUrl: string,
  session: Session | null,
  { membershipService, ImageView }: LaunchOptions,
): Promise<RenderedApp> {
  const device = createTestDevice(membershipService, ImageView);
  if (session !== null) {
    const storage = createAsyncStorage(DATABASE_NAMES.durable);
    await createSessionStorage(device.secureStorage, storage).saveSession(session);
  }
  await mountApp(device, serverUrl);
  return {
    device,
    async restartApp() {
      screen.unmount();
      abortAllRequests();
      await mountApp(device, serverUrl);
    },
  };
}

/** Launches the app over the in-memory API, signed in as `user`; null starts signed out. */
export function renderApp(
  api: FakeApi,
  { user = api.user, ...options }: LaunchOptions & { user?: User | null } = {},
): Promise<RenderedApp> {
  phoneState.handleRequest = api.handleRequest;
  return launchApp(FAKE_SERVER_URL, user && api.createSession(user), options);
}

/** Launches the app against the real server, signed in as `account`; null starts signed out. */
export async function renderAppWithServer(
  account: ServerAccount | null,
  options: LaunchOptions = {},
): Promise<RenderedApp> {
  const { serverUrl } = await getServerUrls();
  phoneState.handleRequest = (request) => forwardRequest(serverUrl, request);
  return launchApp(serverUrl, account?.session ?? null, options);
}
