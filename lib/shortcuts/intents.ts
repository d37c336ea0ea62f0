export const MAIN_ACTION = 'android.intent.action.MAIN';
export const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';
export const DEVELOPER_OPTIONS_ACTION = 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS';

const SETTINGS_PACKAGE = 'com.android.settings';

/** An Android intent. `packageName` without `className` means the launcher activity of that app. */
export interface IntentSpec {
  action: string;
  category?: string;
  data?: string;
  type?: string;
  packageName?: string;
  className?: string;
}

/** An activity that matches an intent, as the package manager reports it. */
export interface ActivityMatch {
  isEnabled: boolean;
  isExported: boolean;
  /** False when the activity requires a permission that this app does not hold. */
  hasPermission: boolean;
}

export interface LaunchableApp {
  packageName: string;
  label: string;
}

export interface DeveloperSetting {
  /** `Settings.Global.DEVELOPMENT_SETTINGS_ENABLED`. */
  value: number;
  apiLevel: number;
}

/** Uses the MAIN action, because Android 13 can block an explicit intent that matches no filter of its target. */
export function createComponentIntent(packageName: string, className: string): IntentSpec {
  return { action: MAIN_ACTION, packageName, className };
}

export function createSettingsIntent(simpleClassName: string): IntentSpec {
  return createComponentIntent(SETTINGS_PACKAGE, `${SETTINGS_PACKAGE}.${simpleClassName}`);
}

export function createAppIntent(packageName: string): IntentSpec {
  return { action: MAIN_ACTION, category: LAUNCHER_CATEGORY, packageName };
}

export function isAppIntent(intent: IntentSpec): intent is IntentSpec & { packageName: string } {
  return intent.packageName !== undefined && intent.className === undefined;
}
