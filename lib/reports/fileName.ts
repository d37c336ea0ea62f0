import { format } from 'date-fns/format';

import type { ReportSummary } from './report';

// At up to 4 bytes a code point, the whole name stays under the file system's limit of 255 bytes.
const MAX_SLUG_CODE_POINTS = 48;

/** "coregauge-ticket-4821-20270105-100000.pdf". Of the title, only letters and digits remain. */
export function createReportFileName(
  { title, createdAt }: Pick<ReportSummary, 'title' | 'createdAt'>,
  extension: string,
): string {
  const shortTitle = Array.from(title.toLowerCase()).slice(0, MAX_SLUG_CODE_POINTS).join('');
  const words = shortTitle.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['coregauge', ...words, format(createdAt, 'yyyyMMdd-HHmmss')].join('-')}.${extension}`;
}
