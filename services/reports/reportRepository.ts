import type { Database } from '@/services/database/database';

export function createReportRepository(_database: Database) {
  return {};
}
