import * as ExpoIntentLauncher from 'expo-intent-launcher';

import { systemClock } from '@/lib/platform/clock';
import { loadIntentQueryModule } from '@/modules/device-system/intentQuery';

import { createIntentLauncher, type IntentLauncher } from './intentLauncher';

export function createAndroidIntentLauncher(): IntentLauncher {
  return createIntentLauncher(ExpoIntentLauncher, loadIntentQueryModule(), systemClock);
}
