import type { Clock } from '@/lib/platform/clock';
import { EMPTY_SECTIONS, SECTION_NAMES, type SectionName, type Sections } from '@/lib/system/emptySections';
import type { SectionReaders } from '@/lib/system/systemSource';

import { isDeepEqual } from './isDeepEqual';

const MAX_VALUE_AGE_MS = 10_000;

/** The last value of each section, read with at most one read in flight per section. */
export function createSectionCache(clock: Clock) {
  const values = { ...EMPTY_SECTIONS };
  const readStartsMs = new Map<SectionName, number>();
  const pendingReads = new Map<SectionName, { generation: number; completion: Promise<void> }>();
  /** Incremented by `invalidateSections`. The result of an earlier generation's read is discarded. */
  let currentGeneration = 0;

  async function readSection<Name extends SectionName>(
    readers: SectionReaders,
    name: Name,
    generation: number,
  ) {
    const earlierRead = pendingReads.get(name);
    if (earlierRead) await earlierRead.completion;
    if (generation !== currentGeneration) return;
    const startMs = clock.getMonotonicMs();
    const value = await readers[name]();
    if (generation !== currentGeneration) return;
    // An unchanged section keeps its identity, so its subscribers do not render again.
    if (!isDeepEqual(values[name], value)) values[name] = value;
    readStartsMs.set(name, startMs);
    pendingReads.delete(name);
  }

  return {
    /** Reads each section that has no current read in flight, and resolves when those reads have finished. */
    async refreshSections(readers: SectionReaders): Promise<void> {
      const generation = currentGeneration;
      const idleNames = SECTION_NAMES.filter((name) => pendingReads.get(name)?.generation !== generation);
      const completions = idleNames.map((name) => {
        const completion = readSection(readers, name, generation);
        pendingReads.set(name, { generation, completion });
        return completion;
      });
      await Promise.all(completions);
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
      currentGeneration += 1;
      readStartsMs.clear();
    },
  };
}
