import { useState } from 'react';

import { ConfirmDialog, ListRow, showToast } from '@/components/ui';
import { useClearAllData } from '@/hooks/settings/useClearAllData';
import { useSingleFlight } from '@/hooks/useSingleFlight';

export function ClearDataRow() {
  const clearAllData = useClearAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  const [handleConfirm, isClearing] = useSingleFlight(async () => {
    try {
      await clearAllData();
      showToast('All data cleared');
    } catch {
      showToast('Some data couldn’t be cleared. Try again.', 'danger');
    }
    setIsConfirming(false);
  });

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title="Clear all data"
        subtitle="Start again as if newly installed"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Clear all data?"
        message="This deletes your benchmark runs, test results, reports, history and custom shortcuts, and resets your settings. It can’t be undone."
        confirmLabel="Clear data"
        isDestructive
        isBusy={isClearing}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
