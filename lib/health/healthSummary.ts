import { listFindings, type HealthCheck } from './finding';
import type { LiveCheck } from './healthTracker';

export interface HealthSummary {
  status: 'good' | 'incomplete' | 'warning' | 'critical';
  title: string;
  message: string;
}

export function summariseHealth(
  liveChecks: readonly LiveCheck[],
  storedChecks: readonly HealthCheck[],
): HealthSummary {
  const checks = [...liveChecks, ...storedChecks];
  const [firstFinding, ...otherFindings] = listFindings(checks);
  if (firstFinding) {
    const hasOthers = otherFindings.length > 0;
    return {
      status: firstFinding.severity,
      title: hasOthers ? `${otherFindings.length + 1} things to check` : '1 thing to check',
      message: hasOthers ? `${firstFinding.title}, and ${otherFindings.length} more` : firstFinding.title,
    };
  }
  const goodCount = checks.filter(({ outcome }) => outcome === 'good').length;
  const message = `${goodCount} passed · ${checks.length - goodCount} not checked`;
  if (liveChecks.some(({ isEssential, outcome }) => isEssential && outcome === 'notChecked')) {
    return { status: 'incomplete', title: goodCount > 0 ? 'Partly checked' : 'Not checked', message };
  }
  return {
    status: 'good',
    title: 'All looks good',
    message: goodCount === checks.length ? 'Every check passed' : message,
  };
}
