import { useState } from 'react';

import { ImportedBadge } from '@/components/benchmark/badges';
import { AppText, Button, CheckboxRow, ListRow, RowGroup, Section } from '@/components/ui';
import { useSetting } from '@/contexts/SettingsContext';
import { useRunHistory } from '@/hooks/benchmark/runQueries';
import { useFormatRunTime } from '@/hooks/benchmark/useFormatRunTime';
import type { RunSummary } from '@/lib/benchmark/run';
import { getRunResultText, RUN_TITLES } from '@/lib/benchmark/runText';
import { toggleItem } from '@/lib/reports/toggleItem';

interface RunChoicesProps {
  preselectedRuns: RunSummary[];
  runIds: string[];
  onChange: (runIds: string[]) => void;
}

/** The preselected runs, then on request the rest of the history. */
export function RunChoices({ preselectedRuns, runIds, onChange }: RunChoicesProps) {
  const tempUnit = useSetting('tempUnit');
  const formatRunTime = useFormatRunTime();
  const { data: history = [], hasNextPage, fetchNextPage } = useRunHistory({});
  const otherRuns = history.filter(
    (run) => run.status !== 'running' && !preselectedRuns.some(({ id }) => id === run.id),
  );
  // Starts expanded when the collapsed list would be empty or would hide a chosen run.
  const [isExpanded, setIsExpanded] = useState(
    preselectedRuns.length === 0 || otherRuns.some(({ id }) => runIds.includes(id)),
  );
  const visibleRuns = isExpanded ? [...preselectedRuns, ...otherRuns] : preselectedRuns;
  const hasHiddenRuns = isExpanded ? hasNextPage : otherRuns.length > 0;

  function formatSubtitle(run: RunSummary) {
    const result = getRunResultText(run, tempUnit);
    return run.imported ? `${result}\n${run.deviceLabel}` : `${result} · ${formatRunTime(run)}`;
  }

  return (
    <Section title={`Benchmark runs · ${runIds.length} selected`}>
      <RowGroup>
        {visibleRuns.length === 0 && (
          <ListRow
            isDimmed
            icon="speedometer"
            title="No runs yet"
            subtitle="Run a benchmark to include its result."
          />
        )}
        {visibleRuns.map((run) => (
          <CheckboxRow
            key={run.id}
            title={RUN_TITLES[run.kind]}
            subtitle={formatSubtitle(run)}
            trailing={run.imported && <ImportedBadge />}
            isChecked={runIds.includes(run.id)}
            onChange={() => onChange(toggleItem(runIds, run.id))}
          />
        ))}
      </RowGroup>
      {hasHiddenRuns && (
        <Button
          variant="secondary"
          label="Show more runs"
          onPress={() => (isExpanded ? fetchNextPage() : setIsExpanded(true))}
        />
      )}
      {visibleRuns.length > 0 && (
        <AppText variant="caption" isMuted>
          A run includes the temperatures and battery level that it recorded.
        </AppText>
      )}
    </Section>
  );
}

/** Shown instead of `RunChoices` while the Benchmarks section is off. */
export function RunChoicesOff() {
  return (
    <Section title="Benchmark runs">
      <RowGroup>
        <ListRow
          isDimmed
          icon="speedometer"
          title="Not included"
          subtitle="Turn on Benchmarks to choose runs."
        />
      </RowGroup>
    </Section>
  );
}
