import { z } from 'zod';

export const MIN_REFRESH_MS = 500;
export const MAX_REFRESH_MS = 5000;

// `catch` replaces one corrupt field with its default and keeps the others.
const settingsSchema = z.object({
  refreshMs: z.int().min(MIN_REFRESH_MS).max(MAX_REFRESH_MS).catch(1000),
  tempUnit: z.enum(['C', 'F']).catch('C'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Cache of the exact-alarm permission, which is read again at launch and on resume. */
  widgetPermission: z.enum(['granted', 'denied', 'unknown']).catch('unknown'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TempUnit = Settings['tempUnit'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Parses stored settings. Missing or corrupt content gives the defaults. */
export function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
