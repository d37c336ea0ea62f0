import { z } from 'zod';

import { SHORTCUT_CATEGORIES, type ShortcutCategory } from './categories';
import { createAppIntent, MAIN_ACTION, type IntentSpec } from './intents';

export const SHORTCUT_TITLE_MAX_LENGTH = 60;
const TARGET_MAX_LENGTH = 255;

export interface CustomShortcut {
  id: string;
  title: string;
  category: ShortcutCategory;
  action: string;
  /** Set when the shortcut opens an app; `action` is then MAIN. */
  packageName: string | null;
}

function createTextSchema(maxLength: number, emptyMessage: string) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, { message: `Use ${maxLength} characters or fewer`, abort: true });
}

// The form keeps the text of both targets, and validates only the one that `targetKind` selects.
const commonSchema = z.object({
  title: createTextSchema(SHORTCUT_TITLE_MAX_LENGTH, 'Enter a title'),
  category: z.enum(SHORTCUT_CATEGORIES),
  action: z.string(),
  packageName: z.string(),
});

export const shortcutFormSchema = z.discriminatedUnion('targetKind', [
  commonSchema.extend({
    targetKind: z.literal('action'),
    action: createTextSchema(TARGET_MAX_LENGTH, 'Enter an intent action').regex(
      /^[\w-]+(\.[\w-]+)+$/,
      'Use the full name with dots and no spaces, such as android.settings.WIFI_SETTINGS',
    ),
  }),
  commonSchema.extend({
    targetKind: z.literal('app'),
    packageName: createTextSchema(TARGET_MAX_LENGTH, 'Enter a package name or choose an app').regex(
      /^[a-z]\w*(\.[a-z]\w*)+$/i,
      'Use the full name with dots and no spaces, such as com.android.chrome',
    ),
  }),
]);

export type ShortcutFormValues = z.infer<typeof shortcutFormSchema>;

export const EMPTY_FORM_VALUES: ShortcutFormValues = {
  title: '',
  category: 'Settings',
  targetKind: 'action',
  action: '',
  packageName: '',
};

export function getFormValues({ title, category, action, packageName }: CustomShortcut): ShortcutFormValues {
  return packageName === null
    ? { title, category, targetKind: 'action', action, packageName: '' }
    : { title, category, targetKind: 'app', action: '', packageName };
}

type ShortcutTarget = Pick<CustomShortcut, 'action' | 'packageName'>;

export function getFormTarget({ targetKind, action, packageName }: ShortcutFormValues): ShortcutTarget {
  return targetKind === 'app'
    ? { action: MAIN_ACTION, packageName: packageName.trim() }
    : { action: action.trim(), packageName: null };
}

export function createCustomShortcut(id: string, values: ShortcutFormValues): CustomShortcut {
  return { id, title: values.title, category: values.category, ...getFormTarget(values) };
}

export function getTargetIntents({ action, packageName }: ShortcutTarget): IntentSpec[] {
  return [packageName === null ? { action } : createAppIntent(packageName)];
}
