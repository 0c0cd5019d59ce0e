import { endpoints, type Membership } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { Dependencies } from '../../infrastructure/dependencies';
import { handleJob, scheduleJob } from '../../infrastructure/job-queue';
import { getUserByEmail } from '../users/queries';
import {
  endLapsedMembership,
  enqueueReceiptVerifications,
  redeemReceipt,
  setMembership,
  verifyReceiptJob,
} from './service';

const RECEIPT_RATE_LIMIT = { name: 'redeem-receipt', maxCount: 20, windowSeconds: 3600 };

async function setMembershipByEmail(
  dependencies: Dependencies,
  email: string,
  membership: Membership,
): Promise<string> {
  const { id } = await getUserByEmail(dependencies.database, email);
  const user = await setMembership(dependencies, id, membership);
  return `${user.email}: membership is now ${user.membership}`;
}

export const membershipModule: ServerModule = {
  routes: [
    defineRoute(
      endpoints.redeemReceipt,
      ({ dependencies, user, body }) => redeemReceipt(dependencies, user.id, body.receipt),
      { rateLimit: RECEIPT_RATE_LIMIT },
    ),
  ],
  jobs: [
    scheduleJob('enqueue_receipt_verifications', '50 2 * * *', enqueueReceiptVerifications),
    handleJob(verifyReceiptJob, endLapsedMembership),
  ],
  registerCommands(program, runCommand) {
    const membership = program.command('membership').description("Change an account's membership");
    membership
      .command('grant <email>')
      .description('Make the account a member')
      .action((email: string) =>
        runCommand((dependencies) => setMembershipByEmail(dependencies, email, 'member')),
      );
    membership
      .command('revoke <email>')
      .description('Return the account to the free plan; its extra closets become read-only')
      .action((email: string) =>
        runCommand((dependencies) => setMembershipByEmail(dependencies, email, 'free')),
      );
  },
};
