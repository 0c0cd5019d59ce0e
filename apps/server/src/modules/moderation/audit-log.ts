import type { AuditEntry } from '@worthrobe/contract';
import { desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ApiError } from '../../http/api-error';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { sources } from '../evidence/tables';
import { users } from '../users/tables';
import { auditEntries } from './tables';

const PAGE_SIZE = 50;

/** Returns the entry's id. */
export async function recordAuditEntry(
  executor: Executor,
  entry: typeof auditEntries.$inferInsert,
): Promise<string> {
  const rows = await executor.insert(auditEntries).values(entry).returning({ id: auditEntries.id });
  return getFirstRow(rows).id;
}

export async function listAuditEntries(
  executor: Executor,
  cursor: string | undefined,
): Promise<{ entries: AuditEntry[]; nextCursor: string | null }> {
  if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) {
    throw new ApiError('invalid_request', 'cursor is not a nextCursor of this endpoint');
  }
  const targetUsers = alias(users, 'target_users');
  const rows = await executor
    .select({
      entry: auditEntries,
      moderatorName: users.displayName,
      targetName: targetUsers.displayName,
      sourceTitle: sources.title,
      sourceRevision: sources.revision,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.moderatorId))
    .leftJoin(targetUsers, eq(targetUsers.id, auditEntries.targetUserId))
    .leftJoin(sources, eq(sources.id, auditEntries.sourceId))
    .where(cursor === undefined ? undefined : lt(auditEntries.sequenceNumber, Number(cursor)))
    .orderBy(desc(auditEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1);

  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    entries: pageRows.map(({ entry, moderatorName, targetName, sourceTitle, sourceRevision }) => ({
      id: entry.id,
      action: entry.action,
      moderatorName,
      subject: sourceTitle ?? targetName,
      summary: entry.summary,
      canUndo: sourceRevision !== null && sourceRevision === entry.sourceRevision,
      createdAt: entry.createdAt.toISOString(),
    })),
    nextCursor: rows.length > PAGE_SIZE ? String(pageRows.at(-1)?.entry.sequenceNumber) : null,
  };
}
