// Built-in shortcuts live in code. `shortcut_choices` refers to built-in and custom shortcuts by id.
export const CREATE_SHORTCUTS = `
  CREATE TABLE custom_shortcuts (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    category TEXT NOT NULL,
    action TEXT NOT NULL,
    package_name TEXT
  );
  CREATE TABLE shortcut_choices (
    shortcut_id TEXT NOT NULL,
    choice TEXT NOT NULL,
    PRIMARY KEY (shortcut_id, choice)
  )
`;
