import type { Clock } from '@/lib/platform/clock';
import {
  areDeveloperOptionsOff,
  getBestAvailability,
  getIntentAvailability,
  type Availability,
} from '@/lib/shortcuts/availability';
import {
  DEVELOPER_OPTIONS_ACTION,
  isAppIntent,
  type IntentSpec,
  type LaunchableApp,
} from '@/lib/shortcuts/intents';
import type { IntentQueryModule } from '@/modules/device-system/intentQuery';

/** The subset of expo-intent-launcher that the app uses. */
export interface ExpoIntentLauncher {
  startActivityAsync(action: string, params: Omit<IntentSpec, 'action'>): Promise<unknown>;
  openApplication(packageName: string): void;
  getApplicationIconAsync(packageName: string): Promise<string>;
}

export type LaunchResult = 'launched' | 'ignored' | 'failed' | 'developer-options-off';

export interface IntentLauncher {
  /**
   * Starts the first of `candidates` that Android accepts, and ignores a double tap. A failure resolves at
   * once, but `launched` may resolve only when the user returns: do not block the interface on it.
   */
  launchFirstIntent(candidates: readonly IntentSpec[]): Promise<LaunchResult>;
  /** Resolves every candidate of `shortcuts` in one native query. The result is keyed by shortcut id. */
  queryAvailability(
    shortcuts: readonly { id: string; intents: readonly IntentSpec[] }[],
  ): Promise<Map<string, Availability>>;
  /** One entry per package, sorted by label. */
  getLaunchableApps(): Promise<LaunchableApp[]>;
  /** Resolves to a data URI, or to an empty string when the icon cannot be drawn. */
  getAppIcon(packageName: string): Promise<string>;
}

const DOUBLE_TAP_WINDOW_MS = 700;

function isResultPendingError(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === 'E_ACTIVITY_ALREADY_STARTED';
}

export function createIntentLauncher(
  expoLauncher: ExpoIntentLauncher,
  queryModule: IntentQueryModule,
  clock: Clock,
): IntentLauncher {
  let lastLaunch = { key: '', atMs: 0 };

  function isDoubleTap(candidates: readonly IntentSpec[]): boolean {
    const launch = { key: JSON.stringify(candidates), atMs: clock.getMonotonicMs() };
    if (launch.key === lastLaunch.key && launch.atMs - lastLaunch.atMs < DOUBLE_TAP_WINDOW_MS) return true;
    lastLaunch = launch;
    return false;
  }

  async function startIntent(intent: IntentSpec) {
    if (isAppIntent(intent)) return expoLauncher.openApplication(intent.packageName);
    const { action, ...params } = intent;
    try {
      await expoLauncher.startActivityAsync(action, params);
    } catch (error) {
      // expo-intent-launcher rejects every call until the previous activity has delivered its result.
      if (!isResultPendingError(error)) throw error;
      await queryModule.startActivityWithoutResult(intent);
    }
  }

  return {
    async launchFirstIntent(candidates) {
      if (isDoubleTap(candidates)) return 'ignored';
      for (const intent of candidates) {
        try {
          if (
            intent.action === DEVELOPER_OPTIONS_ACTION &&
            areDeveloperOptionsOff(await queryModule.getDeveloperSetting())
          )
            return 'developer-options-off';
          await startIntent(intent);
          return 'launched';
        } catch {
          // The activity is missing, not exported or protected by a permission: try the next candidate.
        }
      }
      return 'failed';
    },

    async queryAvailability(shortcuts) {
      const intents = shortcuts.flatMap((shortcut) => shortcut.intents);
      const [matchLists, developerSetting] = await Promise.all([
        queryModule.queryActivities(intents),
        queryModule.getDeveloperSetting(),
      ]);
      const matchesByIntent = new Map(intents.map((intent, index) => [intent, matchLists[index]]));
      const getAvailability = (intent: IntentSpec) =>
        getIntentAvailability(intent, matchesByIntent.get(intent) ?? [], developerSetting);
      return new Map(
        shortcuts.map((shortcut) => [
          shortcut.id,
          getBestAvailability(shortcut.intents.map(getAvailability)),
        ]),
      );
    },

    async getLaunchableApps() {
      const activities = await queryModule.getLauncherActivities();
      const appsByPackage = new Map(activities.map((activity) => [activity.packageName, activity]));
      const collator = new Intl.Collator('en-GB');
      return [...appsByPackage.values()].sort((left, right) => collator.compare(left.label, right.label));
    },

    getAppIcon: (packageName) => expoLauncher.getApplicationIconAsync(packageName),
  };
}
