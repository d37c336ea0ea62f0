import type { CustomShortcut } from '@/lib/shortcuts/customShortcut';
import { MAIN_ACTION } from '@/lib/shortcuts/intents';
import type { Services } from '@/services/createServices';

const CUSTOM_SHORTCUTS: CustomShortcut[] = [
  {
    id: 'demo-shortcut-helpdesk',
    title: 'Helpdesk',
    category: 'Apps',
    action: MAIN_ACTION,
    packageName: 'com.example.helpdesk',
  },
  {
    id: 'demo-shortcut-alarms',
    title: 'My alarms',
    category: 'Settings',
    action: 'android.intent.action.SHOW_ALARMS',
    packageName: null,
  },
  {
    id: 'demo-shortcut-uninstalled',
    title: 'Warehouse scanner diagnostics for the night shift, bay 12',
    category: 'Tools',
    action: MAIN_ACTION,
    packageName: 'com.example.scanner',
  },
];

export async function seedShortcuts({ shortcuts }: Services, scenarios: ReadonlySet<string>) {
  if (!scenarios.has('populated')) return;
  for (const shortcut of CUSTOM_SHORTCUTS) await shortcuts.saveCustomShortcut(shortcut);
  for (const id of ['demo-shortcut-helpdesk', 'developer-options', 'phone-information'])
    await shortcuts.setFavourite(id, true);
  for (const id of ['screen-saver', 'printing']) await shortcuts.setHidden(id, true);
}
