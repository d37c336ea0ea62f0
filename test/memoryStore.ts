import type { KeyValueStore } from '@/services/platform/platform';

export function createMemoryStore(): KeyValueStore {
  const entries = new Map<string, string>();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    clear: async () => entries.clear(),
  };
}
