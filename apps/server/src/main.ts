import { createProductionDependencies } from './production-dependencies';
import { prepareDatabase, startServer, waitForShutdownSignal } from './server';

const dependencies = await createProductionDependencies();
await prepareDatabase(dependencies);
const server = await startServer(dependencies);

await waitForShutdownSignal();
await server.stop();
