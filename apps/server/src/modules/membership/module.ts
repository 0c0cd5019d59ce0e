import { endpoints, type Membership, type User } from '@worthrobe/contract';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { Dependencies } from '../../infrastructure/dependencies';
import { getUserByEmail } from '../users/queries';
import { runUserWrite, updateUser } from '../users/user-write';

const RECEIPT_RATE_LIMIT = { name: 'redeem-receipt', maxCount: 20, windowSeconds: 3600 };

function setMembership(
  dependencies: Dependencies,
  userId: string,
  membership: Membership,
): Promise<User> {
  return runUserWrite(dependencies, userId, (write) => updateUser(write, { membership }));
}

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
      async ({ dependencies, user, body }) => {
        const isValid = await dependencies.receiptVerifier?.verifyReceipt(body.receipt, user.id);
        if (!isValid) throw new ApiError('invalid_receipt', 'No verifier accepts this receipt');
        return setMembership(dependencies, user.id, 'member');
      },
      { rateLimit: RECEIPT_RATE_LIMIT },
    ),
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
