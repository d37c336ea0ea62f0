import type { Database } from '@/services/database/database';

export function createHistoryRepository(_database: Database) {
  return {};
}
