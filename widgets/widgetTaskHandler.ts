import type { WidgetTaskHandler } from 'react-native-android-widget';

import type { Services } from '@/services/createServices';

export function createWidgetTaskHandler(_services: Services): WidgetTaskHandler {
  return async () => undefined;
}
