import { addSite } from '../src/modules/market-index/sites/site-list';
import { users } from '../src/modules/users/tables';
import { prepareDatabase, startServer, waitForShutdownSignal } from '../src/server';
import { createDevDependencies } from './dev-dependencies';
import { devSettings } from './dev-settings';
import { createInboxApp } from './inbox-page';
import { startSampleShop } from './sample-shop';
import { seedDatabase } from './seed';
import { serveOnLoopback } from './serve-app';
import { startSmtpTestServer } from './smtp-test-server';

// Listening from the start keeps Ctrl+C from leaving the seed half written.
const shutdownSignal = waitForShutdownSignal();

const smtpServer = await startSmtpTestServer(({ email, signInCode }) => {
  console.log(`Sign-in code for ${email}: ${signInCode}`);
});
const inbox = await serveOnLoopback(createInboxApp(smtpServer), devSettings.INBOX_PORT);
const shop = await startSampleShop(devSettings.SHOP_PORT);

const dependencies = await createDevDependencies(smtpServer.url);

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
