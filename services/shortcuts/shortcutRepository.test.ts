import { getBuiltInShortcut } from '@/lib/shortcuts/catalogue';
import type { CustomShortcut } from '@/lib/shortcuts/customShortcut';
import { createEntries } from '@/lib/shortcuts/entries';
import { createDatabase } from '@/services/database/database';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createShortcutRepository, type ShortcutRepository } from './shortcutRepository';

const SHORTCUT: CustomShortcut = {
  id: 'custom-1',
  title: 'Alarms',
  category: 'Tools',
  action: 'android.intent.action.SHOW_ALARMS',
  packageName: null,
};

let repository: ShortcutRepository;

beforeEach(async () => {
  repository = createShortcutRepository(createDatabase(await createSqlJsDriver()));
});

const getCustomShortcuts = async () => (await repository.getStoredShortcuts()).customShortcuts;

it('stores a title with SQL syntax as text', async () => {
  const shortcut = { ...SHORTCUT, title: "Bob's'); DROP TABLE custom_shortcuts; --" };
  await repository.saveCustomShortcut(shortcut);
  expect(await getCustomShortcuts()).toEqual([shortcut]);
});

it('sorts custom shortcuts by title, ignoring case', async () => {
  await repository.saveCustomShortcut({ ...SHORTCUT, id: 'custom-1', title: 'Zoom' });
  await repository.saveCustomShortcut({ ...SHORTCUT, id: 'custom-2', title: 'alarms' });
  expect((await getCustomShortcuts()).map(({ title }) => title)).toEqual(['alarms', 'Zoom']);
});

it('keeps the favourite choice of an edited shortcut', async () => {
  await repository.saveCustomShortcut(SHORTCUT);
  await repository.setFavourite('custom-1', true);
  await repository.saveCustomShortcut({ ...SHORTCUT, title: 'Wake-up calls' });
  expect((await repository.getStoredShortcuts()).favouriteIds).toEqual(new Set(['custom-1']));
});

it('deletes the choices of a deleted shortcut', async () => {
  await repository.saveCustomShortcut(SHORTCUT);
  await repository.setFavourite('custom-1', true);
  await repository.deleteCustomShortcut('custom-1');
  expect((await repository.getStoredShortcuts()).favouriteIds).toEqual(new Set());
});

it('keeps favourites when hidden shortcuts are restored', async () => {
  await repository.setFavourite('wifi', true);
  await repository.setHidden('wifi', true);
  await repository.restoreAllHidden();
  expect(await repository.getStoredShortcuts()).toMatchObject({
    favouriteIds: new Set(['wifi']),
    hiddenIds: new Set(),
  });
});

it('keeps hidden and favourite choices across a catalogue update', async () => {
  await repository.setFavourite('wifi', true);
  await repository.setHidden('nfc', true);
  await repository.setHidden('removed-in-update', true);
  const updatedCatalogue = [
    getBuiltInShortcut('vpn'),
    { ...getBuiltInShortcut('nfc'), category: 'Tools' as const },
    { ...getBuiltInShortcut('wifi'), title: 'WLAN', intents: [{ action: 'android.settings.WLAN' }] },
  ];
  expect(createEntries(updatedCatalogue, await repository.getStoredShortcuts())).toMatchObject([
    { id: 'vpn', isFavourite: false, isHidden: false },
    { id: 'nfc', isFavourite: false, isHidden: true },
    { id: 'wifi', isFavourite: true, isHidden: false },
  ]);
});
