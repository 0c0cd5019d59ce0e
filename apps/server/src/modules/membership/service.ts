import { idSchema, type Membership, type User } from '@worthrobe/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { BACKGROUND_PRIORITY, defineJob, enqueueJob } from '../../infrastructure/job-queue';
import { beginUserWrite, runUserWrite, updateUser } from '../users/user-write';
import { membershipReceipts } from './tables';

export const verifyReceiptJob = defineJob({
  name: 'verify_receipt',
  payloadSchema: z.object({ ownerId: idSchema }),
});

/** An operator's decision depends on no receipt, so it stays until the next one. */
export function setMembership(
  dependencies: Dependencies,
  userId: string,
  membership: Membership,
): Promise<User> {
  return runUserWrite(dependencies, userId, async (write) => {
    await write.transaction.delete(membershipReceipts).where(eq(membershipReceipts.userId, userId));
    return updateUser(write, { membership });
  });
}

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string,
): Promise<User> {
  const isValid = await dependencies.receiptVerifier?.verifyReceipt(receipt, userId);
  if (!isValid) throw new ApiError('invalid_receipt', 'No verifier accepts this receipt');

  return runUserWrite(dependencies, userId, async (write) => {
    const { rowCount: replacedCount } = await write.transaction
      .delete(membershipReceipts)
      .where(eq(membershipReceipts.userId, userId));
    // A granted membership must not end with a purchase that its member made as well.
    const isGranted = write.user.membership === 'member' && replacedCount === 0;
    if (!isGranted) await write.transaction.insert(membershipReceipts).values({ userId, receipt });
    return updateUser(write, { membership: 'member' });
  });
}

/** One job for each receipt, so that a store's failure is retried and delays no other. */
export async function enqueueReceiptVerifications({ database }: Dependencies): Promise<void> {
  const rows = await database
    .select({ ownerId: membershipReceipts.userId })
    .from(membershipReceipts);
  for (const { ownerId } of rows) {
    await enqueueJob(
      database,
      verifyReceiptJob,
      { ownerId },
      { jobKey: `${verifyReceiptJob.name} ${ownerId}`, priority: BACKGROUND_PRIORITY },
    );
  }
}

/** Ends a purchased membership only when the store says that its receipt has lapsed. */
export async function endLapsedMembership(
  { database, clock, receiptVerifier }: Dependencies,
  { ownerId }: { ownerId: string },
): Promise<void> {
  const isOwnReceipt = eq(membershipReceipts.userId, ownerId);
  const [stored] = await database.select().from(membershipReceipts).where(isOwnReceipt);
  if (!stored || receiptVerifier === null) return;
  if (await receiptVerifier.verifyReceipt(stored.receipt, ownerId)) return;

  await database.transaction(async (transaction) => {
    const write = await beginUserWrite(transaction, ownerId, clock.now());
    // A new purchase or a grant can have replaced the receipt during the verification.
    const { rowCount } = await transaction
      .delete(membershipReceipts)
      .where(and(isOwnReceipt, eq(membershipReceipts.receipt, stored.receipt)));
    if (write !== null && rowCount === 1) await updateUser(write, { membership: 'free' });
  });
}
