import type { KeyValueStorage } from '@/lib/core/services/storage';

/** Key-value storage over `items`, which tests and benchmarks can seed and inspect. */
export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
