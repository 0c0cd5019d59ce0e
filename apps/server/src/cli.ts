import { createAdminProgram } from './admin-program';
import { closeDependencies } from './infrastructure/dependencies';
import { createProductionDependencies } from './production-dependencies';
import { prepareDatabase } from './server';

const program = createAdminProgram(async (action) => {
  const dependencies = await createProductionDependencies();
  try {
    await prepareDatabase(dependencies);
    process.stdout.write(`${await action(dependencies)}\n`);
  } finally {
    await closeDependencies(dependencies);
  }
});

await program.parseAsync().catch((error: Error) => {
  program.error(error.cause instanceof Error ? error.cause.message : error.message);
});
