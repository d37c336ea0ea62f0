import type { Category } from '@/lib/live/categories';

export const WIDGET_TYPES = ['battery', 'cpu', 'storage', 'traffic', 'temps'] as const;

export type WidgetType = (typeof WIDGET_TYPES)[number];

interface WidgetDefinition {
  /** The provider's Java class. Renaming it removes the widget from every home screen. */
  providerName: string;
  title: string;
  description: string;
  /** Selects the widget's colour and the Detail screen that a tap opens. */
  category: Category;
}

export const WIDGET_CATALOG: Record<WidgetType, WidgetDefinition> = {
  battery: {
    providerName: 'BatteryWidget',
    title: 'Battery',
    description: 'Level, charge in mAh, temperature and charging status',
    category: 'battery',
  },
  cpu: {
    providerName: 'CpuWidget',
    title: 'CPU',
    description: 'Load on each core and clock speed',
    category: 'cpu',
  },
  storage: {
    providerName: 'StorageWidget',
    title: 'Storage',
    description: 'Free and used internal storage',
    category: 'storage',
  },
  traffic: {
    providerName: 'TrafficWidget',
    title: 'Traffic',
    description: 'Download and upload speed',
    category: 'network',
  },
  temps: {
    providerName: 'TemperaturesWidget',
    title: 'Temperatures',
    description: 'CPU, GPU and battery temperatures',
    category: 'temps',
  },
};

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

/** Two launcher cells by one. */
export const MIN_WIDGET_SIZE: WidgetSize = { width: 110, height: 40 };

export interface PlacedWidget extends WidgetSize {
  widgetId: number;
  type: WidgetType;
}

export interface WidgetConfig {
  widgetId: number;
  type: WidgetType;
  /** ISO 8601. */
  lastUpdate: string;
}
