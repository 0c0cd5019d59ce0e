import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { concurrently } from 'concurrently';
import { devDatabaseName, devSettings } from '../apps/server/dev/dev-settings';
import { createDatabase, hasDatabase } from '../apps/server/dev/local-database';
import { SEED_ACCOUNTS } from '../apps/server/dev/seed/accounts';

const PORT_VARIABLES = ['PORT', 'INBOX_PORT', 'SHOP_PORT', 'PREVIEW_PORT', 'METRO_PORT'] as const;
const POLL_INTERVAL_MS = 300;

const serverDirectory = fileURLToPath(new URL('../apps/server', import.meta.url));
const mobileDirectory = fileURLToPath(new URL('../apps/mobile', import.meta.url));

function getOrigin(variable: (typeof PORT_VARIABLES)[number]): string {
  return `http://127.0.0.1:${devSettings[variable]}`;
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function assertPortsFree(): Promise<void> {
  for (const variable of PORT_VARIABLES) {
    const probe = createServer().listen(devSettings[variable], '127.0.0.1');
    await once(probe, 'listening').catch(() =>
      exitWithMessage(`Port ${devSettings[variable]} is in use. Set ${variable} to a free port.`),
    );
    await once(probe.close(), 'close');
  }
}

async function ensureDatabase(): Promise<void> {
  try {
    if (!(await hasDatabase(devDatabaseName))) await createDatabase(devDatabaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    exitWithMessage(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/worthrobe_dev.`,
    );
  }
}

async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printInstructionsWhenReady(): Promise<void> {
  await waitUntilServing(`${getOrigin('PORT')}/ready`);
  await waitUntilServing(getOrigin('PREVIEW_PORT'));
  const emails = Object.values(SEED_ACCOUNTS).map((account) => account.email);
  console.log(`
Worthrobe is running. Press Ctrl+C to stop.

  Open the app     ${getOrigin('PREVIEW_PORT')} (browser preview)
                   or "npm run ios -w @worthrobe/mobile", "npm run android -w @worthrobe/mobile"
  Sign in as       ${emails.join(', ')}
                   or any new address, for an empty account
  Sign-in codes    appear here and at ${getOrigin('INBOX_PORT')}
  Links to try     ${getOrigin('SHOP_PORT')} (sample shop)
  API              ${getOrigin('PORT')}/openapi.json
`);
}

await assertPortsFree();
await ensureDatabase();

const { result } = concurrently(
  [
    { name: 'server', cwd: serverDirectory, command: 'node --import tsx dev/main.ts' },
    {
      name: 'metro',
      cwd: mobileDirectory,
      command: `react-native start --config dev/metro.config.js --no-interactive --port ${devSettings.METRO_PORT}`,
      env: { SERVER_URL: getOrigin('PORT') },
    },
    {
      name: 'preview',
      cwd: mobileDirectory,
      command: 'vite --config dev/preview/vite.config.mjs --logLevel warn',
      env: { SERVER_URL: getOrigin('PORT') },
    },
  ],
  { prefix: 'name', padPrefix: true, killOthersOn: ['failure'] },
);
void printInstructionsWhenReady();
await result.catch(() => {
  process.exitCode = 1;
});
