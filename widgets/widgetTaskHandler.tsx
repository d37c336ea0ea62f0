import type { WidgetTaskHandler, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { getIsoTimestamp, waitForDuration } from '@/lib/platform/clock';
import { EMPTY_SECTIONS } from '@/lib/system/emptySections';
import type { SystemSource } from '@/lib/system/systemSource';
import { syncRefreshSchedule } from '@/lib/widgets/refreshSchedule';
import { WIDGET_CATALOG, WIDGET_TYPES, type WidgetSize, type WidgetType } from '@/lib/widgets/widgetCatalog';
import { getWidgetContent, type WidgetSections } from '@/lib/widgets/widgetContent';
import type { Services } from '@/services/createServices';

import { WidgetView, type WidgetReading } from './WidgetView';

/** Starting the process raises the CPU's clock speed and temperature, and waking the phone starts other apps' traffic. */
const STARTUP_DELAY_MS = 3000;
const DELAYED_TYPES: readonly WidgetType[] = ['cpu', 'temps', 'traffic'];

const SECTION_READERS: Record<WidgetType, (source: SystemSource) => Promise<Partial<WidgetSections>>> = {
  battery: async (source) => ({ battery: await source.readBattery() }),
  cpu: async (source) => ({ cpu: await source.readCpu() }),
  storage: async (source) => ({ storage: await source.readStorage() }),
  traffic: async (source) => ({ net: await source.readNetwork() }),
  temps: async (source) => ({ temps: await source.readTemps(), battery: await source.readBattery() }),
};

async function takeReading(
  { systemSource, settings, clock }: Services,
  type: WidgetType,
): Promise<WidgetReading> {
  if (DELAYED_TYPES.includes(type)) await waitForDuration(STARTUP_DELAY_MS);
  const sections = { ...EMPTY_SECTIONS, ...(await SECTION_READERS[type](systemSource)) };
  const { tempUnit } = await settings.loadSettings();
  return { content: getWidgetContent(type, sections, tempUnit), takenAt: getIsoTimestamp(clock) };
}

function createViews(type: WidgetType, size: WidgetSize, reading: WidgetReading | null) {
  return {
    light: <WidgetView type={type} size={size} scheme="light" reading={reading} />,
    dark: <WidgetView type={type} size={size} scheme="dark" reading={reading} />,
  };
}

async function updateWidget(
  services: Services,
  { widgetInfo, widgetAction, renderWidget }: WidgetTaskHandlerProps,
) {
  const { widgetId, widgetName } = widgetInfo;
  const type = WIDGET_TYPES.find((candidate) => WIDGET_CATALOG[candidate].providerName === widgetName);
  if (!type) throw new Error(`widgetName ${widgetName} is not in WIDGET_CATALOG`);

  // A new widget is blank and a resized one is cropped, so neither can wait for a delayed reading.
  if (widgetAction !== 'WIDGET_UPDATE' && DELAYED_TYPES.includes(type)) {
    renderWidget(createViews(type, widgetInfo, null));
  }
  const reading = await takeReading(services, type);

  // The widget may have been resized or removed since the task was queued.
  const placedWidgets = await services.widgetHost.listPlacedWidgets();
  const widget = placedWidgets.find((candidate) => candidate.widgetId === widgetId);
  if (!widget) return;
  renderWidget(createViews(type, widget, reading));
  await services.widgets.saveConfig({ widgetId, type, lastUpdate: reading.takenAt });
}

/** Runs headless, or inside the open app's runtime, so it must start no launch work. */
export function createWidgetTaskHandler(services: Services): WidgetTaskHandler {
  return async function handleWidgetTask(task) {
    const outcomes = await Promise.allSettled([
      syncRefreshSchedule(services),
      task.widgetAction === 'WIDGET_DELETED'
        ? services.widgets.deleteConfig(task.widgetInfo.widgetId)
        : updateWidget(services, task),
    ]);
    // React Native never finishes a headless task that rejects: it would run until its 30 s timeout.
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected') console.warn(`${task.widgetAction} failed`, outcome.reason);
    }
  };
}
