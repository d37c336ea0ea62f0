import { getBuiltInShortcut, type BuiltInShortcutId } from '@/lib/shortcuts/catalogue';

import { useLaunchShortcut } from './useLaunchShortcut';

/** Opens a system page from any screen, without the database. The caller renders `launchDialog`. */
export function useLaunchBuiltInShortcut() {
  const { launchShortcut, launchDialog } = useLaunchShortcut();
  return {
    launchBuiltInShortcut: (id: BuiltInShortcutId) => launchShortcut(getBuiltInShortcut(id)),
    launchDialog,
  };
}
