import type { Database } from '@/services/database/database';

export function createShortcutRepository(_database: Database) {
  return {};
}
