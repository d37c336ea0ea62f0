import type { DetailField } from '@/lib/details/fields';
import type { ReportSection } from '@/lib/reports/sections';

// The one model behind the viewer, the plain text and the PDF. Every value in it is already formatted.

export interface DocumentBadge {
  label: string;
  tone: 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
}

export interface DocumentBar extends DetailField {
  /** From 0 to 1; null when the value is not available. */
  fraction: number | null;
}

export interface DocumentCurve {
  title: string;
  tone: 'cpu' | 'temps';
  unit: string;
  /** In `unit`; null is a gap. Value N ends at (N + 1) × `intervalS`. */
  values: (number | null)[];
  intervalS: number;
  /** Values that the axis must also hold. */
  rangeIncludes: number[];
  /** The lowest and the highest value: "36 to 78 °C". */
  summary: string;
}

/** A renderer shows the parts in this order. */
export interface DocumentCard {
  title: string;
  caption?: string;
  badge?: DocumentBadge;
  headline?: { value: string; label: string };
  paragraphs?: string[];
  bars?: DocumentBar[];
  curves?: DocumentCurve[];
  fields?: DetailField[];
}

export type DocumentSectionKey = ReportSection | 'findings';

export interface DocumentSection {
  key: DocumentSectionKey;
  title: string;
  cards: DocumentCard[];
}

export interface ReportDocument {
  title: string;
  note: string;
  deviceLabel: string;
  /** With the UTC offset, which applies to every time in the document. */
  createdText: string;
  highlights: DetailField[];
  sections: DocumentSection[];
}
