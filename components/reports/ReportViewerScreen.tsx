import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { Button, EmptyState, Page, SkeletonRows, UnavailableState } from '@/components/ui';
import { useSetting } from '@/contexts/SettingsContext';
import { useSavedReport } from '@/hooks/reports/useReports';
import { createDocument } from '@/lib/reports/document/createDocument';
import type { SavedReport } from '@/lib/reports/report';

import { DeleteReportAction } from './DeleteReportAction';
import { DocumentView } from './DocumentView';
import { ExportActions } from './ExportActions';

const PAGE_PROPS = { title: 'Report', isPushed: true, isNarrow: true };

function SavedReportPage({ savedReport }: { savedReport: SavedReport }) {
  const { report } = savedReport;
  const tempUnit = useSetting('tempUnit');
  const reportDocument = useMemo(() => createDocument(report, tempUnit), [report, tempUnit]);
  return (
    <Page
      {...PAGE_PROPS}
      hasOwnScroll
      headerRight={<DeleteReportAction reportId={report.id} />}
      footer={<ExportActions savedReport={savedReport} reportDocument={reportDocument} />}
    >
      <DocumentView reportDocument={reportDocument} />
    </Page>
  );
}

export function ReportViewerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: savedReport, isError, isPending, refetch } = useSavedReport(id);

  if (savedReport) return <SavedReportPage savedReport={savedReport} />;
  return (
    <Page {...PAGE_PROPS} headerRight={isError && <DeleteReportAction reportId={id} />}>
      {isPending ? (
        <SkeletonRows rowCount={6} />
      ) : isError ? (
        <UnavailableState subject="this report" onRetry={refetch} />
      ) : (
        <EmptyState
          icon="file-hidden"
          tone="neutral"
          title="Report not found"
          message="It may have been deleted."
        >
          <Button label="Go to Reports" variant="secondary" onPress={() => router.dismissTo('/reports')} />
        </EmptyState>
      )}
    </Page>
  );
}
