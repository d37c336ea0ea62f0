export const CREATE_SHORTCUTS = '';
