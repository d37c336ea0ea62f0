import { router } from 'expo-router';

import { useLaunchBuiltInShortcut } from '@/components/shortcuts/useLaunchBuiltInShortcut';
import { Card, Columns, EmptyState, Page, Section, SkeletonRows } from '@/components/ui';
import { useHealthChecks } from '@/hooks/health/useHealth';
import { listFindings, type FindingAction } from '@/lib/health/finding';

import { CheckList } from './CheckList';
import { FindingCard } from './FindingCard';
import { HEALTH_STYLES } from './healthStyles';

export function HealthScreen() {
  const health = useHealthChecks();
  const { launchBuiltInShortcut, launchDialog } = useLaunchBuiltInShortcut();

  function performAction(action: FindingAction) {
    switch (action.type) {
      case 'shortcut':
        return launchBuiltInShortcut(action.shortcutId);
      case 'test':
        return router.navigate(`/tests/run/${action.test}`);
      case 'benchmark':
        return router.navigate(`/benchmark/run/${action.kind}`);
      case 'run':
        return router.navigate(`/benchmark/result/${action.runId}`);
    }
  }

  if (!health) {
    return (
      <Page title="Health" isPushed>
        <SkeletonRows rowCount={6} />
      </Page>
    );
  }
  const { checks, summary } = health;
  const findings = listFindings(checks);
  return (
    <Page title="Health" isPushed>
      <Columns>
        {findings.length > 0 ? (
          <Section title={summary.title}>
            {findings.map((finding) => (
              <FindingCard
                key={finding.id}
                finding={finding}
                onAction={() => performAction(finding.action)}
              />
            ))}
          </Section>
        ) : (
          <Card>
            <EmptyState {...HEALTH_STYLES[summary.status]} title={summary.title} message={summary.message} />
          </Card>
        )}
        <>
          <CheckList checks={checks} outcome="good" />
          <CheckList checks={checks} outcome="notChecked" />
        </>
      </Columns>
      {launchDialog}
    </Page>
  );
}
