/** In display order. Custom shortcuts store these values. */
export const SHORTCUT_CATEGORIES = ['Settings', 'Developer', 'Network', 'Apps', 'Folders', 'Tools'] as const;

export type ShortcutCategory = (typeof SHORTCUT_CATEGORIES)[number];
