// Results are ordered by `sequence`, not by `at`: a phone on a repair bench often has a wrong clock.
export const CREATE_TEST_RESULTS = `
  CREATE TABLE test_results (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    test TEXT NOT NULL,
    result TEXT NOT NULL,
    note TEXT NOT NULL,
    at TEXT NOT NULL
  );
  CREATE INDEX test_results_by_test ON test_results (test, sequence)
`;
