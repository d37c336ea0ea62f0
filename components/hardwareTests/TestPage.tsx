import type { ReactNode } from 'react';

import { Bar } from '@/components/charts';
import { Page } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { TEST_TITLES, type TestKind } from '@/lib/hardwareTests/testResult';

export interface TestPageProps {
  test: TestKind;
  /** Set in the guided run only. */
  progress?: { testIndex: number; testCount: number };
}

export function TestPage({
  test,
  progress,
  footer,
  children,
}: TestPageProps & { footer?: ReactNode; children: ReactNode }) {
  const { tones } = useTheme();
  return (
    <Page
      title={TEST_TITLES[test]}
      subtitle={progress && `Test ${progress.testIndex + 1} of ${progress.testCount}`}
      isPushed
      isNarrow
      footer={footer}
    >
      {progress && (
        <Bar fraction={(progress.testIndex + 1) / progress.testCount} color={tones.accent} height={4} />
      )}
      {children}
    </Page>
  );
}
