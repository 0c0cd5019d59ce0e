import { Command } from 'commander';
import type { RunCommand } from './http/server-module';
import { closeDependencies, type Dependencies } from './infrastructure/dependencies';
import { serverModules } from './module-registry';
import { prepareDatabase } from './server';

export function createAdminProgram(runCommand: RunCommand): Command {
  const program = new Command('worthrobe-admin').description('Administer a Worthrobe server');
  program
    .command('migrate')
    .description('Apply pending database migrations')
    .action(() => runCommand(() => Promise.resolve('The database is up to date.')));
  for (const serverModule of serverModules) serverModule.registerCommands?.(program, runCommand);
  return program;
}

/** Runs the command in `process.argv`. Help and usage errors need no dependencies. */
export async function runAdminProgram(
  loadDependencies: () => Promise<Dependencies>,
): Promise<void> {
  const program = createAdminProgram(async (action) => {
    const dependencies = await loadDependencies();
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
}
