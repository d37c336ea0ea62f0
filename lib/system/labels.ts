import { NOT_AVAILABLE } from '@/lib/format/quantities';

import type { Battery, Network, SensorGroup, ThermalStatus } from './snapshot';

export { getSensorLabel } from './sensorNames';

function createLabelGetter<Key extends string>(labels: Record<Key, string>) {
  return (key: Key | null | undefined): string => (key ? labels[key] : NOT_AVAILABLE);
}

export const getBatteryStatusLabel = createLabelGetter<Battery['status']>({
  charging: 'Charging',
  discharging: 'Discharging',
  full: 'Full',
  not_charging: 'Not charging',
  unknown: NOT_AVAILABLE,
});

export const getBatteryHealthLabel = createLabelGetter<NonNullable<Battery['health']>>({
  good: 'Good',
  overheat: 'Overheated',
  dead: 'Dead',
  overvoltage: 'Over voltage',
  failure: 'Failure',
  cold: 'Too cold',
});

export const getPowerSourceLabel = createLabelGetter<NonNullable<Battery['powerSource']>>({
  battery: 'Battery',
  ac: 'Mains charger',
  usb: 'USB',
  wireless: 'Wireless charger',
  dock: 'Dock',
});

export const getNetworkTypeLabel = createLabelGetter<NonNullable<Network['type']>>({
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  ethernet: 'Ethernet',
  bluetooth: 'Bluetooth',
  vpn: 'VPN',
  other: 'Other',
  none: 'Offline',
});

export const getThermalStatusLabel = createLabelGetter<ThermalStatus>({
  none: 'Normal',
  light: 'Light throttling',
  moderate: 'Moderate throttling',
  severe: 'Severe throttling',
  critical: 'Critical',
  emergency: 'Emergency',
  shutdown: 'Shutting down',
});

export const getSensorGroupLabel = createLabelGetter<SensorGroup>({
  cpu: 'CPU',
  gpu: 'GPU',
  battery: 'Battery',
  surface: 'Surface',
  modem: 'Modem and radio',
  power: 'Power and charging',
  other: 'Other',
});
