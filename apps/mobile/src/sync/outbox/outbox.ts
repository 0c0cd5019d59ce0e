import type { KeyValueStorage } from '../key-value-storage';
import type { OutboxEntry } from './outbox-entry';

/** Unsent changes exist nowhere else: a new version must migrate older entries, never drop them. */
const OUTBOX_FORMAT_VERSION = 1;

interface StoredEntry {
  formatVersion: number;
  entry: OutboxEntry;
}

/** An account's changes in the order they were made. Each method resolves once it is stored. */
export interface Outbox {
  getEntries(): readonly OutboxEntry[];
  append(content: Pick<OutboxEntry, 'change' | 'pieceSummary'>): Promise<void>;
  /** Does nothing when the entry has been removed. */
  setStatus(entry: OutboxEntry, state: Pick<OutboxEntry, 'status' | 'rejection'>): Promise<void>;
  remove(entries: readonly OutboxEntry[]): Promise<void>;
}

interface OutboxOptions {
  storage: KeyValueStorage;
  userId: string;
  generateUuid: () => string;
  onChange: () => void;
}

export async function loadOutbox(options: OutboxOptions): Promise<Outbox> {
  const { storage, userId, generateUuid, onChange } = options;
  const keyPrefix = `outbox/${userId}/`;
  const getKey = (entry: OutboxEntry): string => `${keyPrefix}${entry.idempotencyKey}`;

  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  let entries: readonly OutboxEntry[] = Object.values(await storage.getMany(storedKeys))
    .flatMap((text) => (text === null ? [] : (JSON.parse(text) as StoredEntry)))
    .filter((stored) => stored.formatVersion === OUTBOX_FORMAT_VERSION)
    .map((stored) => stored.entry)
    .sort((left, right) => left.sequence - right.sequence);

  let lastUpdate: Promise<unknown> = Promise.resolve();

  /** Runs updates one at a time, so that memory and storage see the same order. */
  function enqueueUpdate(update: () => Promise<readonly OutboxEntry[]>): Promise<void> {
    const result = lastUpdate.then(async () => {
      entries = await update();
      onChange();
    });
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  function storeEntry(entry: OutboxEntry): Promise<void> {
    const stored: StoredEntry = { formatVersion: OUTBOX_FORMAT_VERSION, entry };
    return storage.setMany({ [getKey(entry)]: JSON.stringify(stored) });
  }

  return {
    getEntries: () => entries,

    append: (content) =>
      enqueueUpdate(async () => {
        const entry: OutboxEntry = {
          sequence: (entries[entries.length - 1]?.sequence ?? 0) + 1,
          idempotencyKey: generateUuid(),
          createdAt: new Date().toISOString(),
          ...content,
          status: 'pending',
        };
        await storeEntry(entry);
        return [...entries, entry];
      }),

    setStatus: (target, { status, rejection }) =>
      enqueueUpdate(async () => {
        const current = entries.find((entry) => entry.idempotencyKey === target.idempotencyKey);
        if (current === undefined) return entries;
        const updated = { ...current, status, rejection };
        await storeEntry(updated);
        return entries.map((entry) => (entry === current ? updated : entry));
      }),

    async remove(targets) {
      if (targets.length === 0) return;
      const removedKeys = new Set(targets.map(getKey));
      await enqueueUpdate(async () => {
        await storage.removeMany([...removedKeys]);
        return entries.filter((entry) => !removedKeys.has(getKey(entry)));
      });
    },
  };
}
