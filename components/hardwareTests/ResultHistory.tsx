import { AppText, Card, ListRow, RowGroup, Section, SkeletonRows } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { HISTORY_LIMIT, useTestHistory } from '@/hooks/hardwareTests/useTestResults';
import { formatRecentDateTime } from '@/lib/format/dateTime';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type { TestKind } from '@/lib/hardwareTests/testResult';

import { ResultBadge } from './ResultBadge';

export function ResultHistory({ test }: { test: TestKind }) {
  const { clock } = useServices();
  const { data: results = [], isPending, isError } = useTestHistory(test);

  function renderContent() {
    if (isPending) return <SkeletonRows rowCount={1} />;
    if (results.length === 0) {
      return (
        <Card>
          <AppText variant="caption" isMuted>
            {isError ? NOT_AVAILABLE : 'None yet. Each result that you save is listed here.'}
          </AppText>
        </Card>
      );
    }
    return (
      <RowGroup>
        {results.map(({ id, at, note, result }) => (
          <ListRow
            key={id}
            title={formatRecentDateTime(at, clock.getWallTimeMs())}
            subtitle={note}
            trailing={<ResultBadge result={result} />}
          />
        ))}
      </RowGroup>
    );
  }

  const title = results.length === HISTORY_LIMIT ? `Last ${HISTORY_LIMIT} results` : 'Earlier results';
  return <Section title={title}>{renderContent()}</Section>;
}
