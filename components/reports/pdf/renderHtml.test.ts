import { createDocument } from '@/lib/reports/document/createDocument';
import { reportSchema } from '@/lib/reports/report';
import versionOneReport from '@/test/fixtures/report-version-1.json';

import { renderHtml } from './renderHtml';

function renderReport(json: unknown) {
  return renderHtml(createDocument(reportSchema.parse(json), 'C'));
}

test('markup in any free text is escaped', () => {
  const textKeys = ['title', 'note', 'deviceLabel', 'model', 'sensor', 'evidence', 'coreName'];
  const json = JSON.stringify(versionOneReport, (key, value) =>
    textKeys.includes(key) ? '<img src=x> ../"a"' : value,
  );
  const html = renderReport(JSON.parse(json));
  expect(html).toContain('&#60;img src=x&#62; ../&#34;a&#34;');
  expect(html).not.toContain('<img');
});

test('the page refers to no resource', () => {
  expect(renderReport(versionOneReport)).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test('a stress test has a speed curve and a temperature curve', () => {
  expect(renderReport(versionOneReport).match(/<figure>/g)).toHaveLength(2);
});

test('a bar is as wide as its share of the highest value', () => {
  expect(renderReport(versionOneReport)).toContain('width: 45.3%');
});
