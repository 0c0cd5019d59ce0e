import type { AuditAction, Closet } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { createClosetNotFoundError, getOwnedCloset } from '../closets/queries';
import { closets } from '../closets/tables';
import { reports } from '../discover/tables';
import { runUserWrite, type UserWrite } from '../users/user-write';
import { recordAuditEntry } from './audit-log';
import { IS_REPORT_OPEN } from './report-queue';

interface Decision {
  closetId: string;
  moderatorId: string;
}

/**
 * Runs `apply` as a write of the closet's owner, whose next sync shows the result, and records the
 * summary that it returns. Reasons stay out of the audit log, which outlives the account.
 */
async function decideOnCloset(
  dependencies: Dependencies,
  { closetId, moderatorId, action }: Decision & { action: AuditAction },
  apply: (write: UserWrite, closet: Closet) => Promise<string>,
): Promise<void> {
  const [row] = await dependencies.database.select().from(closets).where(eq(closets.id, closetId));
  if (!row) throw createClosetNotFoundError(closetId);

  await runUserWrite(dependencies, row.ownerId, async (write) => {
    const { transaction, user, now } = write;
    const summary = await apply(write, await getOwnedCloset(transaction, user.id, closetId));
    const entry = { action, moderatorId, targetUserId: user.id, summary, createdAt: now };
    await recordAuditEntry(transaction, entry);
  });
}

async function resolveReports({ transaction }: UserWrite, closetId: string): Promise<number> {
  const { rowCount } = await transaction
    .update(reports)
    .set({ status: 'resolved' })
    .where(and(eq(reports.closetId, closetId), IS_REPORT_OPEN));
  return rowCount ?? 0;
}

async function setHiddenReason(
  { transaction }: UserWrite,
  closet: Closet,
  hiddenReason: string | null,
): Promise<void> {
  if ((closet.hiddenReason === null) === (hiddenReason === null)) {
    const state = hiddenReason === null ? 'not hidden' : 'already hidden';
    throw new ApiError('already_decided', `closetId ${closet.id} is ${state}`);
  }
  await transaction.update(closets).set({ hiddenReason }).where(eq(closets.id, closet.id));
}

export function hideCloset(
  dependencies: Dependencies,
  decision: Decision,
  reason: string,
): Promise<void> {
  return decideOnCloset(
    dependencies,
    { ...decision, action: 'hide_closet' },
    async (write, closet) => {
      await setHiddenReason(write, closet, reason);
      const reportCount = await resolveReports(write, closet.id);
      // Going private does not escape a report, but an unreported private closet is not reviewable.
      if (reportCount === 0 && closet.visibility === 'private') {
        throw createClosetNotFoundError(closet.id);
      }
      return `Hidden after ${formatCount(reportCount, 'report')}`;
    },
  );
}

export function unhideCloset(dependencies: Dependencies, decision: Decision): Promise<void> {
  return decideOnCloset(
    dependencies,
    { ...decision, action: 'unhide_closet' },
    async (write, closet) => {
      await setHiddenReason(write, closet, null);
      return 'No longer hidden';
    },
  );
}

export function dismissReports(dependencies: Dependencies, decision: Decision): Promise<void> {
  return decideOnCloset(
    dependencies,
    { ...decision, action: 'dismiss_report' },
    async (write, closet) => {
      const reportCount = await resolveReports(write, closet.id);
      if (reportCount === 0) {
        throw new ApiError('already_decided', `closetId ${closet.id} has no open report`);
      }
      return `${formatCount(reportCount, 'report')} dismissed`;
    },
  );
}
