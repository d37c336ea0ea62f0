import type { CustomShortcut } from '@/lib/shortcuts/customShortcut';
import type { StoredShortcuts } from '@/lib/shortcuts/entries';
import type { Database } from '@/services/database/database';

type Choice = 'favourite' | 'hidden';

export interface ShortcutRepository {
  /** Custom shortcuts are sorted by title. */
  getStoredShortcuts(): Promise<StoredShortcuts>;
  /** Inserts the shortcut, or replaces the one with its id. */
  saveCustomShortcut(shortcut: CustomShortcut): Promise<void>;
  deleteCustomShortcut(id: string): Promise<void>;
  setFavourite(id: string, isFavourite: boolean): Promise<void>;
  setHidden(id: string, isHidden: boolean): Promise<void>;
  restoreAllHidden(): Promise<void>;
}

export function createShortcutRepository(database: Database): ShortcutRepository {
  async function getChosenIds(choice: Choice) {
    const rows = await database.queryRows<{ shortcut_id: string }>(
      'SELECT shortcut_id FROM shortcut_choices WHERE choice = ?',
      [choice],
    );
    return new Set(rows.map((row) => row.shortcut_id));
  }

  async function setChoice(id: string, choice: Choice, isChosen: boolean) {
    await database.executeStatement(
      isChosen
        ? 'INSERT OR IGNORE INTO shortcut_choices (shortcut_id, choice) VALUES (?, ?)'
        : 'DELETE FROM shortcut_choices WHERE shortcut_id = ? AND choice = ?',
      [id, choice],
    );
  }

  return {
    getStoredShortcuts: async () => ({
      customShortcuts: await database.queryRows<CustomShortcut>(
        `SELECT id, title, category, action, package_name AS packageName
         FROM custom_shortcuts ORDER BY title COLLATE NOCASE, id`,
      ),
      favouriteIds: await getChosenIds('favourite'),
      hiddenIds: await getChosenIds('hidden'),
    }),

    async saveCustomShortcut({ id, title, category, action, packageName }) {
      await database.executeStatement(
        `INSERT OR REPLACE INTO custom_shortcuts (id, title, category, action, package_name)
         VALUES (?, ?, ?, ?, ?)`,
        [id, title, category, action, packageName],
      );
    },

    deleteCustomShortcut: (id) =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement('DELETE FROM custom_shortcuts WHERE id = ?', [id]);
        await transaction.executeStatement('DELETE FROM shortcut_choices WHERE shortcut_id = ?', [id]);
      }),

    setFavourite: (id, isFavourite) => setChoice(id, 'favourite', isFavourite),
    setHidden: (id, isHidden) => setChoice(id, 'hidden', isHidden),

    async restoreAllHidden() {
      await database.executeStatement("DELETE FROM shortcut_choices WHERE choice = 'hidden'");
    },
  };
}
