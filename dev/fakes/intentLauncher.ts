import { systemClock } from '@/lib/platform/clock';
import { BUILT_IN_SHORTCUTS } from '@/lib/shortcuts/catalogue';
import { createAppIntent, type ActivityMatch, type IntentSpec } from '@/lib/shortcuts/intents';
import { isIntentQueryable } from '@/lib/shortcuts/manifestQueries';
import type { IntentQueryModule } from '@/modules/device-system/intentQuery';
import { createIntentLauncher, type ExpoIntentLauncher } from '@/services/shortcuts/intentLauncher';

const DEMO_APPS = [
  { packageName: 'com.example.notes', label: 'Notes' },
  { packageName: 'com.example.camera', label: 'Camera' },
  { packageName: 'com.example.meteo', label: 'Météo' },
  { packageName: 'com.example.browser', label: 'Browser' },
  { packageName: 'com.example.clock', label: 'Clock' },
  { packageName: 'com.example.helpdesk', label: 'Helpdesk' },
  { packageName: 'com.example.maps', label: 'Maps' },
  { packageName: 'com.example.speedtest', label: 'Speed Test' },
];

const LAUNCHABLE: ActivityMatch = { isEnabled: true, isExported: true, hasPermission: true };

/** The class name, else the package name, else the action. */
function getTargetName(intent: IntentSpec): string {
  return intent.className ?? intent.packageName ?? intent.action;
}

function createDemoActivities(): Map<string, ActivityMatch> {
  const targetNames = [
    ...BUILT_IN_SHORTCUTS.flatMap((shortcut) => shortcut.intents).map(getTargetName),
    ...DEMO_APPS.map((app) => app.packageName),
    'android.intent.action.SHOW_ALARMS',
  ];
  const activities = new Map(targetNames.map((name) => [name, LAUNCHABLE]));
  activities.delete('android.settings.ADVANCED_MEMORY_PROTECTION_SETTINGS');
  activities.delete('android.settings.SHOW_REGULATORY_INFO');
  activities.set('com.android.systemui.DemoMode', { ...LAUNCHABLE, isExported: false });
  activities.set('android.settings.BUGREPORT_HANDLER_SETTINGS', { ...LAUNCHABLE, isEnabled: false });
  return activities;
}

function createDemoIcon(packageName: string): string {
  const index = DEMO_APPS.findIndex((app) => app.packageName === packageName);
  const app = DEMO_APPS[index];
  if (!app) throw new Error(`Package not found: ${packageName}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36"><rect width="36" height="36" fill="hsl(${index * 45} 60% 42%)"/><text x="18" y="24" text-anchor="middle" font-family="sans-serif" font-size="18" fill="white">${app.label[0]}</text></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Scenarios: `developer-options-off`, `launch-error`, `intent-query-error`. */
export function createFakeIntentLauncher(scenarios: ReadonlySet<string>) {
  const activities = createDemoActivities();
  const developerSetting = { value: scenarios.has('developer-options-off') ? 0 : 1, apiLevel: 35 };
  const startedTargets: string[] = [];
  const startListeners = new Set<(targetName: string) => void>();
  let queryCount = 0;
  let deliverResult: (() => void) | null = null;

  function startActivity(intent: IntentSpec) {
    const targetName = getTargetName(intent);
    const activity = activities.get(targetName);
    if (!activity?.isEnabled) throw new Error(`ActivityNotFoundException: ${targetName}`);
    if (!activity.isExported || !activity.hasPermission || scenarios.has('launch-error'))
      throw new Error(`SecurityException: ${targetName}`);
    startedTargets.push(targetName);
    startListeners.forEach((listener) => listener(targetName));
  }

  function checkPackageManager() {
    if (scenarios.has('intent-query-error')) throw new Error('DeadObjectException: package manager');
  }

  // Like the real module, it holds one promise until the activity finishes and rejects calls meanwhile.
  const expoLauncher: ExpoIntentLauncher = {
    async startActivityAsync(action, params) {
      if (deliverResult)
        throw Object.assign(new Error('Activity is already started'), { code: 'E_ACTIVITY_ALREADY_STARTED' });
      startActivity({ action, ...params });
      await new Promise<void>((resolve) => (deliverResult = resolve));
    },
    openApplication: (packageName) => startActivity(createAppIntent(packageName)),
    getApplicationIconAsync: async (packageName) => createDemoIcon(packageName),
  };

  const queryModule: IntentQueryModule = {
    async queryActivities(intents) {
      checkPackageManager();
      queryCount += 1;
      return intents.map((intent) => {
        const activity = activities.get(getTargetName(intent));
        return activity && isIntentQueryable(intent) ? [activity] : [];
      });
    },
    async getLauncherActivities() {
      checkPackageManager();
      return DEMO_APPS.filter((app) => activities.has(app.packageName));
    },
    getDeveloperSetting: async () => ({ ...developerSetting }),
    startActivityWithoutResult: async (intent) => startActivity(intent),
  };

  return {
    ...createIntentLauncher(expoLauncher, queryModule, systemClock),
    /** The installed activities by target name; change it to simulate another device. */
    activities,
    developerSetting,
    /** The target name of every started activity, oldest first. */
    startedTargets,
    getQueryCount: () => queryCount,
    addStartListener: (listener: (targetName: string) => void) => void startListeners.add(listener),
    /** Simulates the user's return from the started activity. */
    finishActivity() {
      deliverResult?.();
      deliverResult = null;
    },
  };
}
