import { restrictLineBreaks } from './fields';

test('joined values can wrap only after the middle dot', () => {
  expect(restrictLineBreaks('39 % · 954 MHz')).toBe('39\u00a0%\u00a0· 954\u00a0MHz');
});

test('a single value keeps its spaces, so that large text can still wrap', () => {
  expect(restrictLineBreaks('4.3 of 7.5 GB')).toBe('4.3 of 7.5 GB');
});
