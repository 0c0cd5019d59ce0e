import { endpoints, idSchema } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { Dependencies } from '../../infrastructure/dependencies';
import {
  defineJob,
  deleteJobsOfOwner,
  enqueueJob,
  handleJob,
} from '../../infrastructure/job-queue';
import { getUserStoragePrefix } from '../../infrastructure/storage';
import { recordDeletedSessions } from '../auth/sessions';
import { deletePieces } from '../pieces/deletion';
import { getUserByEmail } from '../users/queries';
import { users } from '../users/tables';
import { runUserWrite } from '../users/user-write';

const deleteUserFilesJob = defineJob({
  name: 'delete_user_files',
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 25,
});

/**
 * One transaction removes every row, sessions included, by cascade. It also enqueues the removal
 * of the files, which therefore completes even if the process stops.
 */
function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  return runUserWrite(dependencies, userId, async (write) => {
    const { transaction } = write;
    await deletePieces(write);
    await recordDeletedSessions(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await deleteJobsOfOwner(transaction, userId);
    await enqueueJob(transaction, deleteUserFilesJob, { userId });
  });
}

export const accountDeletionModule: ServerModule = {
  routes: [
    defineRoute(endpoints.deleteAccount, async ({ dependencies, user }) => {
      await deleteAccount(dependencies, user.id);
      return {};
    }),
  ],
  jobs: [
    handleJob(deleteUserFilesJob, ({ storage }, { userId }) =>
      storage.deleteAll(getUserStoragePrefix(userId)),
    ),
  ],
  registerCommands(program, runCommand) {
    program
      .command('delete-account')
      .description('Delete an account and all of its data; this cannot be undone')
      .argument('<email>')
      .action((email: string) =>
        runCommand(async (dependencies) => {
          const user = await getUserByEmail(dependencies.database, email);
          await deleteAccount(dependencies, user.id);
          return `Deleted ${user.email}. The job worker removes the photos.`;
        }),
      );
  },
};
