export const CREATE_WIDGETS = `
  CREATE TABLE widgets (
    widget_id INTEGER PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    last_update TEXT NOT NULL
  )
`;
