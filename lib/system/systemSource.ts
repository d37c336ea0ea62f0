import type { SectionName, Sections } from './emptySections';
import type { Snapshot } from './snapshot';
import type { IgnoredZone } from './thermalZones';

/** One read function per section. It never rejects, but a read that hangs natively never settles. */
export type SectionReaders = { [Name in SectionName]: () => Promise<Sections[Name]> };

export interface HardwarePresence {
  hasTorch: boolean;
  hasVibrator: boolean;
}

/**
 * Device data. No method rejects or hangs: an unreadable or timed-out source gives null values.
 * A method that returns a rate reads twice with its own baseline, so callers never affect each other.
 */
export interface SystemSource {
  /** Takes 1 s where /proc/stat is readable. */
  readCpu(): Promise<Snapshot['cpu']>;
  readRam(): Promise<Snapshot['ram']>;
  readBattery(): Promise<Snapshot['battery']>;
  readDisplay(): Promise<Snapshot['display']>;
  readStorage(): Promise<Snapshot['storage']>;
  readTemps(): Promise<Snapshot['temps']>;
  /** Takes about 2 s where the traffic counters are readable. */
  readNetwork(): Promise<Snapshot['net']>;
  readSystem(): Promise<Snapshot['system']>;
  /** Every section, with valid load and rates. Takes about 2 s. */
  readSnapshot(): Promise<Snapshot>;
  readHardwarePresence(): Promise<HardwarePresence>;
  readIgnoredZones(): Promise<IgnoredZone[]>;
  /** For periodic reading: each rate covers the time since an earlier call on the same readers. */
  createSectionReaders(): SectionReaders;
}
