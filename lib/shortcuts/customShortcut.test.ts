import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import {
  createCustomShortcut,
  getFormValues,
  shortcutFormSchema,
  type ShortcutFormValues,
} from './customShortcut';

const VALID_VALUES: ShortcutFormValues = {
  title: 'Alarms',
  category: 'Tools',
  targetKind: 'action',
  action: 'android.intent.action.SHOW_ALARMS',
  packageName: 'com.example.clock',
};

function getInvalidFields(overrides: object) {
  const { error } = shortcutFormSchema.safeParse({ ...VALID_VALUES, ...overrides });
  return [...new Set(error?.issues.map((issue) => issue.path[0]))];
}

it('accepts a title of 60 characters after trimming', () => {
  expect(getInvalidFields({ title: ` ${'a'.repeat(60)} ` })).toEqual([]);
});

it.each(['', '   ', 'a'.repeat(61)])('rejects the title "%s"', (title) => {
  expect(getInvalidFields({ title })).toEqual(['title']);
});

it.each(['', 'WIFI_SETTINGS', 'android.settings. WIFI', 'android..settings', 'https://example.com'])(
  'rejects the action "%s"',
  (action) => {
    expect(getInvalidFields({ action })).toEqual(['action']);
  },
);

it.each(['', 'chrome', 'com.1st.app', 'com.example.app/.Main', 'com.my-app'])(
  'rejects the package name "%s"',
  (packageName) => {
    expect(getInvalidFields({ targetKind: 'app', packageName })).toEqual(['packageName']);
  },
);

it('rejects an action longer than 255 characters', () => {
  expect(getInvalidFields({ action: `a.${'b'.repeat(254)}` })).toEqual(['action']);
});

it('ignores the target that is not selected', () => {
  expect(getInvalidFields({ targetKind: 'app', action: 'not an action' })).toEqual([]);
});

it.each([
  ['action', { action: 'android.intent.action.SHOW_ALARMS', packageName: null }],
  ['app', { action: 'android.intent.action.MAIN', packageName: 'com.example.clock' }],
] as const)('stores only the selected target: %s', (targetKind, expected) => {
  expect(createCustomShortcut('id', { ...VALID_VALUES, targetKind })).toMatchObject(expected);
});

it('leaves a shortcut unchanged when it is edited and saved without changes', () => {
  const nameArbitrary = fc.stringMatching(/^[a-z]\w{0,9}(\.[a-z]\w{0,9}){1,4}$/);
  fc.assert(
    fc.property(fc.constantFrom('action', 'app'), nameArbitrary, (targetKind, name) => {
      const shortcut = createCustomShortcut('id', {
        ...VALID_VALUES,
        targetKind,
        action: name,
        packageName: name,
      });
      expect(createCustomShortcut('id', shortcutFormSchema.parse(getFormValues(shortcut)))).toEqual(shortcut);
    }),
    PROPERTY_OPTIONS,
  );
});
