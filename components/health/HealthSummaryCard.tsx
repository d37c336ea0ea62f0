export function HealthSummaryCard() {
  return null;
}
