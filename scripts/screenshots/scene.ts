import type { Page } from '@playwright/test';
import type { DeviceFault } from '../../apps/mobile/dev/preview/device-faults';
import type { AccountOptions, ServerAccount } from '../../apps/mobile/test/support/server-account';
import type { ServerUrls } from '../../apps/mobile/test/support/server-process';

/** Wait options for a step that recognizes a photo, which outlasts the default timeout. */
export const IDENTIFICATION_WAIT = { timeout: 120_000 };

export interface SceneContext {
  page: Page;
  urls: ServerUrls;
  /** The signed-in account's REST client. Throws in a signed-out scene. */
  getAccount: () => ServerAccount;
  /** Another new account, such as a moderator. */
  createAccount: (options?: AccountOptions) => Promise<ServerAccount>;
  /** Clicks the visible button with this accessible name. */
  pressButton: (name: string | RegExp) => Promise<void>;
  /** Saves the current screen in each theme and width. */
  capture: (name: string) => Promise<void>;
  /** Saves the file that the pressed button shares, beside the screenshots. */
  saveSharedFile: (buttonName: string, fileName: string) => Promise<void>;
}

/** A walk through the app that captures one or more screens. */
export interface Scene {
  name: string;
  /** A seed account's `email`, options for a new empty account (the default), or null to sign out. */
  account?: AccountOptions | null;
  deviceFault?: DeviceFault;
  /** Creates data through the API before the app opens. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  run: (context: SceneContext) => Promise<unknown>;
}
