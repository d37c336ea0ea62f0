import {
  parseSavedReport,
  type Report,
  type ReportSummary,
  type SavedReport,
  serialiseReport,
} from '@/lib/reports/report';
import { normaliseSections } from '@/lib/reports/sections';
import type { Database } from '@/services/database/database';

export interface ReportRepository {
  /** A saved report is immutable: one whose id is already stored is ignored. */
  saveReport(report: Report): Promise<void>;
  /** Newest first. */
  getReportSummaries(): Promise<ReportSummary[]>;
  getSavedReport(id: string): Promise<SavedReport | null>;
  deleteReport(id: string): Promise<void>;
}

type SummaryRow = Record<keyof ReportSummary, string>;

export function createReportRepository(database: Database): ReportRepository {
  return {
    async saveReport(report) {
      await database.executeStatement(
        `INSERT INTO reports (id, title, created_at, sections, json) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (id) DO NOTHING`,
        [report.id, report.title, report.createdAt, report.sections.join(','), serialiseReport(report)],
      );
    },

    async getReportSummaries() {
      const rows = await database.queryRows<SummaryRow>(
        'SELECT id, title, created_at AS createdAt, sections FROM reports ORDER BY created_at DESC, rowid DESC',
      );
      return rows.map((row) => ({ ...row, sections: normaliseSections(row.sections.split(',')) }));
    },

    async getSavedReport(id) {
      const [row] = await database.queryRows<{ json: string }>('SELECT json FROM reports WHERE id = ?', [id]);
      return row ? { report: parseSavedReport(row.json), json: row.json } : null;
    },

    async deleteReport(id) {
      await database.executeStatement('DELETE FROM reports WHERE id = ?', [id]);
    },
  };
}
