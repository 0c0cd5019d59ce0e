import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { scheduleJob } from '../../infrastructure/job-queue';
import { listAuditEntries } from './audit-log';
import { sendQueueReminders } from './queue-reminder';
import { reportRoutes } from './report-routes';
import { setRole } from './roles';
import { decideSources, undoDecisions } from './source-decisions';
import { listSourceQueue } from './source-queue';

const ROLE_COMMANDS = [
  { name: 'grant', role: 'moderator', description: 'Make an account a moderator' },
  { name: 'revoke', role: 'collector', description: 'Take the moderator role from an account' },
] as const;

export const moderationModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listPendingSources, ({ dependencies }) =>
      listSourceQueue(dependencies.database),
    ),
    defineRoute(endpoints.decideSources, async ({ dependencies, user, body }) => ({
      results: await decideSources(dependencies, user.id, body.decisions),
    })),
    defineRoute(endpoints.undoDecisions, async ({ dependencies, user, body }) => ({
      undoneCount: await undoDecisions(dependencies, user.id, body.auditEntryIds),
    })),
    defineRoute(endpoints.listAuditEntries, ({ dependencies, query }) =>
      listAuditEntries(dependencies.database, query.cursor),
    ),
    ...reportRoutes,
  ],
  jobs: [scheduleJob('send_queue_reminders', '0 8 * * *', sendQueueReminders)],
  registerCommands(program, runCommand) {
    const rolesCommand = program.command('roles').description('Manage the moderator role');
    for (const { name, role, description } of ROLE_COMMANDS) {
      rolesCommand
        .command(name)
        .description(description)
        .argument('<email>', 'the address of an account that has signed in')
        .action((email: string) =>
          runCommand((dependencies) => setRole(dependencies, email, role)),
        );
    }
  },
};
