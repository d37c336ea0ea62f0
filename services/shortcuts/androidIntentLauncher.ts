import type { IntentLauncher } from './intentLauncher';

export function createAndroidIntentLauncher(): IntentLauncher {
  return {};
}
