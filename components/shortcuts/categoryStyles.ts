import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/design';
import type { ShortcutCategory } from '@/lib/shortcuts/categories';

export const CATEGORY_STYLES: Record<ShortcutCategory, { icon: IconName; tone: Tone }> = {
  Settings: { icon: 'cog-outline', tone: 'cpu' },
  Developer: { icon: 'code-braces', tone: 'ram' },
  Network: { icon: 'access-point', tone: 'network' },
  Apps: { icon: 'apps', tone: 'battery' },
  Folders: { icon: 'folder-outline', tone: 'storage' },
  Tools: { icon: 'wrench-outline', tone: 'display' },
};
