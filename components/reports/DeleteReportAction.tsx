import { useState } from 'react';

import { ConfirmDialog, IconButton, navigateBack, showToast } from '@/components/ui';
import { useDeleteReport } from '@/hooks/reports/useReports';
import { useSingleFlight } from '@/hooks/useSingleFlight';

export function DeleteReportAction({ reportId }: { reportId: string }) {
  const deleteReport = useDeleteReport();
  const [isConfirming, setIsConfirming] = useState(false);
  const [handleConfirm, isDeleting] = useSingleFlight(async () => {
    try {
      await deleteReport(reportId);
      showToast('Report deleted');
      navigateBack();
    } catch {
      showToast('The report couldn’t be deleted. Try again.', 'danger');
    }
    setIsConfirming(false);
  });

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete report" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this report?"
        message="Your benchmark runs and test results are kept. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isBusy={isDeleting}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
