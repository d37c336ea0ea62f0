import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { FONT_FAMILIES } from '@/constants/design';
import { KOTLIN_DIRECTORY } from '@/scripts/native/paths';

import { readGeneratedFile, readGeneratedManifest } from './generatedProject';

const PROVIDER_NAMES = ['BatteryWidget', 'CpuWidget', 'StorageWidget', 'TemperaturesWidget', 'TrafficWidget'];

async function findReceivers(namePrefix: string) {
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readGeneratedManifest());
  return receiver.filter(({ $ }) => $['android:name'].startsWith(namePrefix));
}

test('the manifest declares five widget receivers', async () => {
  assert.deepEqual(
    (await findReceivers('.widget.')).map(({ $ }) => $['android:name']).sort(),
    PROVIDER_NAMES.map((name) => `.widget.${name}`),
  );
});

for (const name of PROVIDER_NAMES) {
  const resourceName = name.toLowerCase();
  const readProviderXml = () => readGeneratedFile(`main/res/xml/widgetprovider_${resourceName}.xml`);

  test(`${name} has a period of 1,800,000 ms`, () => {
    assert.match(readProviderXml(), /android:updatePeriodMillis="1800000"/);
  });

  test(`${name} is resizable`, () => {
    assert.match(readProviderXml(), /android:resizeMode="horizontal\|vertical"/);
  });

  test(`${name} has a picker image and description`, () => {
    assert.match(readGeneratedFile(`main/res/drawable/${resourceName}_preview.png`), /^.PNG/);
    assert.match(
      readGeneratedFile('main/res/values/strings.xml'),
      new RegExp(`widget_${resourceName}_description`),
    );
  });
}

test('the widget fonts are Android assets', () => {
  for (const family of [FONT_FAMILIES.medium, FONT_FAMILIES.bold]) {
    assert.notEqual(readGeneratedFile(`main/assets/fonts/${family}.ttf`), '');
  }
});

test('the alarm receiver is private and restarts after a reboot, an app update and a grant', async () => {
  const [receiver] = await findReceivers('app.coregauge.devicesystem.WidgetAlarmReceiver');
  assert.equal(receiver?.$['android:exported'], 'false');
  assert.deepEqual(
    receiver['intent-filter']?.[0]?.action?.map(({ $ }) => $['android:name']),
    [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ],
  );
});

test('the native module has the class that the manifest names', () => {
  const source = readFileSync(join(KOTLIN_DIRECTORY, 'WidgetAlarmReceiver.kt'), 'utf8');
  assert.match(
    source,
    /^package app\.coregauge\.devicesystem$.*^class WidgetAlarmReceiver : BroadcastReceiver/ms,
  );
});

test('the manifest requests the exact-alarm and boot permissions', async () => {
  const permissions = AndroidConfig.Permissions.getPermissions(await readGeneratedManifest());
  assert.ok(permissions.includes('android.permission.SCHEDULE_EXACT_ALARM'));
  assert.ok(permissions.includes('android.permission.RECEIVE_BOOT_COMPLETED'));
});

test('the app handles the scheme of the links that widgets open', async () => {
  assert.ok(AndroidConfig.Scheme.hasScheme('coregauge', await readGeneratedManifest()));
});
