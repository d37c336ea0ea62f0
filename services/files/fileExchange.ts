import type { PickedFile } from '@/lib/reports/fileFormat';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface PdfSource {
  fileName: string;
  /** Must load no resource: the renderer does not block requests. */
  html: string;
}

/** The share methods resolve both when the user shares and when the user cancels. */
export interface FileExchange {
  /** Writes `file` to the cache and opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Renders `source` to an A4 PDF in the cache and opens the share sheet. */
  sharePdf(source: PdfSource): Promise<void>;
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every file that sharing left in the cache. */
  deleteCachedFiles(): Promise<void>;
}
