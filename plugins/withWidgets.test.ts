import type { AndroidConfig } from 'expo/config-plugins';

import { addAlarmReceiver } from './withWidgets';

function createManifest(): AndroidConfig.Manifest.AndroidManifest {
  const receiver = [{ $: { 'android:name': '.widget.CpuWidget' } }];
  return {
    manifest: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      queries: [],
      application: [{ $: { 'android:name': '.MainApplication' }, receiver }],
    },
  };
}

const listReceiverNames = ({ manifest }: AndroidConfig.Manifest.AndroidManifest) =>
  manifest.application?.[0]?.receiver?.map(({ $ }) => $['android:name']);

test('the alarm receiver is added beside the existing receivers', () => {
  const manifest = createManifest();
  addAlarmReceiver(manifest);
  expect(listReceiverNames(manifest)).toEqual([
    '.widget.CpuWidget',
    'app.coregauge.devicesystem.WidgetAlarmReceiver',
  ]);
});

test('a second prebuild does not duplicate the alarm receiver', () => {
  const manifest = createManifest();
  addAlarmReceiver(manifest);
  addAlarmReceiver(manifest);
  expect(listReceiverNames(manifest)).toHaveLength(2);
});
