import { showToast } from '@/components/ui';
import { useWriteShortcuts, type ShortcutWrite } from '@/hooks/shortcuts/useStoredShortcuts';

/** Returns a function that runs a write, reports the outcome in a toast and resolves to true on success. */
export function useSaveShortcutChange() {
  const writeShortcuts = useWriteShortcuts();
  return async function saveChange(write: ShortcutWrite, successMessage: string): Promise<boolean> {
    try {
      await writeShortcuts(write);
    } catch {
      showToast('Couldn’t save the change. Try again.', 'danger');
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
