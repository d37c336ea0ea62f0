export const CREATE_WIDGETS = '';
