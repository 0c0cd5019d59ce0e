import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseConfig } from '../src/infrastructure/config';
import { createDependencies, type Dependencies } from '../src/infrastructure/dependencies';
import { createHttpClient, publicWebPolicy } from '../src/infrastructure/http-client';
import { createLogger } from '../src/infrastructure/logger';
import { devDatabaseName, devSettings } from './dev-settings';
import { createLocalReceiptVerifier } from './local-receipt-verifier';
import { createOriginPolicy } from './origin-policy';

const INBOX_ORIGIN = `http://127.0.0.1:${devSettings.INBOX_PORT}`;
const SHOP_ORIGIN = `http://127.0.0.1:${devSettings.SHOP_PORT}`;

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

export function createDevDependencies(smtpUrl: string): Promise<Dependencies> {
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    TOKEN_SECRET: loadTokenSecret(),
    STORAGE_DIRECTORY: join(dataDirectory, 'storage'),
    MAIL_FROM: 'Worthrobe <sign-in@worthrobe.example>',
    SUPPORT_EMAIL: 'support@worthrobe.example',
    TERMS_URL: `${INBOX_ORIGIN}/legal/terms`,
    PRIVACY_URL: `${INBOX_ORIGIN}/legal/privacy`,
    ...process.env,
    DATABASE_URL: devSettings.DATABASE_URL,
    SMTP_URL: smtpUrl,
  });
  return createDependencies({
    config,
    logger: createLogger(config.LOG_LEVEL),
    httpClient: createHttpClient(createOriginPolicy([SHOP_ORIGIN], publicWebPolicy)),
    receiptVerifier: createLocalReceiptVerifier(),
  });
}
