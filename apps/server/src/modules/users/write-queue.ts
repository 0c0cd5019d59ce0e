import pLimit, { type LimitFunction } from 'p-limit';

/** One write holds the user's row lock, and the next is ready to take it. */
const MAX_CONNECTION_COUNT_PER_USER = 2;

const queuesByUserId = new Map<string, { limit: LimitFunction; writeCount: number }>();

/**
 * A write that waits for its user's row lock holds a database connection. Further writes wait
 * here instead, so that a burst from one account cannot take the whole pool.
 */
export async function queueUserWrite<Result>(
  userId: string,
  runWrite: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByUserId.get(userId) ?? {
    limit: pLimit(MAX_CONNECTION_COUNT_PER_USER),
    writeCount: 0,
  };
  queuesByUserId.set(userId, queue);
  queue.writeCount += 1;
  try {
    return await queue.limit(runWrite);
  } finally {
    queue.writeCount -= 1;
    if (queue.writeCount === 0) queuesByUserId.delete(userId);
  }
}
