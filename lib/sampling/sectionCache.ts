import type { Clock } from '@/lib/platform/clock';
import { EMPTY_SECTIONS, SECTION_NAMES, type SectionName, type Sections } from '@/lib/system/emptySections';
import type { SectionReaders } from '@/lib/system/systemSource';

import { isDeepEqual } from './isDeepEqual';

const MAX_VALUE_AGE_MS = 10_000;

/** The last value of each section, read with at most one read in flight per section. */
export function createSectionCache(clock: Clock) {
  const pendingNames = new Set<SectionName>();
  const values = { ...EMPTY_SECTIONS };
  let readStartsMs = new Map<SectionName, number>();

  async function refreshSection<Name extends SectionName>(readers: SectionReaders, name: Name) {
    // Captured now, so that a read which outlives `invalidateSections` does not make its value current.
    const currentReadStartsMs = readStartsMs;
    const startMs = clock.getMonotonicMs();
    pendingNames.add(name);
    const value = await readers[name]();
    pendingNames.delete(name);
    // An unchanged section keeps its identity, so its subscribers do not render again.
    if (!isDeepEqual(values[name], value)) values[name] = value;
    currentReadStartsMs.set(name, startMs);
  }

  return {
    /** Reads each section that has no read in flight, and resolves when those reads have finished. */
    async refreshSections(readers: SectionReaders): Promise<void> {
      const idleNames = SECTION_NAMES.filter((name) => !pendingNames.has(name));
      await Promise.all(idleNames.map((name) => refreshSection(readers, name)));
    },
    /** A section with no value from the last MAX_VALUE_AGE_MS is empty. */
    getSections(): Sections {
      const nowMs = clock.getMonotonicMs();
      const sections = { ...values };
      for (const name of SECTION_NAMES) {
        const ageMs = nowMs - (readStartsMs.get(name) ?? -Infinity);
        if (ageMs > MAX_VALUE_AGE_MS) Object.assign(sections, { [name]: EMPTY_SECTIONS[name] });
      }
      return sections;
    },
    invalidateSections(): void {
      readStartsMs = new Map();
    },
  };
}
