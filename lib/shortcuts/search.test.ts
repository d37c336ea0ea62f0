import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { BUILT_IN_SHORTCUTS } from './catalogue';
import { createEntries, getEntrySearchText, NO_STORED_SHORTCUTS } from './entries';
import { createSearch } from './search';

const searchTexts = (texts: string[], query: string) => createSearch(texts, (text) => text)(query);

it.each([
  ['case', 'Bluetooth', 'BLUE'],
  ['accents in the text', 'Météo', 'meteo'],
  ['accents in the query', 'Meteo', 'MÉTÉO'],
  ['stroked letters', 'Łódź', 'lodz'],
  ['the Turkish dotted capital I', 'İnternet', 'internet'],
  ['the Greek final sigma', 'Σύστημα', 'ΣΥΣ'],
  ['the German sharp s', 'Größe', 'GROSSE'],
  ['hyphens', 'Wi-Fi', 'wifi'],
  ['the form of an apostrophe', 'Android’s menu', "android's"],
  ['word order', 'Battery usage', 'usage battery'],
  ['surrounding spaces', 'VPN', '  vpn '],
])('ignores %s', (_rule, text, query) => {
  expect(searchTexts([text, 'Other'], query)).toEqual([text]);
});

it('requires every word', () => {
  expect(searchTexts(['Battery usage', 'Data usage'], 'data usage')).toEqual(['Data usage']);
});

it('treats regular expression syntax as text', () => {
  expect(searchTexts(['Display', 'a.*('], '.*(')).toEqual(['a.*(']);
});

it('keeps every item for an empty query', () => {
  expect(searchTexts(['Wi-Fi', 'NFC'], '')).toEqual(['Wi-Fi', 'NFC']);
});

it('finds any text by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => searchTexts([text], text).length === 1),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['title', 'night light', 'night-light'],
  ['description', 'dismissed', 'notification-history'],
  ['category', 'folders camera', 'camera-folder'],
])('searches the %s of a shortcut', (_field, query, expectedId) => {
  const searchEntries = createSearch(
    createEntries(BUILT_IN_SHORTCUTS, NO_STORED_SHORTCUTS),
    getEntrySearchText,
  );
  expect(searchEntries(query).map(({ id }) => id)).toEqual([expectedId]);
});
