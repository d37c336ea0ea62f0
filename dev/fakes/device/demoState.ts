import type {
  DeviceModule,
  RawBattery,
  RawBuild,
  RawDisplay,
  RawInterface,
  RawMemory,
  RawTraffic,
  RawVolume,
} from '@/lib/system/deviceModule';

export type DeviceMethod = keyof DeviceModule;

/** Raw state of the fake. A test can change any field; the next read reflects it. */
export interface FakeDeviceState {
  /** Fixed content by path. It replaces the generated content; null makes the file unreadable. */
  files: Record<string, string | null>;
  /** Base `temp` value by zone type, in index order; null is unreadable. The set of types is read once. */
  zones: Record<string, number | null>;
  /** Set to false to stop the small variation that is added to zones, battery current and memory. */
  hasNoise: boolean;
  /** Holds every core at this fraction (0 to 1) of its load and frequency range. Null lets them vary. */
  cpuUtilisation: number | null;
  battery: RawBattery;
  memory: RawMemory;
  volumes: [RawVolume, ...RawVolume[]];
  /** Counters that are set here replace the generated ones. */
  traffic: RawTraffic;
  interfaces: RawInterface[] | null;
  display: RawDisplay;
  build: RawBuild;
  thermalStatus: number | null;
  hasTorch: boolean;
  hasVibrator: boolean;
  /** Makes a method reject or never settle. */
  faults: Partial<Record<DeviceMethod, 'throw' | 'hang'>>;
  readCounts: Partial<Record<DeviceMethod, number>>;
  totalReadCount: number;
}

const GIBIBYTE = 2 ** 30;

function createHealthyState(): FakeDeviceState {
  return {
    files: {},
    zones: {
      'cpu-0-0': 38_400,
      'cpu-0-1': 38_900,
      'cpu-1-0': 40_300,
      'cpu-1-1': 40_800,
      'cpu-2-0': 41_900,
      'gpuss-0': 36_700,
      battery: 30_400,
      'skin-therm': 31_200,
      'modem-0': 34_500,
      charger_therm: 32_600,
      ddr: 36_100,
      soc: 78,
      vbat: 4080,
      'cpu-hw-trip-0': 95_000,
      sdr0: -273_000,
    },
    hasNoise: true,
    cpuUtilisation: null,
    battery: {
      present: true,
      level: 78,
      scale: 100,
      status: 3,
      health: 2,
      plugged: 0,
      voltage: 4080,
      temperature: 304,
      technology: 'Li-ion',
      cycleCount: 214,
      chargeCounter: 3_666_000,
      currentNow: -412_000,
      powerSaveMode: false,
    },
    memory: { totalBytes: 7.5 * GIBIBYTE, availableBytes: 3.25 * GIBIBYTE, lowMemory: false },
    volumes: [{ totalBytes: 118e9, availableBytes: 46.3e9, isRemovable: false }],
    traffic: { hasActiveNetwork: true, transports: [1] },
    interfaces: null,
    display: {
      widthPx: 1080,
      heightPx: 2400,
      densityDpi: 420,
      refreshHz: 120.00001,
      modes: [60, 90, 120.00001].map((refreshHz) => ({ widthPx: 1080, heightPx: 2400, refreshHz })),
      hdrTypes: [2, 3, 4],
    },
    build: {
      manufacturer: 'Demo',
      model: 'Demo phone',
      osVersion: '15',
      apiLevel: 35,
      securityPatch: '2026-12-01',
      kernelVersion: '6.1.99-android14-11',
      buildId: 'DEMO.261201.004',
      socManufacturer: 'Demo',
      socModel: 'Demo D8',
      hardware: 'demo',
      abi: 'arm64-v8a',
      processorCount: 8,
    },
    thermalStatus: 0,
    hasTorch: true,
    hasVibrator: true,
    faults: {},
    readCounts: {},
    totalReadCount: 0,
  };
}

function setBatteryTemperature(state: FakeDeviceState, tenthsC: number) {
  state.battery.temperature = tenthsC;
  state.zones.battery = tenthsC * 100;
}

function heatChipZones(state: FakeDeviceState, increase: number) {
  for (const [zoneType, value] of Object.entries(state.zones)) {
    if (value !== null && /^(cpu-\d|gpuss|ddr)/.test(zoneType)) state.zones[zoneType] = value + increase;
  }
}

function createManyZones(): Record<string, number> {
  const prefixes = [
    'cpu-0',
    'cpu-1',
    'cpuss',
    'gpuss',
    'mdmss',
    'nsphvx',
    'camera',
    'sys-therm',
    'pmic',
    'skin',
  ];
  return Object.fromEntries(
    prefixes.flatMap((prefix, prefixIndex) =>
      Array.from({ length: 10 }, (_, index) => [
        `${prefix}-${index}`,
        41_500 - prefixIndex * 1100 + index * 130,
      ]),
    ),
  );
}

const SCENARIOS: Record<string, (state: FakeDeviceState) => void> = {
  'many-sensors': (state) => {
    state.zones = createManyZones();
  },
  restricted: (state) => {
    state.battery = {
      present: true,
      level: 78,
      scale: 100,
      status: 3,
      plugged: 0,
      chargeCounter: -(2 ** 31),
    };
    state.traffic = { rxBytes: -1, txBytes: -1 };
    state.display = { widthPx: 1080, heightPx: 2400, densityDpi: 420, refreshHz: 60 };
    state.build = {
      manufacturer: 'Demo',
      model: 'Demo phone',
      osVersion: '15',
      apiLevel: 35,
      processorCount: 8,
    };
    state.thermalStatus = null;
  },
  overheating: (state) => {
    heatChipZones(state, 55_000);
    setBatteryTemperature(state, 512);
    state.zones['skin-therm'] = 48_600;
    state.battery.health = 3;
    state.thermalStatus = 4;
  },
  findings: (state) => {
    heatChipZones(state, 32_000);
    setBatteryTemperature(state, 463);
    state.zones['skin-therm'] = 43_100;
    state.memory = { ...state.memory, availableBytes: 0.3 * GIBIBYTE, lowMemory: true };
    state.volumes[0].availableBytes = 2.4e9;
    state.thermalStatus = 2;
  },
  charging: (state) => {
    state.battery = { ...state.battery, status: 2, plugged: 1, currentNow: 1_850_000 };
  },
  'low-battery': (state) => {
    state.battery = {
      ...state.battery,
      level: 9,
      voltage: 3620,
      chargeCounter: 423_000,
      powerSaveMode: true,
    };
  },
  'low-storage': (state) => {
    state.volumes[0].availableBytes = 380e6;
  },
  'no-torch': (state) => {
    state.hasTorch = false;
  },
  'no-vibrator': (state) => {
    state.hasVibrator = false;
  },
};

export function createDemoState(scenarios: ReadonlySet<string>): FakeDeviceState {
  const state = createHealthyState();
  for (const [name, applyScenario] of Object.entries(SCENARIOS)) {
    if (scenarios.has(name)) applyScenario(state);
  }
  return state;
}
