import {
  DEVELOPER_OPTIONS_ACTION,
  isAppIntent,
  type ActivityMatch,
  type DeveloperSetting,
  type IntentSpec,
} from './intents';
import { isIntentQueryable } from './manifestQueries';

/** In order of precedence: a shortcut takes the first value that any of its candidates has. */
const AVAILABILITIES = [
  'available',
  'developer-options-off',
  'restricted',
  'disabled',
  'not-installed',
  'not-found',
] as const;

export type Availability = (typeof AVAILABILITIES)[number];

/** From this API level the developer setting can read 0 for every third-party app. */
const DEVELOPER_SETTING_REDACTED_API_LEVEL = 37;

export function areDeveloperOptionsOff({ value, apiLevel }: DeveloperSetting): boolean {
  return value === 0 && apiLevel < DEVELOPER_SETTING_REDACTED_API_LEVEL;
}

export function getIntentAvailability(
  intent: IntentSpec,
  matches: readonly ActivityMatch[],
  developerSetting: DeveloperSetting,
): Availability {
  if (intent.action === DEVELOPER_OPTIONS_ACTION && areDeveloperOptionsOff(developerSetting))
    return 'developer-options-off';
  // Launching needs no package visibility, so an activity that the query cannot see may still open.
  if (!isIntentQueryable(intent)) return 'available';
  if (matches.length === 0) return isAppIntent(intent) ? 'not-installed' : 'not-found';
  const enabledMatches = matches.filter((match) => match.isEnabled);
  if (enabledMatches.length === 0) return 'disabled';
  return enabledMatches.some((match) => match.isExported && match.hasPermission) ? 'available' : 'restricted';
}

export function getBestAvailability(candidateAvailabilities: readonly Availability[]): Availability {
  return AVAILABILITIES.find((availability) => candidateAvailabilities.includes(availability)) ?? 'not-found';
}

/** `label` fits a list row; `explanation` is a full sentence. */
export const UNAVAILABLE_TEXTS: Record<
  Exclude<Availability, 'available'>,
  { label: string; explanation: string }
> = {
  'developer-options-off': {
    label: 'Developer options off',
    explanation: 'Developer options are off. Tap the shortcut to see how to turn them on.',
  },
  restricted: {
    label: 'Locked by the system',
    explanation: 'This device doesn’t let other apps open this page.',
  },
  disabled: { label: 'Switched off', explanation: 'This page or app is switched off on this device.' },
  'not-installed': {
    label: 'App not installed',
    explanation: 'This app isn’t installed, or has no screen to open.',
  },
  'not-found': { label: 'Not on this device', explanation: 'This device doesn’t have this page.' },
};
