// `summary_json` is the run without its curves. The other columns repeat the fields that queries filter on.
export const CREATE_RUNS = `
  CREATE TABLE runs (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    imported INTEGER NOT NULL,
    workload_version INTEGER NOT NULL,
    started_at_ms INTEGER NOT NULL,
    summary_json TEXT NOT NULL,
    curves_json TEXT
  );
  CREATE INDEX runs_by_time ON runs (started_at_ms, id);
  CREATE INDEX runs_by_kind ON runs (kind, started_at_ms, id);
  CREATE INDEX own_runs_by_kind ON runs (kind, status, started_at_ms, id) WHERE imported = 0
`;
