export const CREATE_SAMPLES = '';
