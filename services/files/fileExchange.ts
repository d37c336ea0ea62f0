export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileExchange {
  /** Writes `file` to the cache and opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes every file that sharing or importing left in the cache. */
  deleteCachedFiles(): Promise<void>;
}
