import { router } from 'expo-router';

import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  Page,
  RowGroupItem,
  SectionHeading,
  SkeletonRows,
  UnavailableState,
  VirtualList,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useReportSummaries } from '@/hooks/reports/useReports';
import { formatRecentDateTime } from '@/lib/format/dateTime';
import type { ReportSummary } from '@/lib/reports/report';
import { formatSectionList } from '@/lib/reports/sections';

import { ImportReportAction } from './ImportReportAction';

const PAGE_PROPS = { title: 'Reports', subtitle: 'Snapshots you can share' };

function CreateReportButton() {
  return <Button label="Create a report" onPress={() => router.navigate('/reports/new')} />;
}

function ReportRow({ id, title, createdAt, sections }: ReportSummary) {
  const { clock } = useServices();
  return (
    <ListRow
      icon="file-chart-outline"
      title={title}
      subtitle={`${formatRecentDateTime(createdAt, clock.getWallTimeMs())}\n${formatSectionList(sections)}`}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.navigate(`/reports/${id}`)}
    />
  );
}

export function ReportsScreen() {
  const { data: summaries, isError, isPending, refetch } = useReportSummaries();

  if (summaries?.length) {
    return (
      <Page {...PAGE_PROPS} hasOwnScroll footer={<CreateReportButton />}>
        <VirtualList
          data={summaries}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <SectionHeading title="Saved reports" action={<ImportReportAction variant="text" />} />
          }
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === summaries.length - 1}>
              <ReportRow {...item} />
            </RowGroupItem>
          )}
        />
      </Page>
    );
  }

  return (
    <Page {...PAGE_PROPS}>
      {isPending ? (
        <SkeletonRows />
      ) : isError ? (
        <UnavailableState subject="your saved reports" onRetry={refetch} />
      ) : (
        <EmptyState
          icon="file-chart-outline"
          title="No reports yet"
          message="Put device details, benchmark scores and test results into one file for a support ticket."
        >
          <CreateReportButton />
          <ImportReportAction />
        </EmptyState>
      )}
    </Page>
  );
}
