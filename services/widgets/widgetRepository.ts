import type { WidgetConfig } from '@/lib/widgets/widgetCatalog';
import type { Database } from '@/services/database/database';
import type { SqlValue } from '@/services/database/sqlDriver';

export function createWidgetRepository(database: Database) {
  const listeners = new Set<() => void>();

  async function writeAndNotify(sql: string, params: SqlValue[]) {
    await database.executeStatement(sql, params);
    listeners.forEach((listener) => listener());
  }

  return {
    listConfigs: () =>
      database.queryRows<WidgetConfig>(
        'SELECT widget_id AS widgetId, type, last_update AS lastUpdate FROM widgets ORDER BY widget_id',
      ),
    saveConfig: ({ widgetId, type, lastUpdate }: WidgetConfig) =>
      writeAndNotify('INSERT OR REPLACE INTO widgets (widget_id, type, last_update) VALUES (?, ?, ?)', [
        widgetId,
        type,
        lastUpdate,
      ]),
    deleteConfig: (widgetId: number) => writeAndNotify('DELETE FROM widgets WHERE widget_id = ?', [widgetId]),
    /** The widget task shares the open app's runtime, so the app sees its writes. Returns the unsubscribe function. */
    addChangeListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
