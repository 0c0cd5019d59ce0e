import { and, eq, exists, gt, isNull, lt, ne, or } from 'drizzle-orm';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { BACKGROUND_PRIORITY } from '../../../infrastructure/job-queue';
import { closets } from '../../closets/tables';
import { pieces } from '../../pieces/tables';
import { users } from '../../users/tables';
import { getCalendarDateInTimeZone } from '../../users/time-zones';
import { startClosetRefresh } from './refresh-run';
import { closetRefreshes } from './tables';

const MILLISECONDS_PER_HOUR = 3_600_000;
/** The owner's local hour from which the day's refresh is due. */
const REFRESH_HOUR = 3;
/** A closet is in use while it has a piece and its owner has opened the app this recently. */
const MAX_INACTIVE_HOURS = 90 * 24;
/** A run that made no progress for this long has lost its worker, and starts again. */
const MAX_RUN_IDLE_HOURS = 2;

/** Runs hourly, so a day that began while the server was down still gets its snapshot. */
export async function startDailyRefreshes(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const subtractHours = (hourCount: number): Date =>
    new Date(now.getTime() - hourCount * MILLISECONDS_PER_HOUR);

  const timeZones = await database.selectDistinct({ timeZone: users.timeZone }).from(users);
  for (const { timeZone } of timeZones) {
    const today = getCalendarDateInTimeZone(now, timeZone);
    if (getCalendarDateInTimeZone(subtractHours(REFRESH_HOUR), timeZone) !== today) continue;

    const dueClosets = await database
      .select({ id: closets.id, ownerId: closets.ownerId })
      .from(closets)
      .innerJoin(users, eq(users.id, closets.ownerId))
      .leftJoin(closetRefreshes, eq(closetRefreshes.closetId, closets.id))
      .where(
        and(
          eq(users.timeZone, timeZone),
          gt(users.lastActiveAt, subtractHours(MAX_INACTIVE_HOURS)),
          exists(database.select().from(pieces).where(eq(pieces.closetId, closets.id))),
          or(
            isNull(closetRefreshes.closetId),
            lt(closetRefreshes.startDate, today),
            and(
              ne(closetRefreshes.status, 'finished'),
              lt(closetRefreshes.updatedAt, subtractHours(MAX_RUN_IDLE_HOURS)),
            ),
          ),
        ),
      );
    for (const { id, ownerId } of dueClosets) {
      await startClosetRefresh(dependencies, { id: ownerId, timeZone }, id, BACKGROUND_PRIORITY);
    }
  }
}
