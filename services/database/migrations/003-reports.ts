// `json` is the whole report file. It is the last column, so the list query does not read its pages.
export const CREATE_REPORTS = `
  CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    created_at TEXT NOT NULL,
    sections TEXT NOT NULL,
    json TEXT NOT NULL
  )
`;
