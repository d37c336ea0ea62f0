import type { BenchmarkEngine } from '@/lib/benchmark/engine';
import type { AppLifecycle } from '@/lib/platform/appLifecycle';
import type { Clock } from '@/lib/platform/clock';
import type { DeviceModule } from '@/lib/system/deviceModule';
import type { WidgetHost } from '@/lib/widgets/widgetHost';
import type { SqlDriver } from '@/services/database/sqlDriver';
import type { FileExchange } from '@/services/files/fileExchange';
import type { HardwareControls } from '@/services/hardware/hardwareControls';
import type { IntentLauncher } from '@/services/shortcuts/intentLauncher';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

/** Everything that touches Android. Each entry point supplies one; the rest of the app is shared. */
export interface Platform {
  appLifecycle: AppLifecycle;
  benchmarkEngine: BenchmarkEngine;
  clock: Clock;
  deviceModule: DeviceModule;
  files: FileExchange;
  hardware: HardwareControls;
  intents: IntentLauncher;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  sqlDriver: SqlDriver;
  widgetHost: WidgetHost;
  copyText(text: string): Promise<void>;
  /** Returns a random UUID. */
  createId(): string;
  playLongPressHaptic(): void;
  restartApp(): void;
}
