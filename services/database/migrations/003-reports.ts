export const CREATE_REPORTS = '';
