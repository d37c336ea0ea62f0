import type { PlacedWidget, WidgetType } from './widgetCatalog';

export interface WidgetCapabilities {
  apiLevel: number;
  /** Always true below API level 31, which has no such permission. */
  canScheduleExactAlarms: boolean;
  canPinWidgets: boolean;
}

/** The `WidgetAlarm` native module. */
export interface WidgetAlarm {
  readCapabilities(): Promise<WidgetCapabilities>;
  /**
   * Stores the alarm's interval; 0 cancels the alarm. The alarm runs only while exact alarms are allowed.
   * Repeating a call does not postpone the next alarm.
   */
  setAlarmInterval(intervalMs: number): Promise<void>;
  /** Starts the widget task for every placed widget. */
  requestUpdates(): Promise<void>;
}

/** The launcher and the alarm scheduler. */
export interface WidgetHost extends WidgetAlarm {
  listPlacedWidgets(): Promise<PlacedWidget[]>;
  /** Resolves to true if the launcher shows its prompt, which the user can still decline. */
  requestPin(type: WidgetType): Promise<boolean>;
  /** Opens the system page for the exact-alarm permission. It may resolve only when the user returns. */
  openPermissionPage(): Promise<void>;
}
