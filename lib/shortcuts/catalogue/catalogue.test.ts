import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { isIntentQueryable } from '@/lib/shortcuts/manifestQueries';

import { BUILT_IN_SHORTCUTS, type BuiltInShortcut } from './index';

const findIds = (predicate: (shortcut: BuiltInShortcut) => boolean) =>
  BUILT_IN_SHORTCUTS.filter(predicate).map(({ id }) => id);

it('has at least 70 shortcuts', () => {
  expect(BUILT_IN_SHORTCUTS.length).toBeGreaterThanOrEqual(70);
});

it.each(['id', 'title'] as const)('has no duplicate %s', (field) => {
  expect(new Set(BUILT_IN_SHORTCUTS.map((shortcut) => shortcut[field])).size).toBe(BUILT_IN_SHORTCUTS.length);
});

it('uses only icons that the font has', () => {
  expect(findIds(({ icon }) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

it('keeps each description within 24 characters, to fit one line', () => {
  expect(findIds(({ description }) => description.length > 24)).toEqual([]);
});

it('has only candidates that the app may query', () => {
  expect(findIds(({ intents }) => !intents.every(isIntentQueryable))).toEqual([]);
});
