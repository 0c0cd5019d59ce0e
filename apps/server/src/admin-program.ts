import { Command } from 'commander';
import type { RunCommand } from './http/server-module';
import { serverModules } from './module-registry';

export function createAdminProgram(runCommand: RunCommand): Command {
  const program = new Command('worthrobe-admin').description('Administer a Worthrobe server');
  program
    .command('migrate')
    .description('Apply pending database migrations')
    .action(() => runCommand(() => Promise.resolve('The database is up to date.')));
  for (const serverModule of serverModules) serverModule.registerCommands?.(program, runCommand);
  return program;
}
