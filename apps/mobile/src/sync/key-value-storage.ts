/** The part of AsyncStorage that the app uses. `setMany` and `removeMany` are each atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Databases {
  /** A copy of server data, which a pull can rebuild at any time. */
  cache: KeyValueStorage;
  /** What exists only on this phone: the outbox and the signed-in user. */
  durable: KeyValueStorage;
}

export const DATABASE_NAMES = { cache: 'worthrobe-cache', durable: 'worthrobe-durable' } as const;
