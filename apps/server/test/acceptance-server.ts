// The real server for the app's acceptance tests and screenshots, run as a child process:
//   node --import tsx apps/server/test/acceptance-server.ts [--seed]
// It prints one JSON line with its URLs, and removes its data on SIGTERM or when stdin ends.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { Hono } from 'hono';
import { createLocalReceiptVerifier } from '../dev/local-receipt-verifier';
import { createOriginPolicy } from '../dev/origin-policy';
import { startSampleShop } from '../dev/sample-shop';
import { seedDatabase } from '../dev/seed';
import { serveOnLoopback } from '../dev/serve-app';
import { startSmtpTestServer, type SmtpTestServer } from '../dev/smtp-test-server';
import { parseConfig } from '../src/infrastructure/config';
import { createDependencies, type Dependencies } from '../src/infrastructure/dependencies';
import { createHttpClient } from '../src/infrastructure/http-client';
import { createLogger } from '../src/infrastructure/logger';
import { findOrCreateAccount, type NewAccount } from '../src/modules/auth/accounts';
import { createSession } from '../src/modules/auth/sessions';
import { listClosets } from '../src/modules/closets/queries';
import { runUserWrite, updateUser } from '../src/modules/users/user-write';
import { prepareDatabase, startServer, waitForShutdownSignal } from '../src/server';
import { drawLabelPhoto } from './support/label-photo';
import { createTemporaryEnvironment } from './support/temporary-environment';

function createControlApp(dependencies: Dependencies, smtpServer: SmtpTestServer): Hono {
  return new Hono()
    .get('/sign-in-code', (context) => {
      const email = context.req.query('email');
      const received = smtpServer.receivedCodes.find((code) => code.email === email);
      return received ? context.json({ signInCode: received.signInCode }) : context.notFound();
    })
    .post(
      '/label-photo',
      async (context) => new Response(await drawLabelPhoto(await context.req.json())),
    )
    .post('/users', async (context) => {
      const { email, ...changes } = await context.req.json<NewAccount>();
      const { id } = await findOrCreateAccount(dependencies, { email });
      const user = await runUserWrite(dependencies, id, (write) => updateUser(write, changes));
      const [closet] = await listClosets(dependencies.database, id);
      const tokens = await createSession(dependencies, id);
      return context.json({ user, closetId: closet?.id, ...tokens });
    });
}

const { values: options } = parseArgs({ options: { seed: { type: 'boolean' } } });
const shutdownRequest = Promise.race([
  waitForShutdownSignal(),
  once(process.stdin.resume(), 'end'),
]);

const environment = await createTemporaryEnvironment();
try {
  const smtpServer = await startSmtpTestServer();
  const shop = await startSampleShop();
  const dependencies = await createDependencies({
    config: parseConfig({
      ...environment.variables,
      SMTP_URL: smtpServer.url,
      SUPPORT_EMAIL: 'support@worthrobe.example',
      TERMS_URL: `${shop.origin}/terms`,
      PRIVACY_URL: `${shop.origin}/privacy`,
    }),
    logger: createLogger('error', process.stderr),
    httpClient: createHttpClient(createOriginPolicy([shop.origin])),
    receiptVerifier: createLocalReceiptVerifier(),
  });
  await prepareDatabase(dependencies);
  if (options.seed) await seedDatabase(dependencies, shop);

  const server = await startServer(dependencies);
  const control = await serveOnLoopback(createControlApp(dependencies, smtpServer));
  const serverUrl = `http://127.0.0.1:${server.port}`;
  console.log(JSON.stringify({ serverUrl, controlUrl: control.origin, shopUrl: shop.origin }));

  await shutdownRequest;
  await server.stop();
  await Promise.all([control.close(), shop.close(), smtpServer.close()]);
} finally {
  process.stdin.destroy();
  await environment.remove();
}
