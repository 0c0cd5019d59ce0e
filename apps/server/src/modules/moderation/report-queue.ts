import type { EndpointResponse, Endpoints, ValidatedRequest } from '@worthrobe/contract';
import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  inArray,
  isNotNull,
  lte,
  min,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { reports } from '../discover/tables';
import { IS_CLOSET_PUBLIC } from '../discover/visibility';
import { users } from '../users/tables';

const PAGE_SIZE = 25;
const MAX_LISTED_REPORT_COUNT = 5;

type ListEndpoint = Endpoints['listReportedClosets'];

export const IS_REPORT_OPEN = eq(reports.status, 'open');
const IS_CLOSET_HIDDEN = isNotNull(closets.hiddenReason);

export async function countReportedClosets(executor: Executor): Promise<number> {
  const rows = await executor
    .select({ closetCount: countDistinct(reports.closetId) })
    .from(reports)
    .where(IS_REPORT_OPEN);
  return getFirstRow(rows).closetCount;
}

/** The longest waiting first. It reads no closet, so its cost follows the reports alone. */
function selectReportedPage(executor: Executor, offset: number): SQLWrapper {
  return executor
    .select({ closetId: reports.closetId })
    .from(reports)
    .where(IS_REPORT_OPEN)
    .groupBy(reports.closetId)
    .orderBy(min(reports.createdAt), reports.closetId)
    .limit(PAGE_SIZE)
    .offset(offset);
}

function selectHiddenPage(executor: Executor, offset: number): SQLWrapper {
  return executor
    .select({ closetId: closets.id })
    .from(closets)
    .innerJoin(users, eq(users.id, closets.ownerId))
    .where(IS_CLOSET_HIDDEN)
    .orderBy(users.displayName, closets.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}

function listNewestReports(
  executor: Executor,
  closetIds: string[],
): Promise<Pick<typeof reports.$inferSelect, 'id' | 'closetId' | 'reason' | 'createdAt'>[]> {
  const { id, closetId, reason, createdAt } = reports;
  const rank = sql`row_number() over (partition by ${closetId} order by ${createdAt} desc)`;
  const ranked = executor
    .select({ id, closetId, reason, createdAt, rank: rank.as('rank') })
    .from(reports)
    .where(and(inArray(closetId, closetIds), IS_REPORT_OPEN))
    .as('ranked');
  return executor
    .select()
    .from(ranked)
    .where(lte(ranked.rank, MAX_LISTED_REPORT_COUNT))
    .orderBy(desc(ranked.createdAt));
}

export async function listReportedClosets(
  executor: Executor,
  { state, cursor = '0' }: ValidatedRequest<ListEndpoint>['query'],
): Promise<EndpointResponse<ListEndpoint>> {
  const offset = Number(cursor);
  const [pageClosetIds, totalCount] =
    state === 'hidden'
      ? [selectHiddenPage(executor, offset), await executor.$count(closets, IS_CLOSET_HIDDEN)]
      : [selectReportedPage(executor, offset), await countReportedClosets(executor)];
  const rows = await executor
    .select({
      closetId: closets.id,
      ownerDisplayName: users.displayName,
      isVisible: IS_CLOSET_PUBLIC,
      hiddenReason: closets.hiddenReason,
      openReportCount: count(reports.id),
    })
    .from(closets)
    .innerJoin(users, eq(users.id, closets.ownerId))
    .leftJoin(reports, and(eq(reports.closetId, closets.id), IS_REPORT_OPEN))
    .where(inArray(closets.id, pageClosetIds))
    .groupBy(closets.id, users.id)
    .orderBy(min(reports.createdAt), users.displayName, closets.id);
  const newestReports = await listNewestReports(
    executor,
    rows.map((row) => row.closetId),
  );

  return {
    closets: rows.map((row) => ({
      ...row,
      reports: newestReports
        .filter((report) => report.closetId === row.closetId)
        .map(({ id, reason, createdAt }) => ({ id, reason, createdAt: createdAt.toISOString() })),
    })),
    totalCount,
    nextCursor: offset + PAGE_SIZE < totalCount ? String(offset + PAGE_SIZE) : null,
  };
}
