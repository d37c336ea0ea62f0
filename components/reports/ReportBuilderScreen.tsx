import { useLocalSearchParams } from 'expo-router';

import { Page, SkeletonRows, UnavailableState } from '@/components/ui';
import { usePreselectedRuns } from '@/hooks/reports/usePreselectedRuns';
import { normaliseSections, REPORT_SECTIONS } from '@/lib/reports/sections';

import { BUILDER_TITLE, ReportForm } from './ReportForm';

/** Route parameters: `runId` preselects that run; `sections` is a comma-separated list to turn on. */
export function ReportBuilderScreen() {
  const params = useLocalSearchParams<{ runId?: string; sections?: string }>();
  const { data: preselectedRuns, isError, refetch } = usePreselectedRuns(params.runId);
  const requestedSections = normaliseSections(String(params.sections).split(','));

  if (preselectedRuns) {
    const initialSections = requestedSections.length > 0 ? requestedSections : [...REPORT_SECTIONS];
    return <ReportForm initialSections={initialSections} preselectedRuns={preselectedRuns} />;
  }
  return (
    <Page isPushed isNarrow title={BUILDER_TITLE}>
      {isError ? (
        <UnavailableState subject="your saved data" onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={6} />
      )}
    </Page>
  );
}
