import { BUILT_IN_SHORTCUTS } from './catalogue';
import { LAUNCHER_CATEGORY, MAIN_ACTION, type IntentSpec } from './intents';

/** An `<intent>` element of the manifest's `<queries>`. */
export interface IntentSignature {
  action: string;
  category?: string;
  scheme?: string;
  mimeType?: string;
}

function getSignature({ action, category, data, type }: IntentSpec): IntentSignature {
  return { action, category, scheme: data?.split(':')[0], mimeType: type };
}

function getSignatureKey(intent: IntentSpec): string {
  return JSON.stringify(getSignature(intent));
}

const BUILT_IN_INTENTS = BUILT_IN_SHORTCUTS.flatMap((shortcut) => shortcut.intents);

// MAIN with LAUNCHER makes every launchable app visible, for custom shortcuts and the app picker.
const IMPLICIT_INTENTS = [
  { action: MAIN_ACTION, category: LAUNCHER_CATEGORY },
  ...BUILT_IN_INTENTS.filter((intent) => intent.packageName === undefined),
];

const SIGNATURES_BY_KEY = new Map(
  IMPLICIT_INTENTS.map((intent) => [getSignatureKey(intent), getSignature(intent)]),
);

export const QUERIED_SIGNATURES = [...SIGNATURES_BY_KEY.values()];

export const QUERIED_PACKAGES = [...new Set(BUILT_IN_INTENTS.flatMap((intent) => intent.packageName ?? []))];

/** False when Android 11 and later may hide the activities that match `intent` from this app. */
export function isIntentQueryable(intent: IntentSpec): boolean {
  const isPackageQueried = intent.packageName !== undefined && QUERIED_PACKAGES.includes(intent.packageName);
  return isPackageQueried || SIGNATURES_BY_KEY.has(getSignatureKey(intent));
}
