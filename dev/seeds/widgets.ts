import { FakeWidgetHost } from '@/dev/fakes/widgetHost';
import type { Services } from '@/services/createServices';
import { createWidgetTaskHandler } from '@/widgets/widgetTaskHandler';

const UPDATE_AGE_MS = 12 * 60_000;

/** Registers the production task handler with the fake launcher, and places widgets for `populated`. */
export async function seedWidgets(services: Services, scenarios: ReadonlySet<string>) {
  const { widgetHost, widgets, clock } = services;
  if (!(widgetHost instanceof FakeWidgetHost)) return;
  widgetHost.taskHandler = createWidgetTaskHandler(services);
  if (!scenarios.has('populated') || scenarios.has('database-error')) return;

  const lastUpdate = new Date(clock.getWallTimeMs() - UPDATE_AGE_MS).toISOString();
  for (const type of ['battery', 'cpu', 'temps'] as const) {
    const { widgetId } = widgetHost.restoreWidget(type);
    await widgets.saveConfig({ widgetId, type, lastUpdate });
  }
}
