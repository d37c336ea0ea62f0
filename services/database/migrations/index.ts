import { CREATE_SAMPLES } from './001-samples';
import { CREATE_RUNS } from './002-runs';
import { CREATE_REPORTS } from './003-reports';
import { CREATE_TEST_RESULTS } from './004-test-results';
import { CREATE_SHORTCUTS } from './005-shortcuts';
import { CREATE_WIDGETS } from './006-widgets';

/** Entry N brings the database to `user_version` N + 1. Never edit a released entry: append one. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SAMPLES,
  CREATE_RUNS,
  CREATE_REPORTS,
  CREATE_TEST_RESULTS,
  CREATE_SHORTCUTS,
  CREATE_WIDGETS,
];
