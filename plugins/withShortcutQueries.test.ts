import { XML, type AndroidConfig } from 'expo/config-plugins';

import { addShortcutQueries } from './withShortcutQueries';

async function applyPlugin(manifestXml: string) {
  const manifest = (await XML.parseXMLAsync(
    manifestXml,
  )) as unknown as AndroidConfig.Manifest.AndroidManifest;
  addShortcutQueries(manifest);
  return XML.format(manifest).replace(/>\s+</g, '><');
}

it.each([
  ['an action', '<intent><action android:name="android.settings.WIFI_SETTINGS"/></intent>'],
  ['the package of a component', '<package android:name="com.android.phone"/>'],
  [
    'launchable apps',
    '<action android:name="android.intent.action.MAIN"/><category android:name="android.intent.category.LAUNCHER"/>',
  ],
  [
    'a scheme and a MIME type',
    '<data android:scheme="content" android:mimeType="vnd.android.document/directory"/>',
  ],
])('declares %s', async (_subject, expectedXml) => {
  expect(await applyPlugin('<manifest><application/></manifest>')).toContain(expectedXml);
});

it('declares an action once when several shortcuts use it', async () => {
  const xml = await applyPlugin('<manifest><application/></manifest>');
  expect(xml.match(/APPLICATION_DEVELOPMENT_SETTINGS/g)).toHaveLength(1);
});

it('keeps existing queries', async () => {
  const xml = await applyPlugin(
    '<manifest><queries><package android:name="com.example.other"/></queries></manifest>',
  );
  expect(xml).toContain('<package android:name="com.example.other"/>');
});

it('adds nothing when it runs on its own output', async () => {
  const xml = await applyPlugin('<manifest><application/></manifest>');
  expect(await applyPlugin(xml)).toBe(xml);
});
