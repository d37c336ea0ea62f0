import type {
  WidgetRepresentation,
  WidgetTaskHandler,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { NORMAL_INTERVAL_MS } from '@/lib/widgets/refreshSchedule';
import {
  WIDGET_CATALOG,
  type PlacedWidget,
  type WidgetSize,
  type WidgetType,
} from '@/lib/widgets/widgetCatalog';
import type { WidgetCapabilities, WidgetHost } from '@/lib/widgets/widgetHost';

const DEFAULT_SIZE = { width: 276, height: 102 };
const SCREEN_INFO = { screenWidthDp: 412, screenHeightDp: 915, density: 2.625, densityDpi: 420 };

/** Without a scenario the phone is a new install on Android 15, where the permission is denied. */
const CAPABILITY_SCENARIOS: Record<string, Partial<WidgetCapabilities>> = {
  'alarm-granted': { canScheduleExactAlarms: true },
  'alarm-pre-granted': { apiLevel: 33, canScheduleExactAlarms: true },
  'alarm-revoked': { apiLevel: 33 },
  'alarm-not-required': { apiLevel: 30, canScheduleExactAlarms: true },
  'no-pinning': { canPinWidgets: false },
};

/** A launcher and an alarm scheduler on the global timers. */
export class FakeWidgetHost implements WidgetHost {
  taskHandler: WidgetTaskHandler = async () => undefined;
  /** What each widget shows, by widget id. */
  readonly drawings = new Map<number, WidgetRepresentation>();

  private readonly capabilities = { apiLevel: 35, canScheduleExactAlarms: false, canPinWidgets: true };
  private readonly widgets = new Map<number, PlacedWidget>();
  private readonly isFailing: boolean;
  private nextWidgetId = 1;
  private alarmIntervalMs = 0;
  private alarmTimer?: ReturnType<typeof setTimeout>;
  private periodicTimer?: ReturnType<typeof setInterval>;

  constructor(scenarios: ReadonlySet<string>) {
    for (const name of scenarios) Object.assign(this.capabilities, CAPABILITY_SCENARIOS[name]);
    this.isFailing = scenarios.has('widget-host-error');
  }

  async readCapabilities() {
    return { ...this.capabilities };
  }

  async listPlacedWidgets() {
    if (this.isFailing) throw new Error('Injected fault in listPlacedWidgets');
    return [...this.widgets.values()];
  }

  async setAlarmInterval(intervalMs: number) {
    this.alarmIntervalMs = intervalMs;
    this.scheduleNextAlarm();
  }

  async requestUpdates() {
    for (const widget of this.widgets.values()) this.startTask(widget, 'WIDGET_UPDATE');
  }

  async requestPin(type: WidgetType) {
    if (this.isFailing || !this.capabilities.canPinWidgets) return false;
    this.addWidget(type);
    return true;
  }

  /** Acts as a user who flips the switch on the system page and returns. */
  async openPermissionPage() {
    this.setPermission(!this.capabilities.canScheduleExactAlarms);
  }

  setPermission(isGranted: boolean) {
    this.capabilities.canScheduleExactAlarms = isGranted;
    // A grant is broadcast to the receiver. A revocation only deletes the alarm.
    if (isGranted) this.receiveBroadcast();
    else this.scheduleNextAlarm();
  }

  isAlarmScheduled() {
    return this.alarmTimer !== undefined;
  }

  /** Places a widget as if it dated from before this launch: no task or timer starts. */
  restoreWidget(type: WidgetType): PlacedWidget {
    const widget = { widgetId: this.nextWidgetId++, type, ...DEFAULT_SIZE };
    this.widgets.set(widget.widgetId, widget);
    return widget;
  }

  addWidget(type: WidgetType): PlacedWidget {
    const widget = this.restoreWidget(type);
    this.periodicTimer ??= setInterval(() => void this.requestUpdates(), NORMAL_INTERVAL_MS);
    this.startTask(widget, 'WIDGET_ADDED');
    return widget;
  }

  resizeWidget(widget: PlacedWidget, size: WidgetSize) {
    const resizedWidget = { ...widget, ...size };
    this.widgets.set(widget.widgetId, resizedWidget);
    this.startTask(resizedWidget, 'WIDGET_RESIZED');
  }

  removeWidget(widget: PlacedWidget) {
    this.widgets.delete(widget.widgetId);
    this.startTask(widget, 'WIDGET_DELETED');
  }

  private receiveBroadcast() {
    this.scheduleNextAlarm();
    void this.requestUpdates();
  }

  private scheduleNextAlarm() {
    clearTimeout(this.alarmTimer);
    this.alarmTimer = undefined;
    if (this.alarmIntervalMs === 0 || !this.capabilities.canScheduleExactAlarms) return;
    const delayMs = this.alarmIntervalMs - (Date.now() % this.alarmIntervalMs);
    this.alarmTimer = setTimeout(() => this.receiveBroadcast(), delayMs);
  }

  private startTask(
    { widgetId, type, width, height }: PlacedWidget,
    widgetAction: WidgetTaskHandlerProps['widgetAction'],
  ) {
    void this.taskHandler({
      widgetAction,
      widgetInfo: {
        widgetId,
        widgetName: WIDGET_CATALOG[type].providerName,
        width,
        height,
        screenInfo: SCREEN_INFO,
      },
      renderWidget: (drawing) => void this.drawings.set(widgetId, drawing),
    });
  }
}

export function createFakeWidgetHost(scenarios: ReadonlySet<string>) {
  return new FakeWidgetHost(scenarios);
}
