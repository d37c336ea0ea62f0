export const CREATE_TEST_RESULTS = '';
