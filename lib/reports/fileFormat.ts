export const REPORT_VERSION = 1;
export const MAX_REPORT_BYTES = 10_000_000;

/** A file that the user chose. Nothing has been read or copied yet. */
export interface PickedFile {
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
  /** Without a known size, it stops after `maxByteCount` bytes. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
}
