import type { WidgetHost } from './widgetHost';

export function createAndroidWidgetHost(): WidgetHost {
  return {};
}
