import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseConfig } from '../src/infrastructure/config';
import { createDependencies } from '../src/infrastructure/dependencies';
import { createHttpClient, publicWebPolicy } from '../src/infrastructure/http-client';
import { createLogger } from '../src/infrastructure/logger';
import { addSite } from '../src/modules/market-index/sites/site-list';
import { users } from '../src/modules/users/tables';
import { prepareDatabase, startServer, waitForShutdownSignal } from '../src/server';
import { devDatabaseName, devSettings } from './dev-settings';
import { createInboxApp } from './inbox-page';
import { createLocalReceiptVerifier } from './local-receipt-verifier';
import { createOriginPolicy } from './origin-policy';
import { startSampleShop } from './sample-shop';
import { seedDatabase } from './seed';
import { serveOnLoopback } from './serve-app';
import { startSmtpTestServer } from './smtp-test-server';

const dataDirectory = fileURLToPath(new URL(`../../../.data/${devDatabaseName}`, import.meta.url));

/** Kept between runs, so that a restart signs nobody out. */
function loadTokenSecret(): string {
  const secretPath = join(dataDirectory, 'token-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

// Listening from the start keeps Ctrl+C from leaving the seed half written.
const shutdownSignal = waitForShutdownSignal();

const smtpServer = await startSmtpTestServer(({ email, signInCode }) => {
  console.log(`Sign-in code for ${email}: ${signInCode}`);
});
const inbox = await serveOnLoopback(createInboxApp(smtpServer), devSettings.INBOX_PORT);
const shop = await startSampleShop(devSettings.SHOP_PORT);

const config = parseConfig({
  LOG_LEVEL: 'warn',
  TOKEN_SECRET: loadTokenSecret(),
  STORAGE_DIRECTORY: join(dataDirectory, 'storage'),
  MAIL_FROM: 'Worthrobe <sign-in@worthrobe.example>',
  SUPPORT_EMAIL: 'support@worthrobe.example',
  TERMS_URL: `${inbox.origin}/legal/terms`,
  PRIVACY_URL: `${inbox.origin}/legal/privacy`,
  ...process.env,
  DATABASE_URL: devSettings.DATABASE_URL,
  SMTP_URL: smtpServer.url,
});
const dependencies = await createDependencies({
  config,
  logger: createLogger(config.LOG_LEVEL),
  httpClient: createHttpClient(createOriginPolicy([shop.origin], publicWebPolicy)),
  receiptVerifier: createLocalReceiptVerifier(),
});

await prepareDatabase(dependencies);
if ((await dependencies.database.$count(users)) === 0) {
  console.log('Creating the sample accounts. This happens once.');
  await seedDatabase(dependencies, shop);
}
await addSite(dependencies, shop.origin);
const server = await startServer(dependencies);

await shutdownSignal;
await server.stop();
await Promise.all([smtpServer.close(), inbox.close(), shop.close()]);
