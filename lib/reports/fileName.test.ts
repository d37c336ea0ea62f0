import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { createReportFileName } from './fileName';

const createdAt = new Date(2027, 0, 5, 10, 0, 30).toISOString();

test.each([
  ['Ticket 4821: warm', 'coregauge-ticket-4821-warm-20270105-100030.pdf'],
  ['<img src=x> ../"a"', 'coregauge-img-src-x-a-20270105-100030.pdf'],
  ['电池 बैटरी', 'coregauge-电池-बैटरी-20270105-100030.pdf'],
  ['🔥', 'coregauge-20270105-100030.pdf'],
])('the title %s gives %s', (title, fileName) => {
  expect(createReportFileName({ title, createdAt }, 'pdf')).toBe(fileName);
});

test('any title gives one path segment without reserved characters', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (title) => {
      expect(createReportFileName({ title, createdAt }, 'json')).toMatch(/^[^\\/:*?"<>|%#.\s]+\.json$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the longest title stays within 255 bytes', () => {
  expect(
    Buffer.byteLength(createReportFileName({ title: '𠮷'.repeat(80), createdAt }, 'json')),
  ).toBeLessThanOrEqual(255);
});
