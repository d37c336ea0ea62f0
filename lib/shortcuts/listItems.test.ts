import { getBuiltInShortcut, type BuiltInShortcutId } from './catalogue';
import { createEntries, NO_STORED_SHORTCUTS, type StoredShortcuts } from './entries';
import { createListItems } from './listItems';

function createItems(ids: BuiltInShortcutId[], stored: Partial<StoredShortcuts> = {}, columnCount = 1) {
  return createListItems(
    createEntries(ids.map(getBuiltInShortcut), { ...NO_STORED_SHORTCUTS, ...stored }),
    columnCount,
  );
}

it('groups entries in category order and omits empty categories', () => {
  expect(createItems(['wifi', 'display', 'nfc']).map(({ key }) => key)).toEqual([
    'Settings',
    'display',
    'Network',
    'wifi',
    'nfc',
  ]);
});

it('moves a favourite from its category to the top', () => {
  const items = createItems(['display', 'wifi'], { favouriteIds: new Set(['wifi']) });
  expect(items.map(({ key }) => key)).toEqual(['Favourites', 'wifi', 'Settings', 'display']);
});

it('puts a custom shortcut first in its category', () => {
  const items = createItems(['wifi'], {
    customShortcuts: [
      { id: 'custom-1', title: 'Zigbee', category: 'Network', action: 'a.b', packageName: null },
    ],
  });
  expect(items.map(({ key }) => key)).toEqual(['Network', 'custom-1', 'wifi']);
});

it('fills two columns row by row', () => {
  expect(createItems(['wifi', 'nfc', 'vpn'], {}, 2)).toMatchObject([
    { type: 'heading' },
    { entries: [{ id: 'wifi' }, { id: 'nfc' }], isFirst: true, isLast: false },
    { entries: [{ id: 'vpn' }], isFirst: false, isLast: true },
  ]);
});
