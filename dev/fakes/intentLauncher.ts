import type { IntentLauncher } from '@/services/shortcuts/intentLauncher';

export function createFakeIntentLauncher(_scenarios: ReadonlySet<string>): IntentLauncher {
  return {};
}
