import {
  type CurrentCalibration,
  currentCalibrationSchema,
  INITIAL_CALIBRATION,
} from '@/lib/system/batteryCurrent';
import type { KeyValueStore } from '@/services/platform/platform';

const CALIBRATION_KEY = 'batteryCurrentCalibration';

/** Neither method rejects: without a stored calibration, the converter detects it again. */
export function createCalibrationRepository(store: KeyValueStore) {
  return {
    loadCalibration: (): Promise<CurrentCalibration> =>
      store
        .getItem(CALIBRATION_KEY)
        .then((json) => currentCalibrationSchema.parse(JSON.parse(json ?? 'null')))
        .catch(() => INITIAL_CALIBRATION),
    saveCalibration: (calibration: CurrentCalibration) =>
      store.setItem(CALIBRATION_KEY, JSON.stringify(calibration)).catch(() => undefined),
  };
}

export type CalibrationRepository = ReturnType<typeof createCalibrationRepository>;
