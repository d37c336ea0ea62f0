import { useState } from 'react';

import { ConfirmDialog, showToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { getBuiltInShortcut } from '@/lib/shortcuts/catalogue';
import type { IntentSpec } from '@/lib/shortcuts/intents';

/** Launches shortcuts and explains each failure. The caller renders `launchDialog`. */
export function useLaunchShortcut() {
  const { intents } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function launchShortcut(shortcut: { title: string; intents: readonly IntentSpec[] }) {
    void intents.launchFirstIntent(shortcut.intents).then((result) => {
      if (result === 'failed') showToast(`Couldn’t open ${shortcut.title} on this device`, 'danger');
      if (result === 'developer-options-off') setIsDialogOpen(true);
    });
  }

  const launchDialog = (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title="Developer options are off"
      message="To turn them on, open About phone and tap Build number seven times. On some phones it is under Software information."
      confirmLabel="About phone"
      cancelLabel="Not now"
      onCancel={() => setIsDialogOpen(false)}
      onConfirm={() => {
        setIsDialogOpen(false);
        launchShortcut(getBuiltInShortcut('about-phone'));
      }}
    />
  );

  return { launchShortcut, launchDialog };
}
