export const CREATE_RUNS = '';
