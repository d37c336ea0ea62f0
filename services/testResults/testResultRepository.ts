import type { Database } from '@/services/database/database';

export function createTestResultRepository(_database: Database) {
  return {};
}
