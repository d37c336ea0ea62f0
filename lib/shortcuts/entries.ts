import type { BuiltInShortcut } from './catalogue';
import type { ShortcutCategory } from './categories';
import { getTargetIntents, type CustomShortcut } from './customShortcut';
import type { IntentSpec } from './intents';

/** Everything that the user has stored. Built-ins themselves are never stored, so an update can change them. */
export interface StoredShortcuts {
  customShortcuts: readonly CustomShortcut[];
  favouriteIds: ReadonlySet<string>;
  hiddenIds: ReadonlySet<string>;
}

export const NO_STORED_SHORTCUTS: StoredShortcuts = {
  customShortcuts: [],
  favouriteIds: new Set(),
  hiddenIds: new Set(),
};

export interface ShortcutEntry {
  id: string;
  title: string;
  description: string;
  category: ShortcutCategory;
  icon: BuiltInShortcut['icon'] | 'application-outline' | 'link-variant';
  intents: readonly IntentSpec[];
  /** The app that a custom shortcut opens. */
  packageName: string | null;
  builtIn: boolean;
  isFavourite: boolean;
  isHidden: boolean;
}

/** Omitted from descriptions, so that the distinctive part of an action fits one line. */
const PLATFORM_ACTION_PREFIX = /^android\.(intent\.action|settings)\./;

/** Custom shortcuts come first, so that they lead their category. */
export function createEntries(
  builtInShortcuts: readonly BuiltInShortcut[],
  { customShortcuts, favouriteIds, hiddenIds }: StoredShortcuts,
): ShortcutEntry[] {
  const getChoices = (id: string) => ({ isFavourite: favouriteIds.has(id), isHidden: hiddenIds.has(id) });
  const customEntries = customShortcuts.map(({ action, ...shortcut }): ShortcutEntry => ({
    ...shortcut,
    ...getChoices(shortcut.id),
    description: shortcut.packageName ?? action.replace(PLATFORM_ACTION_PREFIX, ''),
    icon: shortcut.packageName === null ? 'link-variant' : 'application-outline',
    intents: getTargetIntents({ action, packageName: shortcut.packageName }),
    builtIn: false,
  }));
  const builtInEntries = builtInShortcuts.map((shortcut): ShortcutEntry => ({
    ...shortcut,
    ...getChoices(shortcut.id),
    packageName: null,
    builtIn: true,
  }));
  return [...customEntries, ...builtInEntries];
}

export function getEntrySearchText({ title, description, category }: ShortcutEntry): string {
  return `${title} ${description} ${category}`;
}
