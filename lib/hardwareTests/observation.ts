import type { TouchGrid } from './touchGrid';

/** What the app itself measured in a test. The verdict is always the user's. */
export interface Observation {
  /** Pre-fills the note, so that the measurement reaches reports. Empty when nothing was measured. */
  summary: string;
  grid?: TouchGrid;
}

export const NO_OBSERVATION: Observation = { summary: '' };

export const STOPPED_EARLY: Observation = { summary: 'Stopped before the end.' };
