import type { ZodType } from 'zod';

import type { KeyValueStorage } from './types';

/** Returns a view of `storage` that holds only the keys of one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `user.${userId}.`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Returns the JSON value at `key`, or undefined if it is absent or does not match `schema`. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
