import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

/** In the order of the hub and of the guided run. The values are stored and exported: never rename one. */
export const TEST_KINDS = [
  'colour',
  'pixel',
  'backlight',
  'touch_grid',
  'multi_touch',
  'vibration',
  'flashlight',
  'charging',
] as const;

export const testKindSchema = z.enum(TEST_KINDS);

export const testResultSchema = z.object({
  id: z.guid(),
  test: testKindSchema,
  result: z.enum(['pass', 'fail', 'skipped'], 'Choose Pass, Fail or Skip'),
  note: z.string().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`),
  at: z.iso.datetime({ offset: true }),
});

/** The fields that the user enters in the result step. */
export const testVerdictSchema = testResultSchema.pick({ result: true, note: true });

export type DeviceTestResult = z.infer<typeof testResultSchema>;
export type TestKind = DeviceTestResult['test'];
export type TestOutcome = DeviceTestResult['result'];
export type TestVerdict = z.infer<typeof testVerdictSchema>;

export const TEST_TITLES: Record<TestKind, string> = {
  colour: 'Screen Colours',
  pixel: 'Dead Pixel Sweep',
  backlight: 'Backlight',
  touch_grid: 'Touch Grid',
  multi_touch: 'Multi-touch',
  vibration: 'Vibration',
  flashlight: 'Flashlight',
  charging: 'Charging',
};

export const RESULT_LABELS: Record<TestOutcome, string> = { pass: 'Pass', fail: 'Fail', skipped: 'Skipped' };

export const RESULT_TONES = { pass: 'success', fail: 'danger', skipped: 'neutral' } as const;
