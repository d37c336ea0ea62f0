import { pressButton } from './pressButton';
import { advanceTime } from './renderApp';

const SNAPSHOT_DURATION_MS = 2500;

export async function generateReport() {
  await pressButton('Generate');
  await advanceTime(SNAPSHOT_DURATION_MS);
  await advanceTime(50);
}

export async function shareReport(formatName: RegExp) {
  await pressButton('Share');
  await pressButton(formatName);
}
