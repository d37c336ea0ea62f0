// Clustered on (kind, ts): a chart's query is one range scan, and the table needs no second index.
export const CREATE_SAMPLES = `
  CREATE TABLE samples (
    kind TEXT NOT NULL,
    ts INTEGER NOT NULL,
    value REAL NOT NULL,
    PRIMARY KEY (kind, ts)
  ) WITHOUT ROWID;
`;
