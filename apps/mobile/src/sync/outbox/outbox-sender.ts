import { ApiError, hasErrorCode } from '../../api/api-error';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outbox-entry';

/** A change that keeps causing a server error is rejected, so that it cannot block the others. */
const MAX_SERVER_ERROR_COUNT = 8;

interface OutboxSenderOptions {
  outbox: Outbox;
  includesEntry: (entry: OutboxEntry) => boolean;
  sendEntry: (entry: OutboxEntry) => Promise<unknown>;
}

/**
 * Returns a function that sends the included pending entries in order. That function throws on a
 * transient failure, which leaves the entry and those after it pending.
 */
export function createOutboxSender(options: OutboxSenderOptions): () => Promise<void> {
  const { outbox, includesEntry, sendEntry } = options;
  let serverErrorCount = 0;

  function isRejection(error: ApiError): boolean {
    if (hasErrorCode(error, 'internal_error', 'invalid_response')) {
      serverErrorCount += 1;
      return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    }
    return !hasErrorCode(
      error,
      'offline',
      'timeout',
      'cancelled',
      'unauthenticated',
      'rate_limited',
      'service_unavailable',
    );
  }

  async function attemptEntry(entry: OutboxEntry): Promise<OutboxEntry['rejection']> {
    try {
      await sendEntry(entry);
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiError && isRejection(error))) throw error;
      return { code: error.code, fields: error.fields };
    }
  }

  const findNextEntry = (): OutboxEntry | undefined =>
    outbox.getEntries().find((entry) => entry.status === 'pending' && includesEntry(entry));

  return async () => {
    for (let entry = findNextEntry(); entry !== undefined; entry = findNextEntry()) {
      const rejection = await attemptEntry(entry);
      serverErrorCount = 0;
      await outbox.setStatus(entry, { status: rejection ? 'rejected' : 'accepted', rejection });
    }
  };
}
