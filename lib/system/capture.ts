import { z } from 'zod';

import {
  rawBatterySchema,
  rawBuildSchema,
  rawDisplaySchema,
  rawInterfaceSchema,
  rawMemorySchema,
  rawTrafficSchema,
  rawVolumeSchema,
} from './deviceModule';

/** The results of one read of each `DeviceModule` method. An absent key or path is unreadable. */
const captureSampleSchema = z.object({
  /** Monotonic time since the first sample. Without it, samples are one second apart. */
  elapsedMs: z.number().nonnegative().optional(),
  /** Content by path. */
  files: z.record(z.string(), z.string().nullable()).optional(),
  battery: rawBatterySchema.nullish(),
  memory: rawMemorySchema.nullish(),
  volumes: z.array(rawVolumeSchema).nullish(),
  traffic: rawTrafficSchema.nullish(),
  interfaces: z.array(rawInterfaceSchema).nullish(),
  display: rawDisplaySchema.nullish(),
  build: rawBuildSchema.nullish(),
  thermalStatus: z.number().nullish(),
  uptimeMs: z.number().nullish(),
});

/** Consecutive raw readings of one device, as `npm run replay` reads them. Other keys are ignored. */
export const captureSchema = z.object({ samples: z.array(captureSampleSchema).min(1) });

export type CaptureSample = z.infer<typeof captureSampleSchema>;
export type Capture = z.infer<typeof captureSchema>;
