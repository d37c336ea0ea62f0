import { SHORTCUT_CATEGORIES, type ShortcutCategory } from '@/lib/shortcuts/categories';
import type { IntentSpec } from '@/lib/shortcuts/intents';

import { APP_SHORTCUTS } from './apps';
import { DEVELOPER_SHORTCUTS } from './developer';
import { FOLDER_SHORTCUTS } from './folders';
import { NETWORK_SHORTCUTS } from './network';
import { SETTINGS_SHORTCUTS } from './settings';
import { TOOL_SHORTCUTS } from './tools';

const CATALOGUE = {
  Settings: SETTINGS_SHORTCUTS,
  Developer: DEVELOPER_SHORTCUTS,
  Network: NETWORK_SHORTCUTS,
  Apps: APP_SHORTCUTS,
  Folders: FOLDER_SHORTCUTS,
  Tools: TOOL_SHORTCUTS,
};

type CatalogueEntry = (typeof CATALOGUE)[ShortcutCategory][number];

/** Stored favourite and hidden choices refer to these ids, so an id is never renamed or reused. */
export type BuiltInShortcutId = CatalogueEntry['id'];

export interface BuiltInShortcut {
  id: BuiltInShortcutId;
  title: string;
  description: string;
  category: ShortcutCategory;
  /** A union of literals, so the type checker compares each name with the icon font where it is drawn. */
  icon: CatalogueEntry['icon'];
  /** Candidates in order of preference. */
  intents: readonly IntentSpec[];
}

export const BUILT_IN_SHORTCUTS: readonly BuiltInShortcut[] = SHORTCUT_CATEGORIES.flatMap((category) =>
  CATALOGUE[category].map((entry) => ({ ...entry, category })),
);

export function getBuiltInShortcut(id: BuiltInShortcutId): BuiltInShortcut {
  const shortcut = BUILT_IN_SHORTCUTS.find((candidate) => candidate.id === id);
  if (!shortcut) throw new RangeError(`No built-in shortcut has id "${id}"`);
  return shortcut;
}
