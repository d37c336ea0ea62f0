import type { Observation } from '@/lib/hardwareTests/observation';

import type { TestPageProps } from './TestPage';

/** A stage is the part of a test that exercises the hardware, between the instructions and the verdict. */
export interface StageProps extends TestPageProps {
  /** From the preceding attempt, when the user repeats or resumes the test. */
  previousObservation: Observation;
  onFinish: (observation: Observation) => void;
}
