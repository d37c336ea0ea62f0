import { useState } from 'react';

import { Button, ButtonRow, ConfirmDialog, showToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { ReportDocument } from '@/lib/reports/document/model';
import { renderText } from '@/lib/reports/document/renderText';
import { createReportFileName } from '@/lib/reports/fileName';
import type { SavedReport } from '@/lib/reports/report';

import { renderHtml } from './pdf/renderHtml';
import { type ShareFormat, ShareSheet } from './ShareSheet';

// The clipboard crosses a Binder transaction, whose 1 MB buffer the whole process shares.
const MAX_CLIPBOARD_LENGTH = 100_000;

interface ExportActionsProps {
  savedReport: SavedReport;
  reportDocument: ReportDocument;
}

/** The viewer's Copy and Share buttons. */
export function ExportActions({ savedReport, reportDocument }: ExportActionsProps) {
  const { copyText, files } = useServices();
  const [overlay, setOverlay] = useState<'shareSheet' | 'tooLarge' | null>(null);

  function shareReport(format: ShareFormat) {
    const fileName = createReportFileName(savedReport.report, format);
    switch (format) {
      case 'pdf':
        return files.sharePdf({ fileName, html: renderHtml(reportDocument) });
      case 'txt':
        return files.shareTextFile({ fileName, mimeType: 'text/plain', content: renderText(reportDocument) });
      case 'json':
        return files.shareTextFile({ fileName, mimeType: 'application/json', content: savedReport.json });
    }
  }

  const [handleShare, isSharing] = useSingleFlight(async (format: ShareFormat) => {
    setOverlay(null);
    await shareReport(format).catch(() =>
      showToast(
        'The report couldn’t be shared. If storage is full, free some space and try again.',
        'danger',
      ),
    );
  });

  async function handleCopy() {
    const text = renderText(reportDocument);
    if (text.length > MAX_CLIPBOARD_LENGTH) return setOverlay('tooLarge');
    await copyText(text).then(
      () => showToast('Report copied'),
      () => showToast('The report couldn’t be copied. Share it instead.', 'danger'),
    );
  }

  return (
    <>
      <ButtonRow>
        <Button label="Copy" icon="content-copy" variant="secondary" onPress={handleCopy} />
        <Button
          label="Share"
          icon="share-variant-outline"
          isBusy={isSharing}
          onPress={() => setOverlay('shareSheet')}
        />
      </ButtonRow>
      <ShareSheet isOpen={overlay === 'shareSheet'} onSelect={handleShare} onClose={() => setOverlay(null)} />
      <ConfirmDialog
        isOpen={overlay === 'tooLarge'}
        title="Too large to copy"
        message="This report is more than the clipboard can hold. You can share it as a file instead."
        confirmLabel="Share file"
        onConfirm={() => setOverlay('shareSheet')}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
