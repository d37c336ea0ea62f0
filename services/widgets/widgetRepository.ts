import type { Database } from '@/services/database/database';

export function createWidgetRepository(_database: Database) {
  return {};
}
