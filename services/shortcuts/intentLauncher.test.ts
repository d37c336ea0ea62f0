import { createFakeIntentLauncher } from '@/dev/fakes/intentLauncher';
import { BUILT_IN_SHORTCUTS, getBuiltInShortcut, type BuiltInShortcutId } from '@/lib/shortcuts/catalogue';
import { createAppIntent, type IntentSpec } from '@/lib/shortcuts/intents';

const RADIO_INFO = 'com.android.phone.settings.RadioInfo';
const LEGACY_RADIO_INFO = 'com.android.settings.RadioInfo';
const LAUNCHABLE = { isEnabled: true, isExported: true, hasPermission: true };

let launcher: ReturnType<typeof createFakeIntentLauncher>;

beforeEach(() => {
  jest.useFakeTimers();
  launcher = createFakeIntentLauncher(new Set());
});

/** Does not await the result, which stays pending while the activity is open. */
async function startLaunch(id: BuiltInShortcutId) {
  void launcher.launchFirstIntent(getBuiltInShortcut(id).intents);
  await jest.advanceTimersByTimeAsync(0);
}

async function getAvailability(intents: readonly IntentSpec[]) {
  return (await launcher.queryAvailability([{ id: 'shortcut', intents }])).get('shortcut');
}

describe('launchFirstIntent', () => {
  it('starts only the first candidate that works', async () => {
    await startLaunch('phone-information');
    expect(launcher.startedTargets).toEqual([RADIO_INFO]);
  });

  it('falls back when the first candidate is missing', async () => {
    launcher.activities.delete(RADIO_INFO);
    await startLaunch('phone-information');
    expect(launcher.startedTargets).toEqual([LEGACY_RADIO_INFO]);
  });

  it('falls back when the first candidate is not exported', async () => {
    launcher.activities.set(RADIO_INFO, { ...LAUNCHABLE, isExported: false });
    await startLaunch('phone-information');
    expect(launcher.startedTargets).toEqual([LEGACY_RADIO_INFO]);
  });

  it('fails when every candidate is refused', async () => {
    expect(await launcher.launchFirstIntent(getBuiltInShortcut('demo-mode').intents)).toBe('failed');
  });

  it('launches after a failed launch', async () => {
    await startLaunch('demo-mode');
    await startLaunch('wifi');
    expect(launcher.startedTargets).toEqual(['android.settings.WIFI_SETTINGS']);
  });

  it('launches while the result of the previous activity is pending', async () => {
    await startLaunch('wifi');
    await startLaunch('nfc');
    expect(launcher.startedTargets).toEqual([
      'android.settings.WIFI_SETTINGS',
      'android.settings.NFC_SETTINGS',
    ]);
  });

  it('falls back while the result of the previous activity is pending', async () => {
    launcher.activities.delete(RADIO_INFO);
    await startLaunch('wifi');
    await startLaunch('phone-information');
    expect(launcher.startedTargets).toEqual(['android.settings.WIFI_SETTINGS', LEGACY_RADIO_INFO]);
  });

  it('starts one activity for a double tap', async () => {
    await startLaunch('wifi');
    await startLaunch('wifi');
    expect(launcher.startedTargets).toHaveLength(1);
  });

  it('launches the same shortcut again after the user returns', async () => {
    await startLaunch('wifi');
    await jest.advanceTimersByTimeAsync(1000);
    launcher.finishActivity();
    await startLaunch('wifi');
    expect(launcher.startedTargets).toHaveLength(2);
  });

  it('opens an app by package name', async () => {
    await launcher.launchFirstIntent([createAppIntent('com.example.notes')]);
    expect(launcher.startedTargets).toEqual(['com.example.notes']);
  });

  it('reports that developer options are off', async () => {
    launcher.developerSetting.value = 0;
    expect(await launcher.launchFirstIntent(getBuiltInShortcut('developer-options').intents)).toBe(
      'developer-options-off',
    );
  });

  it('ignores a developer setting of 0 from API 37, where it can be redacted', async () => {
    Object.assign(launcher.developerSetting, { value: 0, apiLevel: 37 });
    await startLaunch('developer-options');
    expect(launcher.startedTargets).toEqual(['android.settings.APPLICATION_DEVELOPMENT_SETTINGS']);
  });
});

describe('queryAvailability', () => {
  it('resolves the whole catalogue in one native query', async () => {
    await launcher.queryAvailability(BUILT_IN_SHORTCUTS);
    expect(launcher.getQueryCount()).toBe(1);
  });

  it.each([
    ['restricted', 'is not exported', { isExported: false }],
    ['restricted', 'needs a permission', { hasPermission: false }],
    ['disabled', 'is disabled', { isEnabled: false }],
  ])('is %s when the activity %s', async (expected, _condition, overrides) => {
    launcher.activities.set('android.settings.NFC_SETTINGS', { ...LAUNCHABLE, ...overrides });
    expect(await getAvailability(getBuiltInShortcut('nfc').intents)).toBe(expected);
  });

  it('is not-found when nothing handles a declared action', async () => {
    launcher.activities.delete('android.settings.NFC_SETTINGS');
    expect(await getAvailability(getBuiltInShortcut('nfc').intents)).toBe('not-found');
  });

  it('is available when only a later candidate works', async () => {
    launcher.activities.set(RADIO_INFO, { ...LAUNCHABLE, isExported: false });
    expect(await getAvailability(getBuiltInShortcut('phone-information').intents)).toBe('available');
  });

  it('is available for a custom action that the manifest does not declare', async () => {
    expect(await getAvailability([{ action: 'com.vendor.action.SERVICE_MENU' }])).toBe('available');
  });

  it('is not-installed for an unknown package', async () => {
    expect(await getAvailability([createAppIntent('com.example.missing')])).toBe('not-installed');
  });
});

it('sorts launchable apps by label', async () => {
  const labels = (await launcher.getLaunchableApps()).map((app) => app.label);
  expect(labels).toEqual(['Browser', 'Camera', 'Clock', 'Helpdesk', 'Maps', 'Météo', 'Notes', 'Speed Test']);
});
