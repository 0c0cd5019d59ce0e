import { phoneState } from './phone-state';

interface Entry {
  key: string;
  value: string;
}

const DEFAULT_DATABASE_NAME = 'legacy';
/** Android's CursorWindow cannot read a larger row. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

function readValue(databaseName: string, key: string): string | null {
  const value = phoneState.asyncStorage.get(`${databaseName}/${key}`) ?? null;
  if (value !== null && value.length > MAX_VALUE_LENGTH) {
    throw new Error(`value length ${value.length} exceeds maxValueLength ${MAX_VALUE_LENGTH}`);
  }
  return value;
}

const databaseMethods = {
  getValues: async (databaseName: string, keys: string[]) =>
    keys.map((key) => ({ key, value: readValue(databaseName, key) })),
  async setValues(databaseName: string, entries: Entry[]) {
    entries.forEach(({ key, value }) =>
      phoneState.asyncStorage.set(`${databaseName}/${key}`, value),
    );
    return entries;
  },
  async removeValues(databaseName: string, keys: string[]) {
    keys.forEach((key) => phoneState.asyncStorage.delete(`${databaseName}/${key}`));
  },
  getKeys: async (databaseName: string) =>
    [...phoneState.asyncStorage.keys()]
      .filter((key) => key.startsWith(`${databaseName}/`))
      .map((key) => key.slice(databaseName.length + 1)),
  async clearStorage(databaseName: string): Promise<void> {
    await databaseMethods.removeValues(databaseName, await databaseMethods.getKeys(databaseName));
  },
};

export const asyncStorageModule = {
  ...databaseMethods,
  legacy_multiGet: async (keys: string[]) =>
    keys.map((key) => [key, readValue(DEFAULT_DATABASE_NAME, key)]),
  legacy_multiSet: (pairs: [string, string][]) =>
    databaseMethods.setValues(
      DEFAULT_DATABASE_NAME,
      pairs.map(([key, value]) => ({ key, value })),
    ),
  legacy_multiRemove: (keys: string[]) => databaseMethods.removeValues(DEFAULT_DATABASE_NAME, keys),
  legacy_getAllKeys: () => databaseMethods.getKeys(DEFAULT_DATABASE_NAME),
  legacy_clear: () => databaseMethods.clearStorage(DEFAULT_DATABASE_NAME),
};
