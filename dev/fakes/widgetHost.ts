import type { WidgetHost } from '@/services/widgets/widgetHost';

export function createFakeWidgetHost(_scenarios: ReadonlySet<string>): WidgetHost {
  return {};
}
