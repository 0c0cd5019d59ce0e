import { formatCount, toUtcCalendarDate } from '@worthrobe/valuation';
import { eq, lt } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { users, type UserRow } from '../users/tables';
import { countReportedClosets } from './report-queue';
import { countPendingSources } from './source-queue';
import { queueReminders } from './tables';

async function describeQueue(executor: Executor): Promise<string[]> {
  const queueParts = [
    { noun: 'source', count: await countPendingSources(executor) },
    { noun: 'reported closet', count: await countReportedClosets(executor) },
  ];
  return queueParts
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
}

/** A failed send rolls back the day's row, so that the job's retry sends it. */
function sendReminderOnce(
  { database, clock, mailer }: Dependencies,
  moderator: UserRow,
  summary: string,
): Promise<void> {
  const sentDate = toUtcCalendarDate(clock.now());
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(queueReminders)
      .values({ moderatorId: moderator.id, sentDate })
      .onConflictDoUpdate({
        target: queueReminders.moderatorId,
        set: { sentDate },
        setWhere: lt(queueReminders.sentDate, sentDate),
      });
    if (rowCount === 0) return;
    await mailer.sendMail({
      to: moderator.email,
      subject: `Worthrobe: ${summary} to review`,
      text: `The moderation queue holds ${summary}.\n\nOpen Worthrobe, then Settings, then Moderation. You get this e-mail at most once a day, while the queue is not empty.\n`,
    });
  });
}

/** Sends each moderator at most one e-mail in a UTC day, and none while the queue is empty. */
export async function sendQueueReminders(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const summary = (await describeQueue(database)).join(' and ');
  if (summary === '') return;

  // One rejected address must not keep the e-mail from the other moderators.
  const errors: unknown[] = [];
  for (const moderator of await database.select().from(users).where(eq(users.role, 'moderator'))) {
    await sendReminderOnce(dependencies, moderator, summary).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
