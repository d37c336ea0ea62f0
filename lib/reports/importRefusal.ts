import type { z } from 'zod';

import { formatBytes } from '@/lib/format/quantities';

import { MAX_REPORT_BYTES, REPORT_VERSION } from './fileFormat';

const MAX_QUOTED_LENGTH = 40;
const OVER_LIMIT_TEXT = `over the ${MAX_REPORT_BYTES / 1e6} MB limit`;

const TYPE_NAMES: Record<string, string> = {
  array: 'a list',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  object: 'an object',
  string: 'text',
};

const FORMAT_NAMES: Record<string, string> = {
  datetime: 'a time with its zone, such as 2027-01-05T10:00:00Z',
  guid: 'a UUID',
};

export const REFUSAL_TITLE = 'Not a valid report';

export const REFUSAL_CAUSES = {
  empty: 'The file is empty.',
  oversize: `The file is ${OVER_LIMIT_TEXT}.`,
  notUtf8:
    'The file is not UTF-8 text. If an editor saved the report as UTF-16 or ANSI, save it again as UTF-8.',
  notJson: 'The file is not JSON, or it is damaged or cut short. Choose a report that was shared as JSON.',
  notReport: 'The file is JSON, but not a CoreGauge report: the field “version” is missing.',
};

export function describeOversize(sizeBytes: number): string {
  return `The file is ${formatBytes(sizeBytes)}, ${OVER_LIMIT_TEXT}.`;
}

export function describeNewerVersion(version: number): string {
  return `The report is in a newer format (version ${version}). This app reads version ${REPORT_VERSION}, so update CoreGauge to open it.`;
}

function describeValue(value: unknown): string {
  if (Array.isArray(value)) return 'a list';
  if (value !== null && typeof value === 'object') return 'an object';
  if (typeof value !== 'string') return String(value);
  return `“${value.slice(0, MAX_QUOTED_LENGTH)}${value.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function describeExpectation(issue: z.core.$ZodIssue): string | undefined {
  switch (issue.code) {
    case 'invalid_type':
      return TYPE_NAMES[issue.expected];
    case 'invalid_format':
      return FORMAT_NAMES[issue.format];
    case 'invalid_value':
      return issue.values.map(describeValue).join(' or ');
    default:
      return undefined;
  }
}

/** Names the field and its fault. `issue` must come from a parse with `reportInput`. */
export function describeFieldIssue(issue: z.core.$ZodIssue, parentPath: PropertyKey[]): string {
  const path = [...parentPath, ...issue.path]
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
  const subject = `The field “${path}”`;
  const { input } = issue;
  if (input === undefined) return `${subject} is missing.`;
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    if (typeof input === 'number') return `${subject} is ${input}, which is out of range.`;
    return `${subject} is ${issue.code === 'too_big' ? 'too long' : 'empty'}.`;
  }
  const valueText = (typeof input === 'string' ? 'the text ' : '') + describeValue(input);
  return `${subject} is ${valueText}, but must be ${describeExpectation(issue) ?? 'another value'}.`;
}
