import type { WidgetCapabilities, WidgetHost } from './widgetHost';

/** The shortest `updatePeriodMillis` that Android honours. */
export const NORMAL_INTERVAL_MS = 1_800_000;
const FAST_INTERVAL_MS = 300_000;

const FAST_REFRESH_KEY = 'widgetFastRefresh';
const PERMISSION_MIN_API_LEVEL = 31;
/** From Android 14 a new install lacks the permission, so holding it shows that the user opted in. */
const DENIED_BY_DEFAULT_MIN_API_LEVEL = 34;

interface ScheduleServices {
  widgetHost: WidgetHost;
  keyValueStore: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
}

export interface WidgetStatus {
  permission: 'granted' | 'denied' | 'notRequired';
  /** True when widgets update at `FAST_INTERVAL_MS`, or will as soon as one is placed. */
  isFastRefreshActive: boolean;
  canPinWidgets: boolean;
}

function getPermission({ apiLevel, canScheduleExactAlarms }: WidgetCapabilities): WidgetStatus['permission'] {
  if (apiLevel < PERMISSION_MIN_API_LEVEL) return 'notRequired';
  return canScheduleExactAlarms ? 'granted' : 'denied';
}

export function saveFastRefreshChoice({ keyValueStore }: ScheduleServices, isEnabled: boolean) {
  return keyValueStore.setItem(FAST_REFRESH_KEY, String(isEnabled));
}

/** Brings the alarm in line with the user's choice and the placed widgets. Idempotent. */
export async function syncRefreshSchedule({
  widgetHost,
  keyValueStore,
}: ScheduleServices): Promise<WidgetStatus> {
  const [capabilities, placedWidgets] = await Promise.all([
    widgetHost.readCapabilities(),
    widgetHost.listPlacedWidgets(),
  ]);
  const storedChoice = await keyValueStore.getItem(FAST_REFRESH_KEY);
  const isEnabled =
    storedChoice === null
      ? capabilities.apiLevel >= DENIED_BY_DEFAULT_MIN_API_LEVEL
      : storedChoice === 'true';
  // The interval is stored even without the permission, so that a grant starts the alarm while the app is closed.
  await widgetHost.setAlarmInterval(isEnabled && placedWidgets.length > 0 ? FAST_INTERVAL_MS : 0);
  return {
    permission: getPermission(capabilities),
    isFastRefreshActive: isEnabled && capabilities.canScheduleExactAlarms,
    canPinWidgets: capabilities.canPinWidgets,
  };
}
