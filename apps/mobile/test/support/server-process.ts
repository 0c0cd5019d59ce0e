import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerUrls {
  serverUrl: string;
  /** Reads sign-in codes and sets roles. */
  controlUrl: string;
  /** The sample shop: the only origin that the server may fetch from. */
  shopUrl: string;
}

export interface ServerProcess {
  urls: ServerUrls;
  stop(): Promise<void>;
}

const SERVER_DIRECTORY = dirname(require.resolve('@worthrobe/server/package.json'));

/** Starts the real server and its jobs on a free port, with a temporary database. */
export async function startServerProcess(args: string[] = []): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/acceptance-server.ts', ...args], {
    cwd: SERVER_DIRECTORY,
    // A zone other than the phone's, so that a date that shifts with the zone fails a test.
    env: { ...process.env, TZ: 'Europe/Berlin' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    return {
      urls: JSON.parse(line) as ServerUrls,
      async stop() {
        child.stdin.end();
        await exitPromise;
      },
    };
  }
  throw new Error('The server process exited before it printed its URLs');
}
